const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Creates the Metro config of an Expo project at `projectRoot` that bundles this app's source. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.babelTransformerPath = require.resolve("react-native-svg-transformer/expo");
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== "svg");
  config.resolver.sourceExts.push("svg");

  return withNativeWind(config, {
    input: path.join(__dirname, "src/styles/globals.css"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
