import { useEffect, useEffectEvent, useRef } from "react";
import { decodeVideoFrame } from "./decodeVideoFrame";

const FRAME_INTERVAL_MS = 80;
const CONSTRAINTS = {
  video: { facingMode: "environment", width: { ideal: 1280 } },
};

const waitForNextFrame = () =>
  new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));

const Viewfinder = ({ isActive, zoom, onStarted, onCodes, onError }) => {
  const videoRef = useRef(null);
  const emitStarted = useEffectEvent(onStarted);
  const emitCodes = useEffectEvent(onCodes);
  const emitError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive) return;
    const video = videoRef.current;
    let isStopped = false;

    const scanStream = async () => {
      const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
      try {
        if (isStopped) return;
        video.srcObject = stream;
        await video.play();
        if (!isStopped) emitStarted({ hasTorch: false });
        while (!isStopped) {
          const codes = await decodeVideoFrame(video);
          if (!isStopped) emitCodes(codes);
          await waitForNextFrame();
        }
      } finally {
        stream.getTracks().forEach((track) => track.stop());
      }
    };

    scanStream().catch((error) => {
      if (!isStopped) emitError(error);
    });
    return () => {
      isStopped = true;
    };
  }, [isActive]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      muted
      playsInline
      style={{ width: "100%", height: "100%", objectFit: "cover", scale: zoom }}
    />
  );
};

export default Viewfinder;
