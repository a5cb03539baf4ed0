const selectFile = (attributes) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*",
      ...attributes,
    });
    input.addEventListener("change", () => resolve(input.files[0]));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });

// As in expo-image-picker, a file that is not an image has a width and height of 0.
const readDimensions = (file) =>
  new Promise((resolve) => {
    const image = new Image();
    const reportDimensions = () => {
      URL.revokeObjectURL(image.src);
      resolve({ width: image.naturalWidth, height: image.naturalHeight });
    };
    image.addEventListener("load", reportDimensions);
    image.addEventListener("error", reportDimensions);
    image.src = URL.createObjectURL(file);
  });

const selectPhoto = async (attributes) => {
  const file = await selectFile(attributes);
  return (
    file && {
      file,
      mimeType: file.type,
      fileSize: file.size,
      ...(await readDimensions(file)),
    }
  );
};

const readBase64 = ({ file }) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener("load", () =>
      resolve(reader.result.split(",")[1] ?? ""),
    );
    reader.addEventListener("error", () => reject(reader.error));
    reader.readAsDataURL(file);
  });

export const photos = {
  pickPhoto: () => selectPhoto(),
  takePhoto: () => selectPhoto({ capture: "environment" }),
  readBase64,
  // Desktop Chromium has no system scanner, so only the decoder page reads photos.
  scanCodes: async () => [],
};
