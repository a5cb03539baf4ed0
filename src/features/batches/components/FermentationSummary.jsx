import { StyleSheet, View } from "react-native";
import Card from "@shared/components/Card";
import Pill from "@shared/components/Pill";
import ThemedText from "@shared/components/ThemedText";
import { useUnits } from "@shared/hooks/runtime";
import { showMoment } from "@shared/rules/dates";
import { summariseFermentation } from "@shared/rules/fermentation";
import { showFixed } from "@shared/rules/numbers";
import { scalesFor, showWithUnit } from "@shared/rules/units";
import { space } from "@shared/theme/tokens";

const Metric = ({ label, value }) => (
  <View accessible style={styles.metric}>
    <ThemedText variant="title">{value}</ThemedText>
    <ThemedText variant="detail" tone="muted">
      {label}
    </ThemedText>
  </View>
);

const FermentationSummary = ({ curve }) => {
  const scale = scalesFor(useUnits()).gravitySG;
  const { first, latest, abv, attenuation, stableSince } =
    summariseFermentation(curve);
  return (
    <Card style={styles.card}>
      <View style={styles.metrics}>
        <Metric label="Gravity" value={showWithUnit(scale, latest.gravitySG)} />
        {abv !== null && (
          <Metric label="ABV" value={`${showFixed(abv, 1)} %`} />
        )}
        {attenuation !== null && (
          <Metric
            label="Attenuation"
            value={`${showFixed(attenuation, 0)} %`}
          />
        )}
      </View>
      {abv !== null && (
        <ThemedText variant="small" tone="muted" style={styles.caption}>
          {`From the first reading: ${showWithUnit(scale, first.gravitySG)}, ${showMoment(first.takenAt)}`}
        </ThemedText>
      )}
      {stableSince ? <Pill tone="green" label="Stable for 48 hours" /> : null}
    </Card>
  );
};

export default FermentationSummary;

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: space.sm, paddingVertical: 14 },
  metrics: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    gap: space.md,
  },
  metric: { alignItems: "center" },
  caption: { textAlign: "center" },
});
