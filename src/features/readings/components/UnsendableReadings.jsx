import Clock from "lucide-react-native/icons/clock";
import { useStore } from "zustand";
import Banner from "@shared/components/Banner";
import { useRuntime, useServer, useSession } from "@shared/hooks/runtime";
import { countOf } from "@shared/rules/text";
import { belongsToSession } from "@shared/stores/sessionStore";

/** Lists the queue entries that the current session cannot send. */
const UnsendableReadings = () => {
  const { entries, unreadableCount } = useStore(useRuntime().readingQueue);
  const server = useServer();
  const session = useSession();
  const countsByCondition = new Map();
  for (const entry of entries) {
    if (belongsToSession(entry, session)) continue;
    const serverSuffix =
      entry.serverId === server?.serverId ? "" : " to another server";
    const condition = `${entry.username} signs in${serverSuffix}`;
    countsByCondition.set(
      condition,
      (countsByCondition.get(condition) ?? 0) + 1,
    );
  }
  return (
    <>
      {[...countsByCondition].map(([condition, count]) => (
        <Banner key={condition} tone="blue" icon={Clock}>
          {`${countOf(count, "reading")} on this device will be sent when ${condition}.`}
        </Banner>
      ))}
      {unreadableCount > 0 && (
        <Banner tone="amber">
          {`${countOf(unreadableCount, "stored reading")} cannot be opened by this version of Zwickel, and will be kept untouched.`}
        </Banner>
      )}
    </>
  );
};

export default UnsendableReadings;
