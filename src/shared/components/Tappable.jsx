import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import { sizes } from "@shared/theme/tokens";

// Uses state for the pressed style, because NativeWind drops a `style` function on native.
const Tappable = ({ style, disabled, ...pressableProps }) => {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[styles.target, style, (isPressed || disabled) && styles.dimmed]}
      {...pressableProps}
    />
  );
};

export default Tappable;

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  dimmed: { opacity: 0.55 },
});
