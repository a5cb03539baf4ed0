import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues } from "expo-crypto";
import { fetch } from "expo/fetch";
import { Linking } from "react-native";
import { camera } from "./camera";
import { createDiscovery } from "./discovery";
import { haptics } from "./haptics";
import { createNetwork } from "./network";
import { photos } from "./photos";
import { secureStorage } from "./secureStorage";
import { shareFile } from "./shareFile";
import { webView } from "./webView";

export const createDevice = () => ({
  storage: AsyncStorage,
  secureStorage,
  // Unlike the global fetch, expo/fetch honours `redirect: "manual"`.
  fetch,
  network: createNetwork(),
  discovery: createDiscovery(),
  camera,
  photos,
  webView,
  haptics,
  shareFile,
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  openSettings: () => Linking.openSettings(),
});
