import { useIsFocused } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import Keyboard from "lucide-react-native/icons/keyboard";
import ActionButton from "@shared/components/ActionButton";
import ButtonRow from "@shared/components/ButtonRow";
import ProgressBar from "@shared/components/ProgressBar";
import ThemedText from "@shared/components/ThemedText";
import CodeEntry from "./CodeEntry";
import RecentScans from "./RecentScans";

/** The controls under the camera. `mode` is "default", "photo" or "keyboard". */
const ScanSources = ({ mode, onChangeMode, photoScan, onCode }) => {
  const isFocused = useIsFocused();
  const resetMode = () => onChangeMode("default");
  const scanPhoto = (source) => {
    resetMode();
    photoScan.scanPhoto(source);
  };

  if (photoScan.isDecoding) {
    return (
      <>
        <ThemedText aria-live="polite">Reading the photo…</ThemedText>
        <ProgressBar label="Reading the photo" progress={photoScan.progress} />
        <ActionButton
          variant="secondary"
          label="Cancel"
          onPress={photoScan.cancelScan}
        />
      </>
    );
  }
  // Remounted on each return to the tab, so the input is empty and focused for the next code.
  if (mode === "keyboard")
    return isFocused && <CodeEntry onCode={onCode} onClose={resetMode} />;
  // Inline and not a modal, because iOS cannot present its picker while a modal is closing.
  if (mode === "photo") {
    return (
      <>
        <ActionButton
          label="Choose from library"
          icon={ImageIcon}
          onPress={() => scanPhoto("library")}
        />
        <ButtonRow>
          <ActionButton
            variant="secondary"
            label="Take a photo"
            icon={Camera}
            onPress={() => scanPhoto("camera")}
          />
          <ActionButton
            variant="secondary"
            label="Cancel"
            onPress={resetMode}
          />
        </ButtonRow>
      </>
    );
  }
  return (
    <>
      <ButtonRow>
        <ActionButton
          label="Scan from photo"
          icon={ImageIcon}
          onPress={() => onChangeMode("photo")}
        />
        <ActionButton
          variant="secondary"
          label="Type a code"
          icon={Keyboard}
          onPress={() => onChangeMode("keyboard")}
        />
      </ButtonRow>
      <RecentScans />
    </>
  );
};

export default ScanSources;
