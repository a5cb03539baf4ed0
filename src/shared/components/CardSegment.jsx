import { StyleSheet, View } from "react-native";
import { colors, radii } from "@shared/theme/tokens";

/** One row of a card, so that a virtualised list can mount rows individually. */
const CardSegment = ({ isFirst, isLast, children }) => (
  <View
    style={[
      styles.segment,
      isFirst ? styles.first : styles.divided,
      isLast && styles.last,
    ]}
  >
    {children}
  </View>
);

export default CardSegment;

const styles = StyleSheet.create({
  segment: { backgroundColor: colors.card },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
