const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// In a browser, SQLite and the QR decoder are WebAssembly.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used, so a launch pays only for what its first screen needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
