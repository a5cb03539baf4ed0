import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import { colors } from "@shared/theme/tokens";

/** A visible web view. `ref` exposes `goBack()` and `reload()`. */
const PageView = ({
  ref,
  url,
  shouldLoadUrl,
  onNavigate,
  onDownload,
  onProgress,
  onNetworkError,
  onHttpError,
  onCrash,
}) => (
  <WebView
    ref={ref}
    source={{ uri: url }}
    style={styles.page}
    incognito
    // A URL outside the list would open in the system browser and bypass `shouldLoadUrl`.
    originWhitelist={["*"]}
    setSupportMultipleWindows={false}
    allowsLinkPreview={false}
    fraudulentWebsiteWarningEnabled={false}
    onShouldStartLoadWithRequest={(request) => shouldLoadUrl(request.url)}
    onNavigationStateChange={(state) =>
      onNavigate({ url: state.url, canGoBack: state.canGoBack })
    }
    onFileDownload={({ nativeEvent }) => onDownload(nativeEvent.downloadUrl)}
    onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
    onHttpError={({ nativeEvent }) => onHttpError(nativeEvent.statusCode)}
    onError={() => onNetworkError()}
    onContentProcessDidTerminate={() => onCrash()}
    onRenderProcessGone={() => onCrash()}
  />
);

export default PageView;

const styles = StyleSheet.create({
  page: { backgroundColor: colors.background },
});
