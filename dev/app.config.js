const { expo } = require('../app.json');

// Asset and plugin paths resolve against the project root, which is `dev/` for this entry.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: require.resolve(config.icon) },
};
