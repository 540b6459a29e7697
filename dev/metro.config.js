const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.transformer.minifierPath = require.resolve('./minify');
// This slow pass only shortens the parameter names of module functions, as the minifier does.
config.transformer.unstable_disableNormalizePseudoGlobals = true;
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite loads SQLite as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
