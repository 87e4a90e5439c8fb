module.exports = (api) => {
  // A browser has no UI thread, so a library's worklets run there as they are. Compiling them is
  // slow, and doubles the size of Reanimated.
  const compilesWorklets = api.caller(
    (caller) => caller?.platform !== 'web' || !caller.isNodeModule,
  );
  return {
    presets: [['babel-preset-expo', { worklets: compilesWorklets, reanimated: compilesWorklets }]],
    // Metro does not tree-shake, so without this plugin a bundle holds every component of Paper.
    plugins: ['react-native-paper/babel'],
  };
};
