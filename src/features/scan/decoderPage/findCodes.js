import { findRegions, getFullRegion } from "./regions.js";
import { runPass } from "./runPass.js";
import { STAGES } from "./stages.js";
import { isConclusive, isInside, selectConfirmed } from "./voting.js";

/**
 * Returns the texts of the codes in `photo`. It stops after the first stage that leaves
 * no detection in doubt, at `deadline`, or when `reportProgress(fraction)` resolves to
 * false. The first stage ignores `deadline`, so a slow phone still reads a clear photo.
 */
export const findCodes = async (photo, { deadline, reportProgress }) => {
  const defaultRegions = [...findRegions(photo), getFullRegion(photo)];
  const detections = [];
  let confirmed = [];
  // `target` is a region or a detection.
  const isDecoded = (target) =>
    confirmed.some(
      (detection) =>
        isConclusive(detection) &&
        (isInside(target, detection) || target.text === detection.text),
    );
  const getTexts = () => [...new Set(confirmed.map(({ text }) => text))];

  for (const [stageIndex, stage] of STAGES.entries()) {
    const isPastDeadline = () => stageIndex > 0 && Date.now() > deadline;
    if (isPastDeadline()) break;
    const regions = stage.regionFilter
      ? findRegions(photo, stage.regionFilter)
      : defaultRegions;
    const tasks = regions.flatMap((region) =>
      (stage[region.kind] ?? []).map((pass) => ({ region, pass })),
    );
    for (const [taskIndex, { region, pass }] of tasks.entries()) {
      if (region.kind !== "full" && isDecoded(region)) continue;
      if (isPastDeadline()) return getTexts();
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
