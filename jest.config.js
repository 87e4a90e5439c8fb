/**
 * Babel takes minutes on a cold cache, so it gets only what needs its plugins: the packages that are
 * written in Flow, the tests, whose mocks it hoists, and the modules that import Paper.
 */
const ESBUILD_FILES = [
  '/node_modules/(?!(@?react-native|@react-native-community/datetimepicker)/).+\\.[jt]sx?$',
  '^(?!.*/(node_modules|tests/phone|src/components|src/constants)/).+\\.tsx?$',
].join('|');

function createTransforms(platform) {
  const esbuildOptions = {
    format: 'cjs',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    // These two match babel-preset-expo.
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  };
  const babelOptions = {
    configFile: './tests/phone/babel.config.cjs',
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  };
  return {
    [ESBUILD_FILES]: ['<rootDir>/tests/phone/esbuildTransformer.cjs', esbuildOptions],
    '\\.[jt]sx?$': ['babel-jest', babelOptions],
  };
}

/** Tests of the phone's own parts, under each platform's preset. All other unit tests run in Vitest. */
export default {
  // Each platform has its own transform cache. A third worker would repeat the work of filling one.
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/phone'],
    setupFiles: [
      '<rootDir>/tests/phone/support/animationLibraries.ts',
      '<rootDir>/tests/phone/support/stackTraceLimit.ts',
    ],
    // Looking up a global is slow in Jest's sandbox, and React does it for every element.
    sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: createTransforms(platform),
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|p-limit|p-retry|p-timeout|is-network-error|yocto-queue|@noble|@shopify))',
      // These are compiled to CommonJS already.
      '/(lib/commonjs|Libraries/Renderer/implementations)/.+\\.js$',
      // Babel loads these while it transforms, so they must not be transformed themselves.
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
  })),
};
