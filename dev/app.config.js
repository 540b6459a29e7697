const { expo } = require('../app.json');

// Asset paths resolve against the project root, which is `dev/` for this entry.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...config,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: require.resolve(config.icon) },
};
