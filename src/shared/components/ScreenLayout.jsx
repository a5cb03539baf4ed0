import { useNavigation } from "@react-navigation/native";
import { createContext, useContext } from "react";
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsKeyboardVisible } from "@shared/hooks/useIsKeyboardVisible";
import { colors, sizes, space } from "@shared/theme/tokens";
import TitleBar from "./TitleBar";

// In a lower window, such as a phone in landscape, the title would leave no room for the input.
const MIN_HEIGHT_FOR_TITLE_AND_KEYBOARD = 480;

/** A screen's parent: "stack", "tab" (above the tab bar) or "pane" (beside a list). */
export const ScreenContainerContext = createContext("stack");

/** Lays out the title bar, body and `footer` inside the safe area and above the keyboard. */
const ScreenLayout = ({
  isRoot = false,
  isFullWidth = false,
  footer,
  children,
  ...titleBarProps
}) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const container = useContext(ScreenContainerContext);
  const { height } = useWindowDimensions();
  const isTitleHidden =
    useIsKeyboardVisible() && height < MIN_HEIGHT_FOR_TITLE_AND_KEYBOARD;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: container === "stack" ? insets.bottom : 0,
    paddingLeft: container === "pane" ? 0 : insets.left,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          styles.column,
          !isFullWidth && styles.readable,
          safeAreaPadding,
        ]}
      >
        {!isTitleHidden && (
          <TitleBar
            isLarge={isRoot}
            onBack={
              isRoot || container === "pane" ? null : () => navigation.goBack()
            }
            {...titleBarProps}
          />
        )}
        <View style={styles.body}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
};

export default ScreenLayout;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: "100%", alignSelf: "center" },
  readable: { maxWidth: sizes.readableWidth },
  body: { flex: 1 },
  footer: { gap: space.md, padding: space.gutter, paddingTop: space.md },
});
