import dayjs from "dayjs";
import { FUTURE_READING } from "@shared/rules/readings";

// Number pads have no colon, so 930, 9.30 and 9,30 are accepted too.
const TIME_PATTERN = /^([01]?\d|2[0-3])\s*[:.,h]?\s*([0-5]\d)$/i;

/**
 * Parses `input` as a time `daysAgo` days before `now`. Returns an ISO `{value}` or
 * `{error}`.
 */
export const parseTakenTime = (input, daysAgo, now) => {
  const [, hour, minute] = TIME_PATTERN.exec(input.trim()) ?? [];
  if (!hour) return { error: "Type a 24-hour time, such as 0930 or 14.05." };
  const time = dayjs(now)
    .subtract(daysAgo, "day")
    .hour(Number(hour))
    .minute(Number(minute))
    .startOf("minute");
  return time.isAfter(now)
    ? { error: FUTURE_READING }
    : { value: time.toISOString() };
};
