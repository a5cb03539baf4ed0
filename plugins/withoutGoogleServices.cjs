const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const {
  addMetaDataItemToMainApplication,
  ensureToolsAvailable,
  getMainApplicationOrThrow,
} = AndroidConfig.Manifest;

const REMOVED_SERVICES = [
  // ML Kit uploads its usage logs through the backends that this service lists.
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
  // Makes Play services download a photo picker. The system's file picker is the fallback.
  "com.google.android.gms.metadata.ModuleDependencies",
];

// Makes Play services download the `barcode_ui` module, which the app does not use.
const REMOVED_META_DATA = ["com.google.mlkit.vision.DEPENDENCIES"];

const WEB_VIEW_SETTINGS = {
  "android.webkit.WebView.MetricsOptOut": "true",
  "android.webkit.WebView.EnableSafeBrowsing": "false",
};

/** Returns `elements` with a manifest-merger removal rule for each of `names`. */
const addRemovalRules = (names, elements = []) => [
  ...elements.filter((element) => !names.includes(element.$["android:name"])),
  ...names.map((name) => ({
    $: { "android:name": name, "tools:node": "remove" },
  })),
];

/** Turns off the requests to Google that the Android libraries make by default. */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = ensureToolsAvailable(manifestConfig.modResults);
    const application = getMainApplicationOrThrow(manifest);
    application.service = addRemovalRules(
      REMOVED_SERVICES,
      application.service,
    );
    application["meta-data"] = addRemovalRules(
      REMOVED_META_DATA,
      application["meta-data"],
    );
    for (const [name, value] of Object.entries(WEB_VIEW_SETTINGS)) {
      addMetaDataItemToMainApplication(application, name, value);
    }
    return manifestConfig;
  });
