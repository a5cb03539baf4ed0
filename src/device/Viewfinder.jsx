import { useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { Camera, useCameraDevice } from "react-native-vision-camera";
import { useCodeOutput } from "./useCodeOutput";

const IS_IOS = Platform.OS === "ios";
// An iPhone Pro focuses close up only by switching to its ultra-wide lens.
const DEVICE_FILTER = { physicalDevices: ["ultra-wide-angle", "wide-angle"] };
// CameraX rejects a zoom or torch request that a newer one or a stop has superseded.
const SUPERSEDED_REQUEST = /OperationCanceled/;

/** `zoom` is a multiple of the wide-angle lens's field of view. */
const Viewfinder = ({
  isActive,
  isTorchOn,
  zoom,
  onStarted,
  onCodes,
  onError,
}) => {
  const cameraDevice = useCameraDevice("back", DEVICE_FILTER);
  const [isRunning, setIsRunning] = useState(false);
  const handleError = (error) => {
    if (!SUPERSEDED_REQUEST.test(error.message)) onError(error);
  };
  const codeOutput = useCodeOutput(onCodes, handleError);
  if (!cameraDevice) return null;

  const { hasTorch, maxZoom, physicalDevices, zoomLensSwitchFactors } =
    cameraDevice;
  const hasUltraWideLens = physicalDevices.some(
    ({ type }) => type === "ultra-wide-angle",
  );
  // Zoom 1 is the ultra-wide lens on iOS, and the wide-angle lens on Android.
  const wideAngleZoom =
    IS_IOS && hasUltraWideLens ? (zoomLensSwitchFactors[0] ?? 1) : 1;
  // CameraX rejects a zoom request until the camera is running.
  const canZoom = isRunning || IS_IOS;
  const torchMode = isTorchOn ? "on" : "off";

  const handleStarted = () => {
    setIsRunning(true);
    onStarted({ hasTorch });
  };

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={cameraDevice}
      outputs={[codeOutput]}
      isActive={isActive}
      zoom={canZoom ? Math.min(zoom * wideAngleZoom, maxZoom) : undefined}
      torchMode={hasTorch && isRunning ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
};

export default Viewfinder;
