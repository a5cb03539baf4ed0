import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, space } from "@shared/theme/tokens";
import ScrollBody from "./ScrollBody";
import ThemedText from "./ThemedText";

/** A modal sheet that is visible while it is mounted. */
const BottomSheet = ({ title, message, onClose, children }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          style={styles.backdrop}
        />
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <ScrollBody>
            <ThemedText role="heading" variant="heading">
              {title}
            </ThemedText>
            {message ? <ThemedText tone="muted">{message}</ThemedText> : null}
            {children}
          </ScrollBody>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

export default BottomSheet;

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1, minHeight: 72 },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.readableWidth,
    alignSelf: "center",
    paddingTop: space.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
  },
});
