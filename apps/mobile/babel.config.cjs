module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper's imports to single components, which keeps the unused ones out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
