import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "@shared/theme/tokens";

const Card = ({ style, ...viewProps }) => (
  <View style={[styles.card, style]} {...viewProps} />
);

export default Card;

const styles = StyleSheet.create({
  card: {
    padding: space.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
