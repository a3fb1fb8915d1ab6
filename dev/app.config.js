const { expo } = require('../app.json');

// Asset paths in app.json are relative to the repository root.
const rebasedConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...rebasedConfig,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', lang: 'id', favicon: require.resolve(rebasedConfig.icon) },
};
