import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { colors } from "@shared/theme/tokens";
import ActionButton from "./ActionButton";
import CardSegment from "./CardSegment";
import PropertyRow from "./PropertyRow";
import BottomSheet from "./BottomSheet";

/** Selects one of the `[value, label]` pairs in `options` with the native picker. */
const SelectField = ({ label, options, value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(([option]) => option === value)?.[1];
  const renderPicker = (style) => (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={styles.wheelItem}
      style={style}
    >
      {options.map(([option, text]) => (
        <Picker.Item key={option} value={option} label={text} />
      ))}
    </Picker>
  );

  // The iOS picker is an inline wheel, so it needs a sheet. Android's opens a dialog.
  if (Platform.OS === "ios") {
    return (
      <CardSegment isFirst isLast>
        <PropertyRow
          label={label}
          value={selectedLabel}
          onPress={() => setIsOpen(true)}
        />
        {isOpen && (
          <BottomSheet title={label} onClose={() => setIsOpen(false)}>
            {renderPicker()}
            <ActionButton label="Done" onPress={() => setIsOpen(false)} />
          </BottomSheet>
        )}
      </CardSegment>
    );
  }
  return (
    <CardSegment isFirst isLast>
      <View aria-hidden>
        <PropertyRow label={label} value={selectedLabel} hasChevron />
      </View>
      {renderPicker([StyleSheet.absoluteFill, styles.overlay])}
    </CardSegment>
  );
};

export default SelectField;

const styles = StyleSheet.create({
  wheelItem: { color: colors.text },
  overlay: { width: "100%", height: "100%", opacity: 0 },
});
