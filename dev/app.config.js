const { expo } = require('../app.json');

// Icons and config plugins apply only to a native build, from the root.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  backgroundColor: expo.backgroundColor,
  platforms: [...expo.platforms, 'web'],
};
