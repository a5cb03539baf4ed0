import CircleAlert from "lucide-react-native/icons/circle-alert";
import { StyleSheet, View } from "react-native";
import { colors, radii, space, tints } from "@shared/theme/tokens";
import ThemedText from "./ThemedText";

const Banner = ({ tone = "red", icon: Icon = CircleAlert, children }) => (
  <View
    role={tone === "red" ? "alert" : "status"}
    aria-live="polite"
    style={[styles.banner, { backgroundColor: tints[tone] }]}
  >
    <Icon size={18} color={colors[tone]} />
    <ThemedText variant="detail" tone={tone} style={styles.text}>
      {children}
    </ThemedText>
  </View>
);

export default Banner;

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});
