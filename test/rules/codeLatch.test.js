import { createCodeLatch } from "@features/scan/utils/codeLatch";

const FRAME_INTERVAL_MS = 33;

let latch;
let listener;

const sendFrames = (codes, frameCount = 30) => {
  for (let frame = 0; frame < frameCount; frame++) {
    latch.handleFrame(codes);
    jest.advanceTimersByTime(FRAME_INTERVAL_MS);
  }
};

beforeEach(() => {
  jest.useFakeTimers();
  latch = createCodeLatch();
  listener = jest.fn();
  latch.setListener(listener);
});

test("the same code in 30 frames is one scan", () => {
  sendFrames(["A"]);
  expect(listener.mock.calls).toEqual([[["A"], []]]);
});

test("codes in consecutive frames are one scan", () => {
  sendFrames(["A"], 1);
  sendFrames(["B"]);
  expect(listener.mock.calls).toEqual([[["A", "B"], []]]);
});

test("a code that is still in view after a pause is not scanned again", () => {
  sendFrames(["A"]);
  latch.pauseScanning();
  jest.advanceTimersByTime(60_000);
  latch.resumeScanning();
  sendFrames(["A"], 300);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("a code is scanned again after it has left the view", () => {
  sendFrames(["A"]);
  jest.advanceTimersByTime(2000);
  sendFrames(["A"]);
  expect(listener).toHaveBeenCalledTimes(2);
});

test("a new code is reported together with the latched one", () => {
  sendFrames(["A"]);
  sendFrames(["A", "B"]);
  expect(listener).toHaveBeenLastCalledWith(["A", "B"], ["A"]);
});

test("a scan that a pause cancelled happens after resuming", () => {
  sendFrames(["A"], 1);
  latch.pauseScanning();
  latch.resumeScanning();
  sendFrames(["A"]);
  expect(listener).toHaveBeenCalledTimes(1);
});
