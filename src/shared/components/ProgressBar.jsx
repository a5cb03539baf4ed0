import { StyleSheet, View } from "react-native";
import { colors, radii } from "@shared/theme/tokens";

const ProgressBar = ({ label, progress }) => {
  const percent = Math.round(100 * progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

export default ProgressBar;

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.line },
  fill: {
    height: 4,
    minWidth: "8%",
    borderRadius: radii.pill,
    backgroundColor: colors.amber,
  },
});
