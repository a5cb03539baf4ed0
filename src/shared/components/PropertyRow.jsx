import { StyleSheet } from "react-native";
import RowContainer from "./RowContainer";
import ThemedText from "./ThemedText";

const PropertyRow = ({ label, value, ...rowProps }) => (
  <RowContainer {...rowProps}>
    <ThemedText variant="detail" tone="muted">
      {label}
    </ThemedText>
    <ThemedText
      variant="name"
      tone={value ? "text" : "muted"}
      style={styles.value}
    >
      {value || "None"}
    </ThemedText>
  </RowContainer>
);

export default PropertyRow;

const styles = StyleSheet.create({
  value: { flexShrink: 1, maxWidth: "100%" },
});
