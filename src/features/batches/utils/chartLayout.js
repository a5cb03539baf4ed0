import dayjs from "dayjs";
import { showFixed } from "@shared/rules/numbers";

const MARGIN = { top: 10, right: 18, bottom: 26, left: 46 };
const HOUR_MS = 3_600_000;
const TIME_LABEL_WIDTH = 56;

/** Returns about three round tick values that span `values`, at most `decimals` precise. */
const getValueTicks = (values, decimals) => {
  const resolution = 10 ** -decimals;
  const low = Math.min(...values) - resolution;
  const high = Math.max(...values) + resolution;
  const step = [1, 2, 5, 10, 20, 50, 100, 200]
    .map((times) => times * resolution)
    .find((size) => (high - low) / size <= 3);
  const first = Math.floor(low / step + 1e-9);
  const count = Math.ceil(high / step - 1e-9) - first + 1;
  return Array.from({ length: count }, (_, index) => (first + index) * step);
};

/** Returns up to `maxCount` ticks at midnights, or at whole hours for under two days. */
const getTimeTicks = (start, end, maxCount) => {
  const [unit, format] =
    end - start < 48 * HOUR_MS ? ["hour", "HH:mm"] : ["day", "D MMM"];
  const step = Math.ceil(dayjs(end).diff(start, unit, true) / maxCount);
  const ticks = [];
  for (
    let tick = dayjs(start - 1)
      .startOf(unit)
      .add(1, unit);
    tick <= end;
    tick = tick.add(step, unit)
  ) {
    ticks.push({ time: tick.valueOf(), label: tick.format(format) });
  }
  return ticks;
};

/** Returns the coordinates of a non-empty `curve` and its ticks, on a linear time axis. */
export const computeChartLayout = (curve, scale, width, height) => {
  const plot = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    bottom: height - MARGIN.bottom,
  };
  const times = curve.map(({ takenAt }) => Date.parse(takenAt));
  const values = curve.map(({ gravitySG }) => scale.fromStored(gravitySG));

  const paddingMs = Math.max(0, HOUR_MS - (times.at(-1) - times[0]) / 2);
  const start = times[0] - paddingMs;
  const end = times.at(-1) + paddingMs;
  const valueTicks = getValueTicks(values, scale.decimals);
  const toX = (time) =>
    plot.left + ((time - start) / (end - start)) * (plot.right - plot.left);
  const toY = (value) =>
    plot.bottom -
    ((value - valueTicks[0]) / (valueTicks.at(-1) - valueTicks[0])) *
      (plot.bottom - MARGIN.top);
  const maxLabelCount = Math.max(
    2,
    Math.floor((plot.right - plot.left) / TIME_LABEL_WIDTH),
  );

  return {
    plot,
    points: curve.map((reading, index) => ({
      reading,
      x: toX(times[index]),
      y: toY(values[index]),
    })),
    valueTicks: valueTicks.map((value) => ({
      y: toY(value),
      label: showFixed(value, scale.decimals),
    })),
    timeTicks: getTimeTicks(start, end, maxLabelCount).map(
      ({ time, label }) => ({
        x: toX(time),
        label,
      }),
    ),
  };
};

export const findNearestPoint = (points, x) =>
  points.reduce((best, point) =>
    Math.abs(point.x - x) <= Math.abs(best.x - x) ? point : best,
  );
