import { scanFromURLAsync } from "expo-camera";
import { File } from "expo-file-system";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

const BARCODE_TYPES = ["ean13", "upc_a", "ean8", "code128", "qr", "datamatrix"];

const PICKER_OPTIONS = {
  mediaTypes: ["images"],
  // Makes iOS convert HEIC to JPEG.
  preferredAssetRepresentationMode:
    UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const getFirstAsset = ({ canceled, assets }) => (canceled ? null : assets[0]);

export const photos = {
  pickPhoto: () => launchImageLibraryAsync(PICKER_OPTIONS).then(getFirstAsset),
  takePhoto: () => launchCameraAsync(PICKER_OPTIONS).then(getFirstAsset),
  readBase64: async ({ uri }) => new File(uri).base64(),
  scanCodes: async ({ uri }) => {
    const results = await scanFromURLAsync(uri, BARCODE_TYPES);
    // On Android `data` is a display value without GS1 separators. iOS has no `raw`.
    return results.map(({ raw, data }) => raw ?? data).filter(Boolean);
  },
};
