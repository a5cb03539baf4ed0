import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import ImageIcon from "lucide-react-native/icons/image";
import { ScrollView, StyleSheet } from "react-native";
import StatusMessage from "@shared/components/StatusMessage";
import { useDevice } from "@shared/hooks/runtime";
import ScanViewport from "./ScanViewport";

const STATUS_MESSAGES = {
  checking: { icon: Camera, message: "Starting the camera…" },
  denied: {
    icon: CameraOff,
    message:
      "Zwickel may not use the camera. Allow it in Settings, or scan from a photo.",
  },
  unavailable: {
    icon: ImageIcon,
    message:
      "Live scanning is not available on this device. Scan from a photo, or type the code.",
  },
};

const PhotoMode = ({ cameraStatus }) => {
  const { openSettings } = useDevice();
  return (
    <ScanViewport>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusMessage
          {...STATUS_MESSAGES[cameraStatus]}
          action={
            cameraStatus === "denied" && {
              label: "Open settings",
              onPress: openSettings,
            }
          }
        />
      </ScrollView>
    </ScanViewport>
  );
};

export default PhotoMode;

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
});
