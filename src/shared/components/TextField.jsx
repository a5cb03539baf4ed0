import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { INPUT_COLOR_PROPS, getInputTextStyle } from "@shared/theme/inputText";
import { colors, sizes, space } from "@shared/theme/tokens";
import FieldContainer from "./FieldContainer";
import ThemedText from "./ThemedText";

/** Turns off autocorrection, for codes, usernames and addresses. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: "none",
  autoCorrect: false,
  spellCheck: false,
};

/** With an `icon`, `label` is only the accessible name. `trailing` renders after the input. */
const TextField = ({ label, icon: Icon, error, trailing, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldContainer isFocused={isFocused} error={error}>
      {!Icon && (
        <ThemedText variant="detail" tone="muted" style={styles.label}>
          {label}
        </ThemedText>
      )}
      <View style={styles.line}>
        {Icon && <Icon size={sizes.icon} color={colors.muted} />}
        <TextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...INPUT_COLOR_PROPS}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldContainer>
  );
};

export default TextField;

const styles = StyleSheet.create({
  label: { marginTop: 10, marginBottom: -space.sm },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  input: {
    ...getInputTextStyle("body"),
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingVertical: space.md,
  },
});
