import dayjs from "dayjs";
import { countOf } from "./text.js";

const EXPIRES_SOON_DAYS = 30;

// dayjs reads YYYY-MM-DD as a local day. `new Date` reads it as midnight UTC,
// which is the day before in half of the world.
export const showDate = (date) => dayjs(date).format("D MMM YYYY");

export const daysUntil = (date, now = Date.now()) =>
  dayjs(date).startOf("day").diff(dayjs(now).startOf("day"), "day");

/** "Today", "Yesterday", "Tue" within the week, and otherwise the date. */
export const showDay = (time, now = Date.now()) => {
  const days = daysUntil(time, now);
  const near = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" }[days];
  if (near) return near;
  if (days < 0 && days > -7) return dayjs(time).format("ddd");
  return dayjs(time).isSame(now, "year")
    ? dayjs(time).format("D MMM")
    : showDate(time);
};

export const showClock = (time) => dayjs(time).format("HH:mm");

export const showMoment = (time, now) =>
  `${showDay(time, now)} ${showClock(time)}`;

const showSpan = (ms) => {
  const minutes = Math.max(1, Math.floor(ms / 60_000));
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} d`;
};

export const showAge = (time, now = Date.now()) => {
  const age = now - new Date(time);
  return age < 60_000 ? "just now" : `${showSpan(age)} ago`;
};

export const isOverdue = (dueAt, now = Date.now()) =>
  dueAt != null && new Date(dueAt) <= now;

/** "5 h late", "by 16:00" if it is today, or "due in 3 d". */
export const showDue = (dueAt, now = Date.now()) => {
  const left = new Date(dueAt) - now;
  if (left <= 0) return `${showSpan(-left)} late`;
  return daysUntil(dueAt, now) === 0
    ? `by ${showClock(dueAt)}`
    : `due in ${showSpan(left)}`;
};

/** A lot's state by its best-before date, which is itself still in date. */
export const expiryBadge = (bestBefore, now) => {
  if (!bestBefore) return null;
  const days = daysUntil(bestBefore, now);
  if (days < 0) return { label: "Expired", tone: "red" };
  if (days > EXPIRES_SOON_DAYS) return { label: "In date", tone: "green" };
  return {
    label: days ? `${countOf(days, "day")} left` : "Last day",
    tone: "amber",
  };
};
