// A Metro asset plugin. On Android, expo-router imports Material Symbols (977 KB) for its native
// tabs, which the app does not use. An asset without files is not copied into the build.
module.exports = function omitUnusedFont(asset) {
  return asset.name.startsWith('MaterialSymbols') ? { ...asset, files: [], scales: [] } : asset;
};
