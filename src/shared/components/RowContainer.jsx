import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, space } from "@shared/theme/tokens";
import Tappable from "./Tappable";

/** A row whose children wrap onto separate lines at large font scales. */
const RowContainer = ({
  leading,
  onPress,
  hasChevron = Boolean(onPress),
  isSelected,
  children,
}) => {
  const Container = onPress ? Tappable : View;
  return (
    <Container
      {...(onPress && { onPress })}
      style={[styles.row, isSelected && styles.selected]}
    >
      {leading}
      <View style={styles.content}>{children}</View>
      {hasChevron && <ChevronRight size={18} color={colors.muted} />}
    </Container>
  );
};

export default RowContainer;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: sizes.button,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
  },
  selected: {
    borderRadius: radii.card,
    outlineColor: colors.muted,
    outlineOffset: -2,
    outlineStyle: "solid",
    outlineWidth: 2,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
    rowGap: space.xs,
  },
});
