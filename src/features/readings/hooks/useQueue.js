import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useRuntime, useSession } from "@shared/hooks/runtime";
import { belongsToSession } from "@shared/stores/sessionStore";

/** Returns the signed-in user's queue entries. */
export const useQueueEntries = () => {
  const session = useSession();
  return useStore(
    useRuntime().readingQueue,
    useShallow(({ entries }) =>
      entries.filter((entry) => belongsToSession(entry, session)),
    ),
  );
};

/** Returns the user's unsent readings, each with its entry's state as `queueState`. */
export const useUnsentReadings = () => {
  const entries = useQueueEntries();
  return useMemo(
    () =>
      entries.map(({ reading, state }) => ({ ...reading, queueState: state })),
    [entries],
  );
};

export const isQueued = ({ queueState }) => queueState === "queued";

/** Returns `{label, shortLabel, tone}`, or null while the user's queue is empty. */
export const useQueueBadge = () => {
  const entries = useQueueEntries();
  const failedCount = entries.filter(({ state }) => state === "failed").length;
  if (failedCount > 0)
    return {
      label: `${failedCount} failed`,
      shortLabel: `${failedCount}!`,
      tone: "red",
    };
  if (entries.length === 0) return null;
  return {
    label: `${entries.length} pending`,
    shortLabel: `${entries.length}`,
    tone: "blue",
  };
};
