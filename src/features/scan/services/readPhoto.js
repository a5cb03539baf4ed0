import { withTimeout } from "@shared/utils/withTimeout";
import {
  MAX_FILE_MB,
  MAX_MEGAPIXELS,
  NATIVE_SCAN_TIMEOUT_MS,
  SEARCH_BUDGET_MS,
} from "../utils/photoLimits";

const NOT_AN_IMAGE_MESSAGE =
  "That file is not a photo that can be read. Choose a JPEG or a PNG.";
const TOO_LARGE_MESSAGE = `That photo is too large. The limits are ${MAX_FILE_MB} MB and ${MAX_MEGAPIXELS} megapixels.`;

const validatePhoto = ({ mimeType, fileSize, width, height }) => {
  if (mimeType && !mimeType.startsWith("image/"))
    throw new Error(NOT_AN_IMAGE_MESSAGE);
  if (fileSize > MAX_FILE_MB * 1e6 || width * height > MAX_MEGAPIXELS * 1e6)
    throw new Error(TOO_LARGE_MESSAGE);
};

/**
 * Returns the codes that the native scanner and the decoder page find in `photo`.
 * Either may fail alone. Throws a user-facing error if there are no codes.
 */
export const readPhoto = async ({ photos, decoder }, photo, onProgress) => {
  validatePhoto(photo);

  const deadline = Date.now() + SEARCH_BUDGET_MS;
  const [pageResult, nativeResult] = await Promise.allSettled([
    photos
      .readBase64(photo)
      .then((base64) => decoder.decodePhoto(base64, { deadline, onProgress })),
    withTimeout(photos.scanCodes(photo), NATIVE_SCAN_TIMEOUT_MS),
  ]);

  const codes = new Set([
    ...(pageResult.value ?? []),
    ...(nativeResult.value ?? []),
  ]);
  if (codes.size > 0) return [...codes];
  // The iOS scanner reads only QR, so its empty result alone does not prove "no code".
  if (pageResult.status === "rejected")
    throw new Error("The photo could not be read. Try again.");
  throw new Error(
    pageResult.value === null ? NOT_AN_IMAGE_MESSAGE : "No code in this photo",
  );
};
