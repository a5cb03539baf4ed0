const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Returns the Metro configuration for `projectRoot`: the phone project or the one in dev/. */
module.exports = (projectRoot) =>
  withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, "src/shared/theme/tailwind.css"),
    configPath: path.join(__dirname, "tailwind.config.cjs"),
    disableTypeScriptGeneration: true,
  });
