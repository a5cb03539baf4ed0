import CircleAlert from "lucide-react-native/icons/circle-alert";
import Inbox from "lucide-react-native/icons/inbox";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useOpenFullInterface } from "@shared/hooks/useOpenFullInterface";
import { isPermanentError } from "@shared/libs/serverError";
import { colors, space } from "@shared/theme/tokens";
import StatusMessage from "./StatusMessage";

/** Renders the loading, offline, error or `empty` state of a query without records. */
const QueryFallback = ({ query: { data, error, refetch }, empty }) => {
  const openFullInterface = useOpenFullInterface();
  if (data) {
    const action = empty.path
      ? {
          label: "Open full interface",
          onPress: () => openFullInterface(empty.path),
        }
      : null;
    return (
      <StatusMessage
        icon={empty.icon ?? Inbox}
        message={empty.message}
        action={action}
      />
    );
  }
  if (!error) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.amber}
        style={styles.spinner}
      />
    );
  }
  return (
    <StatusMessage
      icon={error.status ? CircleAlert : WifiOff}
      message={error.message}
      action={
        isPermanentError(error)
          ? null
          : { label: "Try again", onPress: refetch }
      }
    />
  );
};

export default QueryFallback;

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
