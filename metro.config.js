const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// A module is evaluated at its first use, so a screen does not wait for the code of its sheets.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
config.transformer.assetPlugins = [require.resolve('./plugins/omit-unused-font')];

module.exports = config;
