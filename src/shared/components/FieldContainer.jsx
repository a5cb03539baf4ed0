import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "@shared/theme/tokens";
import ThemedText from "./ThemedText";

/** Wraps an input in a card and shows its `error`, or else its `hint`. */
const FieldContainer = ({ isFocused, error, hint, children }) => (
  <View
    style={[
      styles.container,
      isFocused && styles.focused,
      Boolean(error) && styles.invalid,
    ]}
  >
    {children}
    {error || hint ? (
      <ThemedText
        role={error ? "alert" : "status"}
        aria-live="polite"
        variant="detail"
        tone={error ? "red" : "amber"}
        style={styles.message}
      >
        {error || hint}
      </ThemedText>
    ) : null}
  </View>
);

export default FieldContainer;

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: space.gutter - 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.red },
  message: { marginBottom: space.md },
});
