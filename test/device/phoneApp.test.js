import {
  fillField,
  launchApp,
  openTab,
  signIn,
  tapButton,
} from "./support/phoneApp";
import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  DeviceEventEmitter,
  Dimensions,
  Networking,
  Platform,
} from "react-native";
import { setUpServer } from "../runtime/support/setUpServer";
import { cameraState } from "./support/fakeCamera";
import { nativeState } from "./support/fakeNativeModules";
import {
  answerCameraPrompt,
  answerPhotoPicker,
  crashRenderer,
  finishPageLoad,
  getWebView,
} from "./support/nativeHarness";

const context = setUpServer();

const openCamera = async () => {
  answerCameraPrompt(true);
  await openTab("Scan");
  await screen.findByRole("button", { name: "Turn torch on" });
};

beforeEach(async () => {
  // Responses from the real server arrive outside act(), as they do on a phone.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  await launchApp();
  await signIn(context.server.url, "brewer");
});

test("the token is stored in the keychain for this device only", () => {
  expect(nativeState.keychain.get("session")).toEqual({
    value: expect.stringContaining('"token"'),
    options: { keychainAccessible: "this-device-only" },
  });
});

test("a reading reaches the server", async () => {
  await tapButton("Tanks");
  await tapButton(/FV2/);
  await fillField("Gravity", "1,013");
  await tapButton("Save reading");
  await screen.findByText("Reading saved.");
  await waitFor(async () =>
    expect(
      (await context.api.findByName("/tanks", "FV2")).lastReading.gravitySG,
    ).toBe(1.013),
  );
});

test("a live scan opens the lot with a haptic and stops the camera", async () => {
  await openCamera();
  nativeState.hapticTypes = [];
  cameraState.emitCodes(["]d2010952123400017410L2612-04"]);
  await screen.findByText("Cold store, bay 3");
  expect(nativeState.hapticTypes).toEqual(["success"]);
  expect(cameraState.isRunning).toBe(false);
});

test("the camera scans all five formats", async () => {
  await openCamera();
  expect(cameraState.formats).toEqual(
    expect.arrayContaining([
      "ean-13",
      "ean-8",
      "code-128",
      "data-matrix",
      expect.stringMatching(/^qr/),
    ]),
  );
});

test("the torch button switches the torch", async () => {
  await openCamera();
  await tapButton("Turn torch on");
  expect(cameraState.torchMode).toBe("on");
});

test("the zoom button doubles the zoom", async () => {
  await openCamera();
  const initialZoom = cameraState.zoom;
  await tapButton("Zoom 1×");
  expect(cameraState.zoom / initialZoom).toBe(2);
});

test("a camera error switches to photo mode", async () => {
  await openCamera();
  act(() => cameraState.emitError(new Error("Unsupported device.")));
  expect(screen.getByText(/^Live scanning is not available/)).toBeOnTheScreen();
});

test("a photo is read by the native scanner when the decoder page fails", async () => {
  answerCameraPrompt(false);
  answerPhotoPicker("JPEG");
  nativeState.photoScanResults = [{ data: "27/01" }];
  await openTab("Scan");
  await tapButton("Scan from photo");
  await tapButton("Choose from library");
  await screen.findByText("Reading the photo…");
  await crashRenderer();
  expect(await screen.findByText("Cold store, bay 4")).toBeOnTheScreen();
});

test("reading a photo can be cancelled", async () => {
  answerPhotoPicker("JPEG");
  await openTab("Scan");
  await tapButton("Scan from photo");
  await tapButton("Choose from library");
  await screen.findByText("Reading the photo…");
  await tapButton("Cancel");
  expect(
    await screen.findByRole("button", { name: "Scan from photo" }),
  ).toBeOnTheScreen();
});

test("a stock adjustment takes its reason from the native picker", async () => {
  await tapButton(/Pilsner malt/);
  await tapButton("Adjust stock");
  if (Platform.OS === "ios") await tapButton(/Usual reasons/);
  fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "Stock count");
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Stock count");
});

test("in landscape the keyboard hides the title and keeps Save", async () => {
  const portraitWindow = Dimensions.get("window");
  await tapButton("Tanks");
  await tapButton(/FV2/);
  act(() => {
    Dimensions.set({ window: { ...portraitWindow, width: 740, height: 360 } });
    DeviceEventEmitter.emit("keyboardDidShow", {
      endCoordinates: { screenY: 160, height: 200 },
    });
  });
  const title = screen.queryByText("Add reading");
  const saveButton = screen.queryByText("Save reading");
  act(() => {
    DeviceEventEmitter.emit("keyboardDidHide");
    Dimensions.set({ window: portraitWindow });
  });
  expect(title).toBeNull();
  expect(saveButton).not.toBeNull();
});

test("pull to refresh refetches a list", async () => {
  await tapButton("Lots");
  await screen.findByText(/Returns shelf/);
  await context.server.runSql(
    "UPDATE lots SET location = 'Loading dock' WHERE code = 'L2607-02'",
  );
  fireEvent(screen.UNSAFE_getAllByType("RCTRefreshControl").at(-1), "refresh");
  expect(await screen.findByText(/Loading dock/)).toBeOnTheScreen();
});

test("signing out clears the web view's cookies", async () => {
  const clearCookies = jest
    .spyOn(Networking, "clearCookies")
    .mockImplementation((callback) => callback(true));
  await openTab("More");
  await tapButton(/Sign out/);
  await screen.findByLabelText("Password");
  expect(clearCookies).toHaveBeenCalledTimes(1);
});

describe("the full interface requests a new ticket", () => {
  const getSourceUrl = () => getWebView().props.newSource.uri;
  let firstUrl;

  beforeEach(async () => {
    await openTab("More");
    await tapButton(/Full interface/);
    firstUrl = await waitFor(getSourceUrl);
  });

  test("after its renderer crashes", async () => {
    await crashRenderer();
    await waitFor(() => expect(getSourceUrl()).not.toBe(firstUrl));
  });

  test("after a page of another origin has loaded", async () => {
    await finishPageLoad("https://brew.example/");
    await waitFor(() => expect(getSourceUrl()).not.toBe(firstUrl));
  });
});
