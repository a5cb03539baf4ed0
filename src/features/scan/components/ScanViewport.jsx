import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import TitleBar from "@shared/components/TitleBar";
import { colors } from "@shared/theme/tokens";

/** The upper part of the Scan tab. `background` extends behind the title and status bar. */
const ScanViewport = ({ background, controls, children }) => {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.viewport}>
      <View style={StyleSheet.absoluteFill}>{background}</View>
      <View
        style={[
          background && styles.scrim,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        <TitleBar isLarge title="Scan" trailing={controls} />
      </View>
      {children}
    </View>
  );
};

export default ScanViewport;

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  scrim: { backgroundColor: colors.scrim },
});
