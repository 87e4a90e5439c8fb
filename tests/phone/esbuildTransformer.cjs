const { transformSync } = require('esbuild');

/** A Jest transformer. Its config is esbuild's options. */
module.exports = {
  process: (source, sourcefile, { transformerConfig }) =>
    transformSync(source, {
      ...transformerConfig,
      sourcefile,
      // React Native's libraries write JSX in .js files.
      loader: sourcefile.endsWith('.js') ? 'jsx' : 'default',
    }),
};
