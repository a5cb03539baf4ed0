// A camera can report one label's codes in separate frames, so a scan collects for this long.
const COLLECT_WINDOW_MS = 150;
// A code not detected for this long has left the view. iOS does not report empty frames.
const RELEASE_TIMEOUT_MS = 1200;
// A restarted camera needs this long to focus before it detects anything.
const FOCUS_DELAY_MS = 1000;

/**
 * Turns per-frame detections into single scans. A detected code is latched until it
 * leaves the view, and only an unlatched code starts a scan. The listener is called
 * as `listener(codes, latchedCodes)`: all codes in view, and those latched before.
 */
export const createCodeLatch = () => {
  const releaseTimes = new Map();
  let listener = null;
  let pendingScan = null;
  let pausedAt = null;

  const setListener = (nextListener) => {
    listener = nextListener;
  };

  const emitScan = () => {
    const { codes, latchedCodes } = pendingScan;
    pendingScan = null;
    listener([...codes], latchedCodes);
  };

  const cancelScan = () => {
    clearTimeout(pendingScan.timer);
    for (const code of pendingScan.codes) {
      if (!pendingScan.latchedCodes.includes(code)) releaseTimes.delete(code);
    }
    pendingScan = null;
  };

  const pauseScanning = () => {
    if (pendingScan) cancelScan();
    pausedAt ??= Date.now();
  };

  /** Codes that were latched at the pause stay latched, so returning does not rescan them. */
  const resumeScanning = () => {
    if (pausedAt === null) return;
    for (const [code, releaseTime] of releaseTimes) {
      if (releaseTime >= pausedAt)
        releaseTimes.set(
          code,
          Date.now() + FOCUS_DELAY_MS + RELEASE_TIMEOUT_MS,
        );
    }
    pausedAt = null;
  };

  const handleFrame = (codes) => {
    if (pausedAt !== null) return;
    const now = Date.now();
    for (const [code, releaseTime] of releaseTimes) {
      if (releaseTime < now) releaseTimes.delete(code);
    }
    if (!pendingScan && codes.some((code) => !releaseTimes.has(code))) {
      const latchedCodes = [...releaseTimes.keys()];
      pendingScan = {
        codes: new Set(latchedCodes),
        latchedCodes,
        timer: setTimeout(emitScan, COLLECT_WINDOW_MS),
      };
    }
    for (const code of codes) {
      releaseTimes.set(code, now + RELEASE_TIMEOUT_MS);
      pendingScan?.codes.add(code);
    }
  };

  return { setListener, handleFrame, pauseScanning, resumeScanning };
};
