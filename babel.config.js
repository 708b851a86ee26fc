module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Imports each Paper component by its own path, which keeps Paper's icon font out of the bundle.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
