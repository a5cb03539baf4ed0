import { findRegions, getFullRegion } from "./regions.js";
import { runPass } from "./runPass.js";
import { STAGES } from "./stages.js";

// A misread linear code can pass its check digit, so its text needs this many more
// detections than all other texts at the same position. Matrix codes have error correction.
const MIN_VOTE_MARGIN = 2;

const isInside = (point, detection) =>
  Math.hypot(point.x - detection.x, point.y - detection.y) <
  detection.radius / 2;

const selectConfirmed = (detections) =>
  detections.filter((detection) => {
    if (!detection.isLinear) return true;
    const agreeing = detections.filter(({ text }) => text === detection.text);
    const conflicting = detections.filter(
      (other) =>
        other.isLinear &&
        other.text !== detection.text &&
        isInside(other, detection),
    );
    return agreeing.length - conflicting.length >= MIN_VOTE_MARGIN;
  });

/**
 * Returns the texts of the codes in `photo`. It stops after the first stage that leaves
 * no detection unconfirmed, at `deadline`, or when `reportProgress(fraction)` resolves to
 * false. The first stage ignores `deadline`, so a slow phone still reads a clear photo.
 */
export const findCodes = async (photo, { deadline, reportProgress }) => {
  const regions = [...findRegions(photo), getFullRegion(photo)];
  const detections = [];
  let confirmed = [];
  const isDecoded = (point) =>
    confirmed.some((detection) => isInside(point, detection));
  const getTexts = () => [...new Set(confirmed.map(({ text }) => text))];

  for (const [stageIndex, stage] of STAGES.entries()) {
    const tasks = regions.flatMap((region) =>
      (stage[region.kind] ?? []).map((pass) => ({ region, pass })),
    );
    for (const [taskIndex, { region, pass }] of tasks.entries()) {
      if (region.kind !== "full" && isDecoded(region)) continue;
      if (stageIndex > 0 && Date.now() > deadline) return getTexts();
      const shouldContinue = await reportProgress(
        (stageIndex + taskIndex / tasks.length) / STAGES.length,
      );
      if (!shouldContinue) return getTexts();
      detections.push(...(await runPass(photo, region, pass)));
      confirmed = selectConfirmed(detections);
    }
    if (confirmed.length > 0 && detections.every(isDecoded)) break;
  }
  return getTexts();
};
