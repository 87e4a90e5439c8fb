/** Tests of the phone's own parts, under each platform's preset. All other unit tests run in Vitest. */
export default {
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/phone'],
    testMatch: ['**/*.test.{ts,tsx}'],
    // The platform presets name no Babel preset, and the project has no Babel config file.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|p-timeout|@noble|@shopify))',
      // Babel loads these while it transforms, so they must not be transformed themselves.
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
  })),
};
