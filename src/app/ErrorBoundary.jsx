import { hideAsync } from "expo-splash-screen";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { Component } from "react";
import { StyleSheet, View } from "react-native";
import StatusMessage from "@shared/components/StatusMessage";
import { colors } from "@shared/theme/tokens";

/** Catches render errors and offers to remount the app. It sends no report. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError = () => ({ hasError: true });

  componentDidCatch() {
    hideAsync();
  }

  restartApp = async () => {
    await Promise.allSettled([this.props.onRestart()]);
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.screen}>
        <StatusMessage
          icon={CircleAlert}
          message="Something went wrong. The readings you saved are still on this device."
          action={{ label: "Start again", onPress: this.restartApp }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: "center",
    backgroundColor: colors.background,
  },
});
