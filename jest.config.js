const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'gifted-charts-core',
  'react-error-boundary',
  'standard-navigation',
];

const GESTURE_HANDLER_SOURCE =
  '<rootDir>/node_modules/react-native-gesture-handler/src';

/** Screens, components and adapters run once per phone platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/__tests__/**/*.test.tsx',
      '<rootDir>/__tests__/services/*.test.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpPlatform.tsx'],
    // As in Metro: the worklet plugin cannot process the CommonJS build.
    moduleNameMapper: {
      '^react-native-gesture-handler$': `${GESTURE_HANDLER_SOURCE}/index.ts`,
      '^react-native-gesture-handler/(ReanimatedSwipeable)$': `${GESTURE_HANDLER_SOURCE}/components/$1`,
    },
    transformIgnorePatterns: [
      `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/(server|services)/'],
      // The illustration renderer imports three, which is an ES module.
      moduleNameMapper: {
        '^three$': '<rootDir>/node_modules/three/build/three.core.js',
      },
      transformIgnorePatterns: ['node_modules/(?!three/)'],
      // Looking a global up through the sandbox slows numeric code severalfold.
      sandboxInjectedGlobals: ['Math'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
