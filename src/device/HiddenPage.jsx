import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";

/** Runs `html` in an invisible web view. `ref` exposes `postMessage(string)`. */
const HiddenPage = ({ ref, html, onMessage, onCrash }) => (
  <View aria-hidden style={styles.container}>
    <WebView
      ref={ref}
      source={{ html }}
      originWhitelist={["*"]}
      fraudulentWebsiteWarningEnabled={false}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={() => onCrash()}
      onRenderProcessGone={() => onCrash()}
    />
  </View>
);

export default memo(HiddenPage);

// One point in size, because iOS suspends a web view that has no area.
const styles = StyleSheet.create({
  container: {
    position: "absolute",
    width: 1,
    height: 1,
    opacity: 0,
    pointerEvents: "none",
  },
});
