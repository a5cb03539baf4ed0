import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import ActionButton from "@shared/components/ActionButton";
import Banner from "@shared/components/Banner";
import ButtonRow from "@shared/components/ButtonRow";
import BottomSheet from "@shared/components/BottomSheet";
import { useRuntime, useUnits } from "@shared/hooks/runtime";
import { showReading } from "@shared/rules/readings";

/** Offers to retry, correct or discard one queue `entry`. */
const QueueEntrySheet = ({ entry, onRetry, onClose }) => {
  const navigation = useNavigation();
  const { readingQueue } = useRuntime();
  const values = showReading(entry.reading, useUnits());
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useMutation({
    mutationFn: () => readingQueue.discardEntry(entry),
  });
  const correctReading = () => {
    onClose();
    navigation.navigate("CorrectReading", {
      reading: entry.reading,
      tankLabel: entry.tankLabel,
    });
  };
  const retryReading = () => {
    onClose();
    onRetry();
  };

  return isConfirming ? (
    <BottomSheet
      title="Discard this reading?"
      message={`${values} will be gone for good.`}
      onClose={onClose}
    >
      {discard.isError && (
        <Banner>This device could not remove it. Try again.</Banner>
      )}
      <ButtonRow>
        <ActionButton
          variant="danger"
          label="Discard for good"
          onPress={discard.mutate}
        />
        <ActionButton label="Keep it" onPress={onClose} />
      </ButtonRow>
    </BottomSheet>
  ) : (
    <BottomSheet title={values} message={entry.tankLabel} onClose={onClose}>
      {entry.lastError ? <Banner>{entry.lastError}</Banner> : null}
      <ButtonRow>
        <ActionButton
          variant="danger"
          label="Discard"
          onPress={() => setIsConfirming(true)}
        />
        <ActionButton
          variant="secondary"
          label="Correct"
          onPress={correctReading}
        />
      </ButtonRow>
      <ActionButton label="Retry" onPress={retryReading} />
    </BottomSheet>
  );
};

export default QueueEntrySheet;
