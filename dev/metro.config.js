const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { handlePrintRequest } = require('./node/printEndpoint');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, '../src'));
config.resolver.sourceExts.push('sql');
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  handlePrintRequest(request, response, () => metroMiddleware(request, response, next));

module.exports = config;
