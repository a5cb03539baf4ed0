import { useEffect, useState } from "react";
import { useDevice } from "@shared/hooks/runtime";
import { subscribeToForeground } from "@shared/utils/appState";

const getCameraStatus = async (camera, { shouldPrompt }) => {
  if (!(await camera.isAvailable())) return "unavailable";
  const isGranted =
    (await camera.hasPermission()) ||
    (shouldPrompt && (await camera.requestPermission()));
  return isGranted ? "ready" : "denied";
};

/** `cameraStatus` is "checking", "ready", "denied" or "unavailable", rechecked on foreground. */
export const useCameraAccess = () => {
  const { camera } = useDevice();
  const [cameraStatus, setCameraStatus] = useState("checking");
  useEffect(() => {
    const updateStatus = (options) =>
      getCameraStatus(camera, options)
        .catch(() => "unavailable")
        .then(setCameraStatus);
    updateStatus({ shouldPrompt: true });
    return subscribeToForeground(() => updateStatus({ shouldPrompt: false }));
  }, [camera]);
  return {
    cameraStatus,
    handleCameraError: () => setCameraStatus("unavailable"),
  };
};
