import { useIsFocused } from "@react-navigation/native";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import IconButton from "@shared/components/IconButton";
import Tappable from "@shared/components/Tappable";
import ThemedText from "@shared/components/ThemedText";
import { useDevice } from "@shared/hooks/runtime";
import { colors, radii, space } from "@shared/theme/tokens";
import { useIsForeground } from "../hooks/useIsForeground";
import { createCodeLatch } from "../utils/codeLatch";
import ScanViewport from "./ScanViewport";

const MAX_ZOOM = 3;

/** The camera preview and its controls. The camera runs only while focused and not `isPaused`. */
const LiveView = ({ isPaused, onScan, onError }) => {
  const { Viewfinder } = useDevice().camera;
  const [latch] = useState(createCodeLatch);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(1);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isActive = isFocused && isForeground && !isPaused;

  useEffect(() => latch.setListener(onScan), [latch, onScan]);
  useEffect(() => {
    if (isActive) return latch.pauseScanning;
  }, [isActive, latch]);

  const handleStarted = (camera) => {
    setHasTorch(camera.hasTorch);
    latch.resumeScanning();
  };

  return (
    <ScanViewport
      background={
        <Viewfinder
          isActive={isActive}
          isTorchOn={isTorchOn}
          zoom={zoom}
          onStarted={handleStarted}
          onCodes={latch.handleFrame}
          onError={onError}
        />
      }
      controls={
        <>
          <Tappable
            aria-label={`Zoom ${zoom}×`}
            onPress={() => setZoom((zoom % MAX_ZOOM) + 1)}
            style={styles.control}
          >
            <ThemedText variant="action">{`${zoom}×`}</ThemedText>
          </Tappable>
          {hasTorch && (
            <IconButton
              label={isTorchOn ? "Turn torch off" : "Turn torch on"}
              icon={isTorchOn ? FlashlightOff : Flashlight}
              onPress={() => setIsTorchOn(!isTorchOn)}
              style={styles.control}
            />
          )}
        </>
      }
    >
      <View style={styles.overlay}>
        {!isPaused && <View style={styles.frame} />}
        <ThemedText variant="detail" style={styles.hint}>
          {isPaused ? "Camera paused" : "Point at a bottle, case or keg code"}
        </ThemedText>
      </View>
    </ScanViewport>
  );
};

export default LiveView;

const styles = StyleSheet.create({
  control: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
  overlay: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.gutter,
    padding: space.gutter,
    pointerEvents: "none",
  },
  frame: {
    flexShrink: 1,
    width: "78%",
    maxWidth: 420,
    height: 220,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: 24,
  },
  hint: {
    flexShrink: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    overflow: "hidden",
    backgroundColor: colors.scrim,
    textAlign: "center",
  },
});
