import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import TitleBar from "@shared/components/TitleBar";

/** The upper part of the Scan tab. `background` extends behind the title and status bar. */
const ScanViewport = ({ background, controls, children }) => {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.viewport,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={StyleSheet.absoluteFill}>{background}</View>
      <TitleBar isLarge title="Scan" trailing={controls} />
      {children}
    </View>
  );
};

export default ScanViewport;

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: "hidden" } });
