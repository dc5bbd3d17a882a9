const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro configuration that the production and dev entries share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite loads SQLite as WebAssembly in the browser.
  config.resolver.assetExts.push('wasm');
  return withNativeWind(config, {
    input: join(__dirname, 'global.css'),
    configPath: join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
