const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web export serves the barcode decoder itself, so that scanning needs no CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
