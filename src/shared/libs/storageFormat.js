// Every stored value is JSON of the form {version, data}. To change a value's shape,
// increment FORMAT_VERSION and migrate older versions in `deserializeValue`.
const FORMAT_VERSION = 1;

export const serializeValue = (data) =>
  JSON.stringify({ version: FORMAT_VERSION, data });

/** Returns the stored data, or null if `text` is missing, corrupt or of another version. */
export const deserializeValue = (text) => {
  try {
    const { version, data } = JSON.parse(text);
    return version === FORMAT_VERSION ? data : null;
  } catch {
    return null;
  }
};
