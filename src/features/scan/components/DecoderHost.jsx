import { useStore } from "zustand";
import { useDevice } from "@shared/hooks/runtime";

const DecoderHost = ({ decoder }) => {
  const { HiddenPage } = useDevice().webView;
  const { html } = useStore(decoder);
  const { attachPage, handleMessage, unloadPage } = decoder;
  if (!html) return null;
  return (
    <HiddenPage
      ref={attachPage}
      html={html}
      onMessage={handleMessage}
      onCrash={unloadPage}
    />
  );
};

export default DecoderHost;
