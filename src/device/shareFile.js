import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

// The file stays in the cache directory: Android resolves before the receiving app reads it.
export const shareFile = async ({ fileName, mimeType, bytes }) => {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
};
