import "@shared/theme/tailwind.css";
import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular";
import { NotoSans_500Medium } from "@expo-google-fonts/noto-sans/500Medium";
import { NotoSans_600SemiBold } from "@expo-google-fonts/noto-sans/600SemiBold";
import { NotoSans_700Bold } from "@expo-google-fonts/noto-sans/700Bold";
import { useFonts } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { removePersistedQueries } from "@shared/libs/queryCache";
import ErrorBoundary from "./ErrorBoundary";
import Routes from "./navigation/Routes";
import RuntimeProvider from "./RuntimeProvider";

const FONT_FILES = {
  NotoSans_400Regular,
  NotoSans_500Medium,
  NotoSans_600SemiBold,
  NotoSans_700Bold,
};

preventAutoHideAsync();

/** `device` holds the adapters for every native module. See docs/architecture.md. */
const App = ({ device }) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      {/* A cached response can be the cause of a render error, so a restart drops the cache. */}
      <ErrorBoundary onRestart={() => removePersistedQueries(device.storage)}>
        <RuntimeProvider device={device}>
          {areFontsLoaded || fontError ? <Routes onReady={hideAsync} /> : null}
        </RuntimeProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
};

export default App;
