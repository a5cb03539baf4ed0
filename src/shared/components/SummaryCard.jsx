import { StyleSheet, View } from "react-native";
import { space } from "@shared/theme/tokens";
import Card from "./Card";
import Pill from "./Pill";
import ThemedText from "./ThemedText";

/** The header card of a detail screen: the record's `name` and its main `value`. */
const SummaryCard = ({ overline, name, value, unit, badge }) => (
  <Card style={styles.card}>
    <ThemedText variant="detail" tone="muted">
      {overline}
    </ThemedText>
    <ThemedText variant="title" selectable>
      {name}
    </ThemedText>
    <View style={styles.valueRow}>
      <ThemedText variant="measure" style={styles.value}>
        {value}
        <ThemedText tone="muted">{` ${unit}`}</ThemedText>
      </ThemedText>
      {badge ? <Pill {...badge} /> : null}
    </View>
  </Card>
);

export default SummaryCard;

const styles = StyleSheet.create({
  card: { padding: 20 },
  valueRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
    marginTop: space.gutter,
  },
  value: { maxWidth: "100%" },
});
