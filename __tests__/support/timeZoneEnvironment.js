const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives tests the global `setTimeZone(name)`. Their own `process.env` is a copy,
 * so Node ignores a TZ that they assign.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.originalTimeZone;
    }
    await super.teardown();
  }
};
