import { showMoment } from "@shared/rules/dates";
import { countOf } from "@shared/rules/text";
import { showWithUnit } from "@shared/rules/units";

/** Returns the chart's accessibility label. */
export const describeChart = (curve, scale) => {
  const describePoint = ({ gravitySG, takenAt }) =>
    `${showWithUnit(scale, gravitySG)}, ${showMoment(takenAt)}`;
  const summary =
    curve.length === 1
      ? `One reading: ${describePoint(curve[0])}.`
      : `From ${describePoint(curve[0])}, to ${describePoint(curve.at(-1))}.`;
  const unsentCount = curve.filter(({ queueState }) => queueState).length;
  return `Gravity chart. ${summary}${unsentCount ? ` ${countOf(unsentCount, "reading")} not sent yet.` : ""}`;
};
