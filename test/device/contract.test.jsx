// One suite for the adapters in src/device (ios, android) and the stand-ins in dev/device (web).
import { setTimeout as sleep } from "node:timers/promises";
import { Platform } from "react-native";

const harness =
  Platform.OS === "web"
    ? require("./support/browserHarness")
    : require("./support/nativeHarness");
const device = harness.createDevice();

const SERVICE = { name: "Riverbank", port: 8080, addresses: ["192.168.1.20"] };

test.each([
  "fetch",
  "openSettings",
  "camera.isAvailable",
  "camera.Viewfinder",
  "haptics.notifySuccess",
  "haptics.notifyWarning",
  "photos.scanCodes",
  "webView.clearCookies",
])("%s is a function", (path) => {
  expect(device).toHaveProperty(path, expect.any(Function));
});

describe.each(["storage", "secureStorage"])("%s", (name) => {
  test("returns the stored value", async () => {
    await device[name].setItem("reading.a-1", "Žatec 🍺");
    expect(await device[name].getItem("reading.a-1")).toBe("Žatec 🍺");
  });

  test("returns null for a removed key", async () => {
    await device[name].setItem("removed", "value");
    await device[name].removeItem("removed");
    expect(await device[name].getItem("removed")).toBeNull();
  });
});

test("storage lists its own keys and not those of secureStorage", async () => {
  await device.storage.setItem("servers", "[]");
  await device.secureStorage.setItem("session", "token");
  const keys = await device.storage.getAllKeys();
  expect(keys).toContain("servers");
  expect(keys).not.toContain("session");
});

test("network reports only the changes during a subscription", async () => {
  const listener = jest.fn();
  const unsubscribe = device.network.subscribe(listener);
  await sleep();
  harness.changeNetwork(false);
  unsubscribe();
  harness.changeNetwork(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("discovery lists a resolved service", async () => {
  await new Promise((onResolved, onError) => {
    device.discovery.startScan({ onResolved, onError });
    harness.publishService(SERVICE);
  });
  expect(device.discovery.getServices()).toMatchObject([SERVICE]);
});

test("discovery reports nothing after stopScan", async () => {
  const onResolved = jest.fn();
  device.discovery.startScan({ onResolved, onError: jest.fn() });
  device.discovery.stopScan();
  harness.publishService(SERVICE);
  await sleep();
  expect(onResolved).not.toHaveBeenCalled();
});

test.each([true, false])(
  "the camera permission follows a prompt answered with %p",
  async (isGranted) => {
    harness.answerCameraPrompt(isGranted);
    const { hasPermission, requestPermission } = device.camera;
    expect([
      await hasPermission(),
      await requestPermission(),
      await hasPermission(),
    ]).toEqual([false, isGranted, isGranted]);
  },
);

describe.each(["pickPhoto", "takePhoto"])("%s", (methodName) => {
  test("returns a photo that can be read as base64", async () => {
    harness.answerPhotoPicker("JPEG");
    const photo = await device.photos[methodName]();
    expect(photo).toMatchObject({ mimeType: "image/jpeg", fileSize: 4 });
    expect(await device.photos.readBase64(photo)).toBe("SlBFRw==");
  });

  test("returns null when the user cancels", async () => {
    harness.answerPhotoPicker(null);
    expect(await device.photos[methodName]()).toBeNull();
  });
});

test("getRandomBytes returns new bytes on each call", () => {
  expect(device.getRandomBytes(16)).toHaveLength(16);
  expect(device.getRandomBytes(16)).not.toEqual(device.getRandomBytes(16));
});

test("shareFile replaces an earlier file of the same name", async () => {
  for (const byteCount of [9, 3])
    await device.shareFile({
      fileName: "haccp.csv",
      mimeType: "text/csv",
      bytes: new Uint8Array(byteCount),
    });
  expect(await harness.readSharedFile()).toEqual({
    fileName: "haccp.csv",
    byteCount: 3,
  });
});

test("HiddenPage passes on the page's messages", async () => {
  const { HiddenPage } = device.webView;
  const onMessage = jest.fn();
  harness.renderElement(
    <HiddenPage html="<title>Page</title>" onMessage={onMessage} />,
  );
  await harness.postFromPage("ready");
  expect(onMessage.mock.calls).toEqual([["ready"]]);
});

describe("PageView", () => {
  const { PageView } = device.webView;
  const props = {
    url: "http://brew.invalid:8080/enter/ticket",
    shouldLoadUrl: jest.fn(() => false),
    onNavigate: jest.fn(),
    onProgress: jest.fn(),
    onNetworkError: jest.fn(),
  };

  beforeEach(() => {
    harness.renderElement(<PageView {...props} />);
  });

  test("reports a loaded page", async () => {
    await harness.finishPageLoad("http://brew.invalid:8080/lots");
    expect(props.onNavigate).toHaveBeenCalledWith({
      url: "http://brew.invalid:8080/lots",
      canGoBack: false,
    });
  });

  test("asks before following a link of any scheme", async () => {
    await harness.tapPageLink("mailto:sales@brew.example");
    expect(props.shouldLoadUrl).toHaveBeenCalledWith(
      "mailto:sales@brew.example",
    );
  });
});
