import { useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { flipSign } from "@shared/rules/numbers";
import { INPUT_COLOR_PROPS, getInputTextStyle } from "@shared/theme/inputText";
import { colors, radii, sizes, space } from "@shared/theme/tokens";
import FieldContainer from "./FieldContainer";
import Pill from "./Pill";
import Tappable from "./Tappable";
import ThemedText from "./ThemedText";

// Larger digits would not fit beside the ± key.
const MAX_FONT_SCALE = 1.3;

/** A large numeric input with its `unit`. `isSigned` adds the ± key that number pads lack. */
const NumberField = ({
  ref,
  label,
  secondaryLabel,
  unit,
  badge,
  isSigned,
  error,
  hint,
  value,
  onChangeText,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);
  const toggleSign = () => {
    onChangeText(flipSign(value));
    inputRef.current.focus();
  };

  return (
    <FieldContainer isFocused={isFocused} error={error} hint={hint}>
      <View style={styles.labels}>
        <ThemedText variant="detail" tone="muted">
          {label}
        </ThemedText>
        <ThemedText variant="detail" tone="muted">
          {secondaryLabel}
        </ThemedText>
      </View>
      <View style={styles.line}>
        <View style={styles.number}>
          {/* An invisible copy of the value positions the unit directly after it. */}
          <View aria-hidden style={styles.unitRow}>
            <ThemedText
              variant="measure"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              numberOfLines={1}
              style={styles.invisible}
            >
              {value}
            </ThemedText>
            {value ? <ThemedText tone="muted">{unit}</ThemedText> : null}
          </View>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={unit}
            inputMode="decimal"
            autoComplete="off"
            placeholder="–"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={value}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[StyleSheet.absoluteFill, styles.input]}
            {...INPUT_COLOR_PROPS}
            {...inputProps}
          />
        </View>
        {badge ? <Pill {...badge} /> : null}
        {isSigned && (
          <Tappable
            aria-label="Plus or minus"
            onPress={toggleSign}
            style={styles.signKey}
          >
            <ThemedText variant="heading">±</ThemedText>
          </Tappable>
        )}
      </View>
    </FieldContainer>
  );
};

export default NumberField;

const styles = StyleSheet.create({
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
    marginTop: 10,
  },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    marginBottom: space.sm,
  },
  number: {
    flexGrow: 1,
    flexBasis: 130,
    justifyContent: "center",
    minHeight: sizes.button,
    overflow: "hidden",
  },
  unitRow: { flexDirection: "row", alignItems: "baseline", gap: 6 },
  invisible: { opacity: 0 },
  input: {
    ...getInputTextStyle("measure", "bold"),
    width: "100%",
    paddingVertical: 0,
  },
  signKey: {
    width: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: colors.line,
  },
});
