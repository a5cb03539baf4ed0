import { launchApp, tapButton } from "./support/phoneApp";
import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Linking, NativeModules } from "react-native";
import { changeNetwork, publishService } from "./support/nativeHarness";

const SERVICE = { name: "Riverbank", port: 8080, addresses: ["192.168.1.20"] };
const NOT_FOUND_MESSAGE =
  "No server found on this network. Enter the address manually.";
const { RNZeroconf } = NativeModules;

const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
const reconnectNetwork = () =>
  act(async () => [false, true].forEach(changeNetwork));

beforeEach(async () => {
  jest.useFakeTimers();
  RNZeroconf.checkLocalNetworkAccess.mockResolvedValue("granted");
  await launchApp();
  RNZeroconf.scan.mockClear();
});

test("the not-found message appears after 10 seconds", async () => {
  await advanceTime(9000);
  expect(screen.queryByText(NOT_FOUND_MESSAGE)).toBeNull();
  await advanceTime(1000);
  expect(screen.getByText(NOT_FOUND_MESSAGE)).toBeOnTheScreen();
});

test("a removed server disappears at the next refresh", async () => {
  act(() => publishService(SERVICE));
  expect(screen.getByText("192.168.1.20:8080")).toBeOnTheScreen();
  DeviceEventEmitter.emit("RNZeroconfRemove", SERVICE);
  await advanceTime(5000);
  expect(screen.queryByText("Riverbank")).toBeNull();
});

test("a server stays listed while the scan restarts", async () => {
  act(() => publishService(SERVICE));
  await reconnectNetwork();
  expect(RNZeroconf.scan).toHaveBeenCalled();
  expect(screen.getByText("Riverbank")).toBeOnTheScreen();
});

test("a failed scan restarts once, at the next refresh", async () => {
  DeviceEventEmitter.emit("RNZeroconfError", { message: "Scan failed." });
  await advanceTime(20_000);
  expect(RNZeroconf.scan).toHaveBeenCalledTimes(1);
});

test("the permission probe's own service is not listed", () => {
  act(() => publishService({ ...SERVICE, name: "rnzeroconf-1234" }));
  expect(screen.queryByText("192.168.1.20:8080")).toBeNull();
});

test("a denied permission offers the settings", async () => {
  RNZeroconf.checkLocalNetworkAccess.mockResolvedValue("denied");
  await reconnectNetwork();
  await tapButton("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("NetInfo makes no reachability request", async () => {
  const globalFetch = jest.spyOn(global, "fetch");
  await reconnectNetwork();
  await advanceTime(120_000);
  expect(globalFetch).not.toHaveBeenCalled();
});
