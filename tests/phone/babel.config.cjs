module.exports = {
  extends: '../../babel.config.cjs',
  plugins: [
    // Jest runs CommonJS, which has no `import()`.
    '@babel/plugin-transform-dynamic-import',
  ],
  overrides: [
    {
      // React Native's modules are transformed and loaded at first use.
      test: /node_modules/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
