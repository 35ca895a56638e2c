import { act, screen } from "@testing-library/react-native";

import { advanceTime } from "@test/screens/renderApp";
import { renderLiveSession, stopSession } from "@test/screens/sessionActions";
import { pressControl } from "@test/screens/userActions";

async function openTechniquePage(phone) {
  await pressControl(phone, "tab", "Technique page");
}

test("the technique page is not mounted while it is hidden", async () => {
  await renderLiveSession(5);
  expect(screen.queryByTestId("technique-pace", { includeHiddenElements: true })).toBeNull();
});

test("the page waits for the first stroke", async () => {
  await openTechniquePage(await renderLiveSession(0));
  expect(screen.getByText("Waiting for a stroke")).toBeOnTheScreen();
});

test("the page shows the force curve of strokes taken before it opened", async () => {
  await openTechniquePage(await renderLiveSession(10));
  expect(screen.getByRole("img", { name: /^Force curve\..* peaked at \d+ N/ })).toBeOnTheScreen();
});

test("the page repeats pace and stroke rate", async () => {
  await openTechniquePage(await renderLiveSession(10));
  expect(screen.getByTestId("technique-pace")).toHaveTextContent("2:05 /500 m");
  expect(screen.getByTestId("technique-stroke-rate")).toHaveTextContent("40 spm");
});

test("a monitor that sends no curve says so", async () => {
  const phone = await renderLiveSession(0);
  act(() => phone.monitor.setModel("pm5OldFirmware"));
  await openTechniquePage(phone);
  phone.athlete.startSkiing();
  await advanceTime(phone, 10_000);
  expect(screen.getByText("No force curve")).toBeOnTheScreen();
});

test("Summary shows the drag factor", async () => {
  await stopSession(await renderLiveSession(10));
  expect(screen.getByText("drag")).toBeOnTheScreen();
});
