const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { handlePrintRequest } = require('./node/printEndpoint');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, '../src'), path.resolve(__dirname, '../modules'));
config.resolver.sourceExts.push('sql');
// A development bundle includes both environments, and expo-sqlite imports a .wasm file on web.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  handlePrintRequest(request, response, () => metroMiddleware(request, response, next));

module.exports = config;
