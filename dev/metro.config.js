const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const tsx = require('tsx/cjs/api');

const { addPrintRoute } = tsx.require('./server/printRoute.ts', __filename);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite's web build loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = addPrintRoute;

module.exports = config;
