import { nativeState } from "./fakeNativeModules";
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  configure,
  fireEvent,
  render,
  screen,
} from "@testing-library/react-native";
import { AppRegistry } from "react-native";
import { getCredentials } from "../../support/testServer";

configure({ asyncUtilTimeout: 15_000 });

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
require("../../../index");
const [, getRootComponent] = registerComponent.mock.calls.findLast(
  ([name]) => name === "main",
);
const RootComponent = getRootComponent();

/** Renders the component that the real index.js registers, as on a fresh install. */
export const launchApp = async () => {
  await AsyncStorage.clear();
  nativeState.keychain.clear();
  render(<RootComponent />);
  await screen.findByText("On this network");
};

export const tapButton = async (name) =>
  fireEvent.press(await screen.findByRole("button", { name }));

export const openTab = async (name) =>
  fireEvent.press(await screen.findByRole("tab", { name }));

export const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const signIn = async (serverUrl, role) => {
  const { username, password } = getCredentials(role);
  await fillField("Enter address", serverUrl);
  await tapButton("Connect");
  await fillField("Username", username);
  await fillField("Password", password);
  await tapButton("Sign in");
  await screen.findByText("Pilsner malt");
};
