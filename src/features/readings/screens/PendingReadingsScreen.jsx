import { useMutation } from "@tanstack/react-query";
import CircleCheck from "lucide-react-native/icons/circle-check";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";
import { useStore } from "zustand";
import ActionButton from "@shared/components/ActionButton";
import Banner from "@shared/components/Banner";
import RecordList from "@shared/components/RecordList";
import ScreenLayout from "@shared/components/ScreenLayout";
import {
  useConnectionError,
  useRuntime,
  useUnits,
} from "@shared/hooks/runtime";
import { showMoment } from "@shared/rules/dates";
import { showReading } from "@shared/rules/readings";
import { dotted } from "@shared/rules/text";
import QueueEntrySheet from "../components/QueueEntrySheet";
import UnsendableReadings from "../components/UnsendableReadings";
import { useQueueEntries } from "../hooks/useQueue";
import { QUEUE_BADGES } from "../utils/queueBadges";

const PendingReadingsScreen = () => {
  const { readingQueue, readingSender } = useRuntime();
  const entries = useQueueEntries();
  const sendingId = useStore(readingQueue, (state) => state.sendingId);
  const connectionError = useConnectionError();
  const units = useUnits();
  const [selectedId, setSelectedId] = useState(null);
  const selectedEntry = entries.find(
    ({ reading }) => reading.id === selectedId,
  );
  const failedEntries = entries.filter(({ state }) => state === "failed");

  const retry = useMutation({
    mutationFn: async (entriesToRetry) => {
      await Promise.all(entriesToRetry.map(readingQueue.requeueEntry));
      await readingSender.flushQueue();
    },
  });

  const buildRow = ({ reading, tankLabel, state, lastError }) => ({
    title: showReading(reading, units),
    detail:
      dotted(tankLabel, showMoment(reading.takenAt)) +
      (state === "failed" ? `\n${lastError}` : ""),
    badge: QUEUE_BADGES[reading.id === sendingId ? "sending" : state],
    onPress: () => setSelectedId(reading.id),
  });

  return (
    <ScreenLayout
      title="Pending readings"
      footer={
        entries.length > 0 && (
          <ActionButton
            label="Send all now"
            isBusy={retry.isPending}
            onPress={() => retry.mutate(failedEntries)}
          />
        )
      }
    >
      <RecordList
        query={{
          data: [
            ...failedEntries,
            ...entries.filter(({ state }) => state !== "failed"),
          ],
          refetch: readingSender.flushQueue,
        }}
        keyExtractor={({ reading }) => reading.id}
        buildRow={buildRow}
        header={
          connectionError && entries.length > 0 ? (
            <Banner tone="amber" icon={WifiOff}>
              {connectionError}
            </Banner>
          ) : null
        }
        footer={<UnsendableReadings />}
        empty={{
          icon: CircleCheck,
          message: "All your readings are on the server.",
        }}
      />
      {selectedEntry && (
        <QueueEntrySheet
          entry={selectedEntry}
          onRetry={() => retry.mutate([selectedEntry])}
          onClose={() => setSelectedId(null)}
        />
      )}
    </ScreenLayout>
  );
};

export default PendingReadingsScreen;
