import { StyleSheet, View } from "react-native";
import { colors, space } from "@shared/theme/tokens";
import ActionButton from "./ActionButton";
import ThemedText from "./ThemedText";

/** Replaces missing content with an `icon`, a `message` and an optional `action` button. */
const StatusMessage = ({ icon: Icon, message, action }) => (
  <View style={styles.container}>
    <Icon size={36} strokeWidth={1.5} color={colors.muted} />
    <ThemedText tone="muted" aria-live="polite" style={styles.message}>
      {message}
    </ThemedText>
    {action && (
      <View style={styles.action}>
        <ActionButton variant="secondary" {...action} />
      </View>
    )}
  </View>
);

export default StatusMessage;

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: space.gutter,
    paddingVertical: space.xl,
    paddingHorizontal: space.gutter,
  },
  message: { maxWidth: 360, textAlign: "center" },
  action: { width: 260, maxWidth: "100%" },
});
