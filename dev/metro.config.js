const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const { transformer } = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = transformer.getTransformOptions;

// Expo watches only workspaces, and the app's source is in the root package.
config.watchFolders = [path.dirname(__dirname)];

// In the browser preview, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
