const { withAndroidManifest } = require("expo/config-plugins");

/** expo-image-picker needs WRITE_EXTERNAL_STORAGE to take a photo only up to API level 28. */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const permission = manifestConfig.modResults.manifest[
      "uses-permission"
    ].find(
      (element) =>
        element.$["android:name"] ===
        "android.permission.WRITE_EXTERNAL_STORAGE",
    );
    permission.$["android:maxSdkVersion"] = "28";
    return manifestConfig;
  });
