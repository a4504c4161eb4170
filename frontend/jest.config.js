const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Under the presets, the build for phones reports success without sending anything.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
