import { startBackgroundSync } from "@app/backgroundSync";
import { setUpServer } from "./support/setUpServer";
import { createSimulatedPhone, FAULTS } from "./support/simulatedPhone";

const context = setUpServer();

test("an unreachable server is checked again with exponential backoff", async () => {
  const phone = await createSimulatedPhone(context.server.url, "brewer");
  const checkTimesInSeconds = [];
  phone.handleRequest = () => {
    checkTimesInSeconds.push(Date.now() / 1000);
    return FAULTS.droppedRequest();
  };
  jest.useFakeTimers({ now: 0 });
  const stopSync = startBackgroundSync({
    ...phone.runtime,
    device: { network: { subscribe: () => jest.fn() } },
  });
  await jest.advanceTimersByTimeAsync(100_000);
  stopSync();
  jest.useRealTimers();
  expect(checkTimesInSeconds).toEqual([0, 2, 6, 14, 30, 60, 90]);
});
