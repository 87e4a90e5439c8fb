module.exports = {
  presets: ['babel-preset-expo'],
  // Metro does not tree-shake, so without this plugin a build holds every component of Paper.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
