import { useState } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Banner from "@shared/components/Banner";
import ScrollBody from "@shared/components/ScrollBody";
import { sizes, space } from "@shared/theme/tokens";
import DecoderHost from "../components/DecoderHost";
import LiveView from "../components/LiveView";
import LookupStatus from "../components/LookupStatus";
import PhotoMode from "../components/PhotoMode";
import ScanSources from "../components/ScanSources";
import { useCameraAccess } from "../hooks/useCameraAccess";
import { useIsLandscape } from "../hooks/useIsLandscape";
import { useLookup } from "../hooks/useLookup";
import { usePhotoScan } from "../hooks/usePhotoScan";

const ScanScreen = () => {
  const { cameraStatus, handleCameraError } = useCameraAccess();
  const lookup = useLookup();
  const photoScan = usePhotoScan(lookup.startLookup);
  const [mode, setMode] = useState("default");
  const isLandscape = useIsLandscape();
  const { top, right } = useSafeAreaInsets();
  const isCameraPaused =
    mode !== "default" || photoScan.isBusy || lookup.ambiguousMatches !== null;

  const changeMode = (nextMode) => {
    lookup.resetLookup();
    photoScan.cancelScan();
    setMode(nextMode);
  };
  const handleScan = (codes, latchedCodes) => {
    photoScan.cancelScan();
    lookup.startLookup(codes, latchedCodes);
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, isLandscape && styles.row]}
    >
      {cameraStatus === "ready" ? (
        <LiveView
          isPaused={isCameraPaused}
          onScan={handleScan}
          onError={handleCameraError}
        />
      ) : (
        <PhotoMode cameraStatus={cameraStatus} />
      )}
      <View
        style={
          isLandscape
            ? [styles.sidePanel, { marginTop: top, marginRight: right }]
            : styles.bottomPanel
        }
      >
        <ScrollBody>
          {photoScan.error && <Banner>{photoScan.error.message}</Banner>}
          <LookupStatus lookup={lookup} />
          <ScanSources
            mode={mode}
            onChangeMode={changeMode}
            photoScan={photoScan}
            onCode={(code) => lookup.startLookup([code])}
          />
        </ScrollBody>
      </View>
      <DecoderHost decoder={photoScan.decoder} />
    </KeyboardAvoidingView>
  );
};

export default ScanScreen;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  row: { flexDirection: "row" },
  sidePanel: { width: "45%", maxWidth: 400, paddingTop: space.gutter },
  bottomPanel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.readableWidth,
    maxHeight: "80%",
    alignSelf: "center",
    paddingTop: space.gutter,
  },
});
