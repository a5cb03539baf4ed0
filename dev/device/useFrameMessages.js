import { useEffect, useEffectEvent } from "react";

/** Calls `onMessage(data)` for each message posted by the iframe in `frameRef`. */
export const useFrameMessages = (frameRef, onMessage) => {
  const emitMessage = useEffectEvent(onMessage);
  useEffect(() => {
    const handleMessage = ({ source, data }) => {
      if (source === frameRef.current?.contentWindow) emitMessage(data);
    };
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [frameRef]);
};
