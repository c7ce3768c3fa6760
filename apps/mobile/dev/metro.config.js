const { getDefaultConfig } = require('expo/metro-config');
const release = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = release.resolver.assetExts;
config.transformer.getTransformOptions = release.transformer.getTransformOptions;

// Metro caches a module by its path from the project's root. With the release's root, an export
// transforms only the few modules that the release's export has not.
if (process.env.NODE_ENV === 'production') {
  config.projectRoot = release.projectRoot;
  config.transformer = release.transformer;
}

module.exports = config;
