// Triggers the events of the contract suite through the fake native modules.
import { nativeState } from "./fakeNativeModules";
import { act, render, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { DeviceEventEmitter, Platform } from "react-native";
import { cameraState } from "./fakeCamera";

export { createDevice } from "../../../src/device/createDevice";

export const renderElement = (element) => render(element);

export const changeNetwork = (isConnected) =>
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", {
    type: isConnected ? "wifi" : "none",
    isConnected,
    details: {},
  });

export const publishService = (service) =>
  DeviceEventEmitter.emit("RNZeroconfResolved", service);

export const answerCameraPrompt = (isGranted) =>
  Object.assign(cameraState, {
    permissionStatus: "not-determined",
    grantsPermission: isGranted,
  });

export const answerPhotoPicker = (content) => {
  if (content === null) {
    nativeState.pickerResult = { canceled: true, assets: null };
    return;
  }
  const file = new File(Paths.cache, "photo.jpg");
  file.create({ overwrite: true });
  file.write(content);
  nativeState.pickerResult = {
    canceled: false,
    assets: [
      {
        uri: file.uri,
        mimeType: "image/jpeg",
        fileSize: content.length,
        width: 0,
        height: 0,
      },
    ],
  };
};

export const readSharedFile = async () => {
  const file = new File(nativeState.sharedFileUri);
  return { fileName: file.name, byteCount: (await file.bytes()).length };
};

export const getWebView = () => screen.UNSAFE_getByType("RNCWebView");

const emitWebViewEvent = (propName, nativeEvent) =>
  act(async () => getWebView().props[propName]({ nativeEvent }));

export const postFromPage = (data) => emitWebViewEvent("onMessage", { data });

export const finishPageLoad = (url) =>
  emitWebViewEvent("onLoadingFinish", { url, canGoBack: false });

export const tapPageLink = (url) =>
  emitWebViewEvent("onShouldStartLoadWithRequest", { url, lockIdentifier: 1 });

export const crashRenderer = () =>
  emitWebViewEvent(
    Platform.OS === "ios"
      ? "onContentProcessDidTerminate"
      : "onRenderProcessGone",
    {},
  );
