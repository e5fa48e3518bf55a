import type { Billing, Entitlement } from '../../src/services/billing';
import type { Clock } from '../../src/services/clock';

const TRIAL_DURATION_MS = 7 * 24 * 60 * 60 * 1000;

export type FakeBilling = Billing;

export function createFakeBilling(clock: Clock): FakeBilling {
  let entitlement: Entitlement = {
    active: false,
    trial: false,
    expiresAt: null,
  };
  return {
    getEntitlement: async () => entitlement,
    restore: async () => entitlement,
    async purchaseMonthly() {
      const expiresAt = clock.now() + TRIAL_DURATION_MS;
      entitlement = { active: true, trial: true, expiresAt };
      return entitlement;
    },
  };
}
