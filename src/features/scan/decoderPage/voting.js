// Matrix codes have error correction, but a misread linear code can pass its check
// digit. Such a misread appears on few scan lines, so `coverage` decides between texts.

const MIN_DETECTION_COUNT = 2;
const MIN_COVERAGE_RATIO = 2;
const CONCLUSIVE_COVERAGE = 0.4;

export const isInside = (point, detection) =>
  Math.hypot(point.x - detection.x, point.y - detection.y) <
  detection.radius / 2;

/** Whether a detection is reliable enough to need no further pass. */
export const isConclusive = ({ isLinear, coverage }) =>
  !isLinear || coverage >= CONCLUSIVE_COVERAGE;

const isConfirmed = (detection, detections) => {
  if (!detection.isLinear) return true;
  const agreeing = detections.filter(({ text }) => text === detection.text);
  // Two conclusive texts are two codes printed close together, not a conflict.
  const conflicting = detections.filter(
    (other) =>
      other.isLinear &&
      other.text !== detection.text &&
      !(isConclusive(other) && isConclusive(detection)) &&
      agreeing.some((own) => isInside(other, own)),
  );
  return (
    agreeing.length >= MIN_DETECTION_COUNT &&
    conflicting.every(
      (other) => detection.coverage >= MIN_COVERAGE_RATIO * other.coverage,
    )
  );
};

export const selectConfirmed = (detections) =>
  detections.filter((detection) => isConfirmed(detection, detections));
