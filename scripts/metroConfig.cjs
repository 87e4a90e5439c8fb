const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults, tuned for the start of the browser app. No module is replaced. */
exports.createMetroConfig = (projectDirectory) => {
  const config = getDefaultConfig(projectDirectory);
  // A module then runs at its first use. The phone keeps Expo's default, which Expo tests on devices.
  config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
  });
  const { minifierConfig } = config.transformer;
  config.transformer.minifierConfig = {
    ...minifierConfig,
    ecma: 2020,
    compress: { ...minifierConfig.compress, passes: 2 },
    // Escapes triple the size of Cyrillic text. index.html declares UTF-8, which its scripts inherit.
    output: { ...minifierConfig.output, ascii_only: false },
  };
  return config;
};
