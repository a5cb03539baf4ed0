import { Platform } from "react-native";
import { useObjectOutput } from "react-native-vision-camera";

// Module constants, because the hooks recreate their output when an array's identity changes.
const IOS_TYPES = ["ean-13", "ean-8", "code-128", "qr", "data-matrix"];
const ANDROID_FORMATS = [
  "ean-13",
  "upc-a",
  "ean-8",
  "code-128",
  "qr-code",
  "data-matrix",
];

const useIosOutput = (onCodes) =>
  useObjectOutput({
    types: IOS_TYPES,
    onObjectsScanned: (objects) =>
      onCodes(objects.map(({ value }) => value).filter(Boolean)),
  });

const useAndroidOutput = (onCodes, onError) => {
  // Required lazily: the package is not linked on iOS, where importing it throws.
  const {
    useBarcodeScannerOutput,
  } = require("react-native-vision-camera-barcode-scanner");
  return useBarcodeScannerOutput({
    barcodeFormats: ANDROID_FORMATS,
    onBarcodeScanned: (barcodes) =>
      onCodes(barcodes.map(({ rawValue }) => rawValue).filter(Boolean)),
    onError,
  });
};

/** Returns a camera output that calls `onCodes(strings)` for each scanned frame. */
export const useCodeOutput =
  Platform.OS === "ios" ? useIosOutput : useAndroidOutput;
