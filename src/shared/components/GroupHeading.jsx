import { StyleSheet } from "react-native";
import { space } from "@shared/theme/tokens";
import ThemedText from "./ThemedText";

const GroupHeading = ({ children }) => (
  <ThemedText
    role="heading"
    variant="section"
    tone="muted"
    style={styles.heading}
  >
    {children}
  </ThemedText>
);

export default GroupHeading;

const styles = StyleSheet.create({
  heading: { marginTop: space.xs, marginBottom: 10 },
});
