// Generates the iOS and Android projects in a temporary directory. This needs neither SDK.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { after, test } from "node:test";
import { runExpo } from "../../dev/expo.js";

const SCANNER_PACKAGE = "react-native-vision-camera-barcode-scanner";

const projectDirectory = mkdtempSync(join(tmpdir(), "zwickel-prebuild-"));
after(() => rmSync(projectDirectory, { recursive: true }));
for (const name of ["app.json", "package.json", "assets", "plugins"])
  cpSync(name, join(projectDirectory, name), { recursive: true });
symlinkSync(
  resolve("node_modules"),
  join(projectDirectory, "node_modules"),
  "junction",
);
await runExpo(
  [
    "prebuild",
    projectDirectory,
    "--no-install",
    "--template",
    resolve("node_modules/expo/template.tgz"),
  ],
  { stdout: "ignore" },
);

const readXml = (path) =>
  readFileSync(join(projectDirectory, path), "utf8").replace(/>\s+</g, "><");
const infoPlist = readXml("ios/Zwickel/Info.plist");
const manifest = readXml("android/app/src/main/AndroidManifest.xml");

const assertContains = (xml, fragment) =>
  assert.ok(xml.includes(fragment), `Missing ${fragment}`);
const findAll = (xml, pattern) =>
  [...xml.matchAll(pattern)].map(([, value]) => value).sort();

const listLinkedPackages = (platform) => {
  const output = execFileSync(process.execPath, [
    "node_modules/expo/bin/autolinking",
    "react-native-config",
    "--platform",
    platform,
    "--json",
  ]);
  return Object.keys(JSON.parse(output).dependencies);
};

test("iOS allows plain http, with no other transport security key", () => {
  assertContains(
    infoPlist,
    "<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><true/></dict>",
  );
});

test("iOS declares the Bonjour service", () => {
  assertContains(
    infoPlist,
    "<key>NSBonjourServices</key><array><string>_brewery._tcp</string></array>",
  );
});

test("iOS explains exactly the permissions that the app uses", () => {
  assert.deepEqual(findAll(infoPlist, /<key>NS(\w+)UsageDescription</g), [
    "Camera",
    "LocalNetwork",
    "PhotoLibrary",
  ]);
  assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/);
});

test("both platforms allow both orientations", () => {
  assert.match(
    infoPlist,
    /UISupportedInterfaceOrientations<\/key><array><string>\w+Portrait<.*?LandscapeLeft/,
  );
  assertContains(manifest, 'android:screenOrientation="unspecified"');
});

test("only Android links the ML Kit scanner", () => {
  assert.ok(listLinkedPackages("android").includes(SCANNER_PACKAGE));
  assert.deepEqual(
    listLinkedPackages("ios").filter((name) => name.includes("vision-camera")),
    ["react-native-vision-camera"],
  );
});

test("Android allows plain http", () => {
  assertContains(manifest, 'android:usesCleartextTraffic="true"');
});

test("Android makes no cloud backup", () => {
  assertContains(manifest, 'android:allowBackup="false"');
});

test("Android removes the entries that contact Google", () => {
  assert.deepEqual(
    findAll(
      manifest,
      /android:name="com\.google\.([\w.]+)" tools:node="remove"/g,
    ),
    [
      "android.datatransport.runtime.backends.TransportBackendDiscovery",
      "android.gms.metadata.ModuleDependencies",
      "mlkit.vision.DEPENDENCIES",
    ],
  );
});

test("Android turns off WebView metrics and Safe Browsing", () => {
  assertContains(
    manifest,
    'android.webkit.WebView.MetricsOptOut" android:value="true"',
  );
  assertContains(
    manifest,
    'android.webkit.WebView.EnableSafeBrowsing" android:value="false"',
  );
});

test("Android requests exactly the permissions that the app uses", () => {
  assert.deepEqual(
    findAll(
      manifest,
      /android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
    ),
    ["CAMERA", "INTERNET", "VIBRATE", "WRITE_EXTERNAL_STORAGE"],
  );
  assertContains(
    manifest,
    'WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"',
  );
});
