module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports from the package's index, so that unused components stay out of a release.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
