import { StyleSheet, View } from "react-native";
import { radii, space, tints } from "@shared/theme/tokens";
import ThemedText from "./ThemedText";

const Pill = ({ label, tone = "muted" }) => (
  <View style={[styles.pill, { backgroundColor: tints[tone] }]}>
    <ThemedText variant="tag" tone={tone} numberOfLines={1}>
      {label}
    </ThemedText>
  </View>
);

export default Pill;

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
});
