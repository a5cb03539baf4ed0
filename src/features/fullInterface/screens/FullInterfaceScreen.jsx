import { usePreventRemove } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Download from "lucide-react-native/icons/download";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Banner from "@shared/components/Banner";
import IconButton from "@shared/components/IconButton";
import ProgressBar from "@shared/components/ProgressBar";
import ScreenLayout from "@shared/components/ScreenLayout";
import StatusMessage from "@shared/components/StatusMessage";
import { useConnectionError, useRuntime } from "@shared/hooks/runtime";
import { colors } from "@shared/theme/tokens";
import { useWebSession } from "../hooks/useWebSession";

const renderDownloadStatus = ({ isPending, error }) => {
  if (isPending)
    return (
      <Banner tone="blue" icon={Download}>
        Downloading…
      </Banner>
    );
  return error && <Banner>{error.message}</Banner>;
};

const FullInterfaceScreen = ({ route, navigation }) => {
  const { device, apiClient } = useRuntime();
  const { PageView } = device.webView;
  const queryClient = useQueryClient();
  const viewRef = useRef(null);
  const {
    viewProps,
    progress,
    canGoBack,
    errorMessage,
    download,
    openSession,
  } = useWebSession(route.params.path);
  // While the address is unverified, the overlay blocks taps that would send the cookie to it.
  const connectionError = useConnectionError();
  const overlayMessage = errorMessage ?? connectionError;

  // Any record can change in the web interface, so refetch on unmount.
  useEffect(
    () => () => {
      queryClient.invalidateQueries();
    },
    [queryClient],
  );

  // The Back button and Android's hardware button go through the page history first.
  usePreventRemove(canGoBack && !overlayMessage, ({ data: { action } }) => {
    if (action.type === "GO_BACK") viewRef.current.goBack();
    else navigation.dispatch(action);
  });

  const reloadPage = () => {
    if (viewProps && !overlayMessage) viewRef.current.reload();
    else openSession();
  };

  return (
    <ScreenLayout
      isFullWidth
      title="Full interface"
      trailing={
        <>
          <IconButton label="Reload" icon={RotateCw} onPress={reloadPage} />
          <IconButton label="Close" icon={X} onPress={() => navigation.pop()} />
        </>
      }
      footer={renderDownloadStatus(download)}
    >
      {viewProps && !errorMessage ? (
        <PageView key={viewProps.url} ref={viewRef} {...viewProps} />
      ) : null}
      {progress < 1 && !overlayMessage && (
        <View style={styles.progress}>
          <ProgressBar label="Loading the page" progress={progress} />
        </View>
      )}
      {overlayMessage ? (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <StatusMessage
            icon={CircleAlert}
            message={overlayMessage}
            action={{
              label: "Try again",
              onPress: errorMessage ? openSession : apiClient.checkConnection,
            }}
          />
        </View>
      ) : null}
    </ScreenLayout>
  );
};

export default FullInterfaceScreen;

const styles = StyleSheet.create({
  progress: { position: "absolute", top: 0, left: 0, right: 0 },
  overlay: { backgroundColor: colors.background },
});
