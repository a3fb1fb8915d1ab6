module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot evaluate import(), which loads the lazy screens.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
