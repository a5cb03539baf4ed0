import dayjs from "dayjs";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import ActionButton from "@shared/components/ActionButton";
import ButtonRow from "@shared/components/ButtonRow";
import SelectField from "@shared/components/SelectField";
import BottomSheet from "@shared/components/BottomSheet";
import TextField from "@shared/components/TextField";
import { useServerTime, useRuntime } from "@shared/hooks/runtime";
import { daysUntil, showClock, showDay } from "@shared/rules/dates";
import { parseTakenTime } from "../utils/takenTime";

const DAY_OPTION_COUNT = 7;
const SHORTCUT_MINUTES = {
  Now: 0,
  "15 min ago": 15,
  "30 min ago": 30,
  "1 h ago": 60,
};

/** Selects an earlier `takenAt`. `onSelect(null)` means the time of saving. */
const TakenAtSheet = ({ takenAt, onSelect, onClose }) => {
  const { serverStore } = useRuntime();
  const now = useServerTime();
  const [daysAgo, setDaysAgo] = useState(
    Math.max(0, -daysUntil(takenAt ?? now, now)),
  );
  const [input, setInput] = useState({ text: showClock(takenAt ?? now) });

  const days = Array.from(
    { length: Math.max(DAY_OPTION_COUNT, daysAgo + 1) },
    (_, dayOffset) => [
      `${dayOffset}`,
      showDay(dayjs(now).subtract(dayOffset, "day"), now),
    ],
  );
  const selectMinutesAgo = (minutes) => {
    const time = dayjs(serverStore.getServerTime()).subtract(minutes, "minute");
    onSelect(minutes === 0 ? null : time.toISOString());
  };
  const submitInput = () => {
    const { value, error } = parseTakenTime(
      input.text,
      daysAgo,
      serverStore.getServerTime(),
    );
    if (error) setInput({ ...input, error });
    else onSelect(value);
  };

  return (
    <BottomSheet title="When was it taken?" onClose={onClose}>
      <ButtonRow>
        {Object.entries(SHORTCUT_MINUTES).map(([label, minutes]) => (
          <View key={label} style={styles.shortcut}>
            <ActionButton
              variant="secondary"
              label={label}
              onPress={() => selectMinutesAgo(minutes)}
            />
          </View>
        ))}
      </ButtonRow>
      <SelectField
        label="Day"
        options={days}
        value={`${daysAgo}`}
        onChange={(dayOffset) => setDaysAgo(Number(dayOffset))}
      />
      <TextField
        label="Time"
        inputMode="decimal"
        selectTextOnFocus
        value={input.text}
        error={input.error}
        onChangeText={(text) => setInput({ text })}
        onSubmitEditing={submitInput}
      />
      <ActionButton label="Set time" onPress={submitInput} />
    </BottomSheet>
  );
};

export default TakenAtSheet;

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, flexBasis: "40%" },
});
