const { getDefaultConfig } = require('expo/metro-config');

/** The Metro config that the phone, browser and dev entries share. It replaces no module. */
exports.createMetroConfig = (projectDirectory) => {
  const config = getDefaultConfig(projectDirectory);
  // As in React Native's own default, a module runs at its first use and not at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // `npm run dev` writes to these every few seconds, and each write would start a Fast Refresh.
  config.resolver.blockList.push(/[\\/](\.cache[\\/]stack-\d+|dev[\\/]\.data)[\\/]/);
  return config;
};
