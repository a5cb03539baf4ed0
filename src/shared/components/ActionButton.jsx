import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radii, sizes, space } from "@shared/theme/tokens";
import Tappable from "./Tappable";
import ThemedText from "./ThemedText";

const TONES = { primary: "onPrimary", secondary: "text", danger: "red" };

const ActionButton = ({
  label,
  icon: Icon,
  variant = "primary",
  isBusy = false,
  disabled,
  onPress,
}) => {
  const tone = TONES[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, variant === "primary" && styles.primary]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!isBusy && Icon && <Icon size={sizes.icon} color={colors[tone]} />}
      <ThemedText variant="action" tone={tone} style={styles.label}>
        {label}
      </ThemedText>
    </Tappable>
  );
};

export default ActionButton;

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    minWidth: 136,
    minHeight: sizes.button,
    padding: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.line,
  },
  primary: { backgroundColor: colors.primary },
  label: { flexShrink: 1, textAlign: "center" },
});
