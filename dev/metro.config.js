const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const tsx = require('tsx/cjs/api');

const { handlePrintRequest } = tsx.require('./server/print-endpoint.ts', __filename);

const rootDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [rootDirectory];
// expo-sqlite's browser build loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('sql');
// As in the phone's configuration.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  handlePrintRequest(request, response, () => metroMiddleware(request, response, next));

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'app/global.css'),
  configPath: path.join(rootDirectory, 'tailwind.config.ts'),
});
