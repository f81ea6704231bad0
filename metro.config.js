const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite's web build is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
