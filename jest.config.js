/** Tests of the phone's own parts, under each platform's preset. All other unit tests run in Vitest. */
export default {
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/phone'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@noble|@shopify))',
    ],
  })),
};
