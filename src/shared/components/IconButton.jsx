import { StyleSheet } from "react-native";
import { colors, radii } from "@shared/theme/tokens";
import Tappable from "./Tappable";

const IconButton = ({
  label,
  icon: Icon,
  tone = "text",
  style,
  ...tappableProps
}) => (
  <Tappable
    aria-label={label}
    style={[styles.button, style]}
    {...tappableProps}
  >
    <Icon size={24} color={colors[tone]} />
  </Tappable>
);

export default IconButton;

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
