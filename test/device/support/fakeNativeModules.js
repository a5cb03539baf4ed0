// Replaces only native modules, so each library's own JavaScript runs. Import it first.
import { randomFillSync } from "node:crypto";
import { NativeModules } from "react-native";
import { nodeFetch } from "../../support/nodeFetch";
import { createHybridObject } from "./fakeCamera";

export const nativeState = {
  keychain: new Map(),
  pickerResult: null,
  photoScanResults: [],
  sharedFileUri: null,
  hapticTypes: [],
};

const EXPO_MODULES = {
  ExpoSecureStore: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: "this-device-only",
    getValueWithKeyAsync: async (key) =>
      nativeState.keychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) =>
      nativeState.keychain.set(key, { value, options }),
    deleteValueWithKeyAsync: async (key) => nativeState.keychain.delete(key),
  },
  ExpoCrypto: { getRandomValues: randomFillSync },
  ExpoHaptics: {
    notificationAsync: async (type) => nativeState.hapticTypes.push(type),
  },
  ExponentImagePicker: {
    launchImageLibraryAsync: async () => nativeState.pickerResult,
    launchCameraAsync: async () => nativeState.pickerResult,
  },
  ExpoCamera: { scanFromURLAsync: async () => nativeState.photoScanResults },
  ExpoSharing: {
    shareAsync: async (uri) => {
      nativeState.sharedFileUri = uri;
    },
  },
};

const expoModulesCore = require("expo-modules-core");
for (const functionName of [
  "requireNativeModule",
  "requireOptionalNativeModule",
]) {
  const requireDefaultMock = expoModulesCore[functionName];
  expoModulesCore[functionName] = (name) =>
    EXPO_MODULES[name] ?? requireDefaultMock(name);
}

jest.doMock("expo/fetch", () => ({ fetch: nodeFetch }));
jest.doMock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.doMock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.doMock("react-native-nitro-modules", () => ({
  NitroModules: { createHybridObject },
  getHostComponent: (name) => name,
  callback: (callback) => callback,
}));

const REACT_NATIVE_MODULES = {
  RNZeroconf: {
    scan: jest.fn(),
    stop: jest.fn(),
    checkLocalNetworkAccess: jest.fn(async () => "granted"),
  },
  RNCNetInfo: {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({
      type: "wifi",
      isConnected: true,
      details: {},
    }),
  },
  RNCWebViewModule: {
    shouldStartLoadWithLockIdentifier: jest.fn(),
    isFileUploadSupported: jest.fn(),
  },
};

for (const [name, value] of Object.entries(REACT_NATIVE_MODULES)) {
  Object.defineProperty(NativeModules, name, { value });
}
