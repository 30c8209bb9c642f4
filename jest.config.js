// The default zone has daylight saving time. CI repeats the logic project in other zones.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/Berlin';

const PLATFORM_TEST_DIRECTORY = '<rootDir>/__tests__/(screens|services|components)/';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`${PLATFORM_TEST_DIRECTORY}**/*.test.js`],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPlatformTests.js'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // Metro uses these sources too. Their compiled builds lack the worklet transform.
      '^(@gorhom/bottom-sheet|react-native-reorderable-list)$': '<rootDir>/node_modules/$1/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@gorhom|standard-navigation))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: [PLATFORM_TEST_DIRECTORY],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
