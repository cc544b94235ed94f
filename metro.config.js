const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// Evaluates each module on first use, which shortens the launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// inlineRem defaults to 14 on native; the design uses a 4-point grid, which needs 16.
module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
