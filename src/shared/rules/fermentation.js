import { roundTo } from "./numbers.js";

// A curve is a batch's readings that have a gravity, oldest first.

const ABV_PER_GRAVITY = 131.25;
const STABLE_SPREAD = 0.001;
const STABLE_MS = 48 * 3_600_000;
const CURVE_SLICES = 120;

const timeOf = (point) => Date.parse(point.takenAt);

/** The latest readings that all lie within one gravity point of each other. */
const flatTail = (curve) => {
  let low = Infinity;
  let high = -Infinity;
  for (let index = curve.length - 1; index >= 0; index--) {
    low = Math.min(low, curve[index].gravitySG);
    high = Math.max(high, curve[index].gravitySG);
    if (roundTo(high - low, 6) > STABLE_SPREAD) return curve.slice(index + 1);
  }
  return curve;
};

/** What a curve says of its batch. Whatever it cannot tell is null. */
export const summariseFermentation = (curve) => {
  if (curve.length === 0) return null;
  const first = curve[0];
  const latest = curve.at(-1);
  const drop = roundTo(first.gravitySG - latest.gravitySG, 6);
  const isMeasurable = curve.length > 1 && drop >= 0 && first.gravitySG > 1;
  const [flatFrom] = flatTail(curve);
  return {
    first,
    latest,
    abv: isMeasurable ? drop * ABV_PER_GRAVITY : null,
    attenuation: isMeasurable ? (100 * drop) / (first.gravitySG - 1) : null,
    stableSince:
      timeOf(latest) - timeOf(flatFrom) >= STABLE_MS ? flatFrom.takenAt : null,
  };
};

const extremes = (points) => [
  points.reduce((low, next) => (next.gravitySG <= low.gravitySG ? next : low)),
  points.reduce((top, next) => (next.gravitySG >= top.gravitySG ? next : top)),
];

/**
 * Cuts a long curve to about 250 real readings that draw the same line and give
 * the same summary: both ends, the peaks of each slice of time, and the edge of
 * the flat tail.
 */
export const thinCurve = (curve) => {
  if (curve.length <= 2 * CURVE_SLICES) return curve;
  const start = timeOf(curve[0]);
  const sliceMs = (timeOf(curve.at(-1)) - start + 1) / CURVE_SLICES;
  const slices = [];
  for (const point of curve) {
    (slices[Math.floor((timeOf(point) - start) / sliceMs)] ??= []).push(point);
  }
  const tail = flatTail(curve);
  const kept = new Set([
    curve[0],
    curve.at(-1),
    curve.at(-tail.length - 1),
    tail[0],
    ...[...slices.filter(Boolean), tail].flatMap(extremes),
  ]);
  return curve.filter((point) => kept.has(point));
};
