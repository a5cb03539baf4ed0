import { createPhotoDecoder } from "@features/scan/services/photoDecoder";
import { readPhoto } from "@features/scan/services/readPhoto";

const PHOTO = {
  mimeType: "image/jpeg",
  fileSize: 3e6,
  width: 4000,
  height: 3000,
};

/** Creates a real decoder whose page replies with `reply`, or never if it is undefined. */
const createDecoder = (reply) => {
  const decoder = createPhotoDecoder();
  decoder.attachPage({
    postMessage: (json) =>
      reply &&
      decoder.handleMessage(
        JSON.stringify({ id: JSON.parse(json).id, ...reply }),
      ),
  });
  decoder.handleMessage(JSON.stringify({ type: "ready" }));
  return decoder;
};

const startReading = (decoder, scanCodes = async () => [], photo = PHOTO) =>
  readPhoto(
    { decoder, photos: { readBase64: async () => "", scanCodes } },
    photo,
    jest.fn(),
  );

beforeEach(() => jest.useFakeTimers());

test("the results of both readers are merged", async () => {
  await expect(
    startReading(
      createDecoder({ type: "done", codes: ["A", "B"] }),
      async () => ["B", "C"],
    ),
  ).resolves.toEqual(["A", "B", "C"]);
});

test("a native scanner failure keeps the page's result", async () => {
  await expect(
    startReading(createDecoder({ type: "done", codes: ["A"] }), () =>
      Promise.reject(new Error("Scanner unavailable.")),
    ),
  ).resolves.toEqual(["A"]);
});

test("a page failure keeps the native scanner's result", async () => {
  await expect(
    startReading(createDecoder({ type: "failed" }), async () => ["A"]),
  ).resolves.toEqual(["A"]);
});

test("a page failure is not reported as a photo without a code", async () => {
  await expect(startReading(createDecoder({ type: "failed" }))).rejects.toThrow(
    "could not be read",
  );
});

test("a photo over the pixel limit is rejected", async () => {
  await expect(
    startReading(createDecoder(), undefined, { ...PHOTO, width: 30_000 }),
  ).rejects.toThrow("64 megapixels");
});

test("a page that never replies is unloaded", async () => {
  const decoder = createDecoder();
  startReading(decoder).catch(() => {});
  await jest.advanceTimersByTimeAsync(15_000);
  expect(decoder.getState().html).toBeNull();
});

test("a cancelled request does not unload the page later", async () => {
  const decoder = createDecoder();
  startReading(decoder).catch(() => {});
  await jest.advanceTimersByTimeAsync(100);
  decoder.cancelDecoding();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(decoder.getState().html).toEqual(expect.any(String));
});
