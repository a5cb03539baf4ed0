import dayjs from "dayjs";
import { roundTo } from "../../src/shared/rules/numbers.js";

// Yeast starts slowly, works fast, then tails off: most is done after `days`.
const progressOn = (day, days) => 1 - Math.exp(-4 * (day / days) ** 2);

/** What a recipe would measure this many days after it was brewed. */
export const valuesOnDay = ({ original, final, days, celsius }, day) => {
  const progress = progressOn(day, days);
  const isChilled = day > 1.8 * days;
  return {
    gravitySG: roundTo(original - (original - final) * progress, 3),
    temperatureC: isChilled
      ? -0.5
      : roundTo(celsius + 0.3 * Math.sin(day * 2), 1),
    pH:
      Math.round(day) % 2 ? null : roundTo(5.2 - 0.85 * Math.sqrt(progress), 1),
  };
};

/** One reading a day, from brew day up to the batch's last one. */
export const dailyReadings = (recipe, { daysAgo, readHoursAgo }) => {
  const lastHoursAgo = readHoursAgo ?? (daysAgo - 2 * recipe.days) * 24;
  const lastDay = Math.floor(daysAgo - lastHoursAgo / 24 + 0.5);
  return Array.from({ length: lastDay + 1 }, (_, day) => ({
    ...valuesOnDay(recipe, day),
    takenAt: dayjs()
      .subtract(lastHoursAgo + (lastDay - day) * 24, "hour")
      .toISOString(),
  }));
};
