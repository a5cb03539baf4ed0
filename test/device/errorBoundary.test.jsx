import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import ErrorBoundary from "@app/ErrorBoundary";

test("the error boundary restarts the app after a render error", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  let shouldThrow = true;
  const Screen = () => {
    if (shouldThrow) throw new Error("Render failed.");
    return <Text>Today</Text>;
  };
  const handleRestart = () => {
    shouldThrow = false;
  };

  render(
    <ErrorBoundary onRestart={handleRestart}>
      <Screen />
    </ErrorBoundary>,
  );
  fireEvent.press(screen.getByRole("button", { name: "Start again" }));
  expect(await screen.findByText("Today")).toBeOnTheScreen();
});
