import { useImperativeHandle, useRef } from "react";
import { useFrameMessages } from "./useFrameMessages";

const HiddenPage = ({ ref, html, onMessage }) => {
  const frameRef = useRef(null);
  useFrameMessages(frameRef, onMessage);
  useImperativeHandle(
    ref,
    () => ({
      postMessage: (text) =>
        frameRef.current.contentWindow.postMessage(text, "*"),
    }),
    [],
  );
  return <iframe ref={frameRef} title="Photo decoder" hidden srcDoc={html} />;
};

export default HiddenPage;
