import { Asset } from "expo-asset";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import wasmAsset from "zxing-wasm/reader/zxing_reader.wasm";

const READER_OPTIONS = {
  formats: ["EAN13", "EAN8", "UPCA", "Code128", "QRCode", "DataMatrix"],
  textMode: "Plain",
};

// Without `locateFile`, zxing-wasm fetches its binary from a CDN.
prepareZXingModule({
  overrides: { locateFile: () => Asset.fromModule(wasmAsset).uri },
});

/** Returns the codes in the current frame of the `video` element. */
export const decodeVideoFrame = async (video) => {
  const { videoWidth, videoHeight } = video;
  const context = new OffscreenCanvas(videoWidth, videoHeight).getContext(
    "2d",
    { willReadFrequently: true },
  );
  context.drawImage(video, 0, 0);
  const results = await readBarcodes(
    context.getImageData(0, 0, videoWidth, videoHeight),
    READER_OPTIONS,
  );
  return results.map(({ text }) => text);
};
