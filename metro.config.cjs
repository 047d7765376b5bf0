const { getDefaultConfig } = require('expo/metro-config');
const { cacheKey } = require('./scripts/trimValibot.cjs');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs on WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
// A cached copy of valibot would lack a check that the rules have since begun to use.
config.cacheVersion += cacheKey();

module.exports = config;
