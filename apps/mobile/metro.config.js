const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// In a browser, SQLite and the QR decoder are WebAssembly.
config.resolver.assetExts.push('wasm');

// On two cores Metro would use one.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
