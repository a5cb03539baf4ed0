import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useDevice } from "@shared/hooks/runtime";
import { createPhotoDecoder } from "../services/photoDecoder";
import { readPhoto } from "../services/readPhoto";

const CAMERA_DENIED_MESSAGE =
  "Taking a photo needs the camera permission. You can still choose one from the library.";

const acquirePhoto = async ({ camera, photos }, source) => {
  if (source === "camera" && !(await camera.requestPermission()))
    throw new Error(CAMERA_DENIED_MESSAGE);
  try {
    return source === "camera"
      ? await photos.takePhoto()
      : await photos.pickPhoto();
  } catch {
    throw new Error(
      "The photo could not be opened. Try again, or try another.",
    );
  }
};

/** `scanPhoto(source)` takes "library" or "camera", and passes the codes found to `onCodes`. */
export const usePhotoScan = (onCodes) => {
  const device = useDevice();
  const [decoder] = useState(createPhotoDecoder);
  const [progress, setProgress] = useState(0);
  const acquisition = useMutation({
    mutationFn: (source) => acquirePhoto(device, source),
  });
  const decoding = useMutation({
    mutationFn: (photo) =>
      readPhoto({ photos: device.photos, decoder }, photo, setProgress),
  });

  const cancelScan = () => {
    decoder.cancelDecoding();
    acquisition.reset();
    decoding.reset();
    setProgress(0);
  };

  const handlePhoto = (photo) => {
    if (photo) decoding.mutate(photo, { onSuccess: (codes) => onCodes(codes) });
  };

  const scanPhoto = (source) => {
    cancelScan();
    // Preloads the page while the picker is open.
    decoder.loadPage();
    acquisition.mutate(source, { onSuccess: handlePhoto });
  };

  return {
    decoder,
    scanPhoto,
    cancelScan,
    progress,
    isDecoding: decoding.isPending,
    isBusy: acquisition.isPending || decoding.isPending,
    error: acquisition.error ?? decoding.error,
  };
};
