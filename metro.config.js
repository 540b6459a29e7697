const { getDefaultConfig } = require('expo/metro-config');

// Metro tests `path in blockList`. Libraries are excluded, because some depend on the order in which
// their own modules are evaluated.
const libraryPaths = new Proxy({}, { has: (_, path) => path.includes('node_modules') });

const config = getDefaultConfig(__dirname);
// An import of the app is evaluated at its first use, so a screen does not wait for its sheets.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList: libraryPaths } },
});
config.transformer.assetPlugins = [require.resolve('./plugins/omit-unused-font')];

module.exports = config;
