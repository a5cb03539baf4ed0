import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, radii, sizes, tints } from "@shared/theme/tokens";
import Pill from "./Pill";
import RowContainer from "./RowContainer";
import ThemedText from "./ThemedText";

// Above this font scale the title needs the whole width, so the value wraps below it.
const MAX_INLINE_FONT_SCALE = 1.4;

const RecordRow = ({
  icon: Icon,
  tone = "muted",
  title,
  detail,
  value,
  badge,
  onPress,
  isSelected,
}) => {
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const hasTrailing = Boolean(value || badge);
  return (
    <RowContainer
      onPress={onPress}
      isSelected={isSelected}
      hasChevron={Boolean(onPress) && !hasTrailing}
      leading={
        Icon && (
          <View style={[styles.tile, { backgroundColor: tints[tone] }]}>
            <Icon
              size={sizes.icon}
              color={colors[tone === "muted" ? "text" : tone]}
            />
          </View>
        )
      }
    >
      <View style={isStacked ? styles.stacked : styles.text}>
        <ThemedText variant="name">{title}</ThemedText>
        {detail ? (
          <ThemedText variant="detail" tone="muted">
            {detail}
          </ThemedText>
        ) : null}
      </View>
      {hasTrailing && (
        <View style={isStacked ? styles.stacked : styles.trailing}>
          {value ? <ThemedText variant="action">{value}</ThemedText> : null}
          {badge ? <Pill {...badge} /> : null}
        </View>
      )}
    </RowContainer>
  );
};

export default RecordRow;

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: "56%" },
  stacked: { width: "100%", alignItems: "flex-start" },
  trailing: { alignItems: "flex-end", gap: 2, maxWidth: "100%" },
});
