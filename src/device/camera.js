import {
  getDefaultCameraDevice,
  VisionCamera,
} from "react-native-vision-camera";
import Viewfinder from "./Viewfinder";

export const camera = {
  isAvailable: async () => Boolean(await getDefaultCameraDevice("back")),
  hasPermission: async () =>
    VisionCamera.cameraPermissionStatus === "authorized",
  requestPermission: () => VisionCamera.requestCameraPermission(),
  Viewfinder,
};
