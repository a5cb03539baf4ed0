import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors } from "@shared/theme/tokens";
import { ScreenContainerContext } from "./ScreenLayout";

const LIST_WIDTH_FRACTION = 0.45;
const MAX_LIST_WIDTH = 460;

/** Renders `children` at full width, or narrowed with `renderPane(paneWidth)` beside them. */
const SplitLayout = ({ renderPane, children }) => {
  const { width } = useWindowDimensions();
  const listWidth = Math.min(width * LIST_WIDTH_FRACTION, MAX_LIST_WIDTH);
  return (
    <View style={styles.row}>
      <View
        style={
          renderPane ? [styles.divided, { width: listWidth }] : styles.fill
        }
      >
        {children}
      </View>
      {renderPane ? (
        <ScreenContainerContext value="pane">
          {renderPane(width - listWidth)}
        </ScreenContainerContext>
      ) : null}
    </View>
  );
};

export default SplitLayout;

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row" },
  fill: { flex: 1 },
  divided: { borderRightWidth: 1, borderRightColor: colors.line },
});
