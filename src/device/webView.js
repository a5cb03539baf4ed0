import { Networking } from "react-native";
import HiddenPage from "./HiddenPage";
import PageView from "./PageView";

export const webView = {
  PageView,
  HiddenPage,
  // Android's WebView shares this cookie store. iOS drops its incognito store on unmount.
  clearCookies: () =>
    new Promise((resolve) => Networking.clearCookies(() => resolve())),
};
