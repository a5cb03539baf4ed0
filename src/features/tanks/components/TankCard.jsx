import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { QUEUE_BADGES } from "@features/readings/utils/queueBadges";
import Pill from "@shared/components/Pill";
import Tappable from "@shared/components/Tappable";
import ThemedText from "@shared/components/ThemedText";
import { useUnits } from "@shared/hooks/runtime";
import { showAge } from "@shared/rules/dates";
import { showQuantity } from "@shared/rules/numbers";
import { showReading } from "@shared/rules/readings";
import { tankBadge } from "@shared/rules/states";
import { dotted } from "@shared/rules/text";
import { colors, radii, space } from "@shared/theme/tokens";

const TankCard = ({ tank, now, onOpen }) => {
  const units = useUnits();
  const { name, currentBatch, lastReading, capacityL } = tank;
  const { gravitySG, temperatureC } = tank.lastValues;
  const gravity = showReading({ gravitySG }, units);
  const placeholder = currentBatch
    ? "No reading yet"
    : showQuantity(capacityL, "L");

  return (
    <Tappable onPress={() => onOpen(tank)} style={styles.card}>
      <View style={styles.top}>
        <ThemedText variant="name" style={styles.name}>
          {name}
        </ThemedText>
        <Pill
          {...(tank.hasPendingReading
            ? QUEUE_BADGES.queued
            : tankBadge(tank, now))}
        />
      </View>
      <ThemedText variant="detail" tone="muted" numberOfLines={2}>
        {currentBatch?.recipeName ?? "No batch"}
      </ThemedText>
      <ThemedText variant="title" tone={gravity ? "text" : "muted"}>
        {gravity || "–"}
      </ThemedText>
      <ThemedText variant="detail" tone="muted">
        {lastReading
          ? dotted(
              showReading({ temperatureC }, units),
              showAge(lastReading.takenAt, now),
            )
          : placeholder}
      </ThemedText>
    </Tappable>
  );
};

export default memo(TankCard);

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 6,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
  },
  name: { maxWidth: "100%" },
});
