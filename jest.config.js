/** Tests of the phone's own parts, under each platform's preset. All other unit tests run in Vitest. */
export default {
  maxWorkers: 3,
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/phone'],
    setupFiles: ['<rootDir>/tests/phone/support/animationLibraries.ts'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          // Jest runs CommonJS, which has no `import()`.
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|p-limit|p-timeout|yocto-queue|@noble|@shopify))',
      // Babel loads these while it transforms, so they must not be transformed themselves.
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
  })),
};
