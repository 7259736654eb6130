module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    env: {
      // Bundles only the Paper components that are imported.
      production: { plugins: ['react-native-paper/babel'] },
    },
  };
};
