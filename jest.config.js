// The default zone has daylight saving time. CI repeats the logic project in other zones.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/Berlin';

const PLATFORM_TEST_DIRECTORY = '<rootDir>/__tests__/(screens|services|components)/';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`${PLATFORM_TEST_DIRECTORY}**/*.test.js`],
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
