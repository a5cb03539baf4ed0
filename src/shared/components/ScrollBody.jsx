import { ScrollView, StyleSheet } from "react-native";
import { space } from "@shared/theme/tokens";

const ScrollBody = (scrollViewProps) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    {...scrollViewProps}
  />
);

export default ScrollBody;

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.gutter, paddingTop: 0 },
});
