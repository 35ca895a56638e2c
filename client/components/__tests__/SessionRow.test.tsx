import { screen } from "@testing-library/react-native";

import { buildTimeTrial } from "@test/builders/history";
import { renderComponent } from "@test/screens/renderComponent";

import { SessionRow } from "../SessionRow";

function renderRow(overrides, props = {}) {
  const session = buildTimeTrial("2027-01-14", 472.4, { title: "2k test", ...overrides });
  renderComponent(<SessionRow session={session} onPress={jest.fn()} {...props} />);
}

describe("SessionRow", () => {
  it("gives screen readers the whole row, with its record badge", () => {
    renderRow({}, { isRecord: true, dayLabel: "Today" });
    expect(screen.getByRole("button")).toHaveAccessibleName(
      "2k test · Personal best · Today 12:00 · 8 min · 2,000 m · 1:58.1 /500 m",
    );
  });

  it("marks an estimated distance", () => {
    renderRow({ source: "watch", distanceEstimated: true });
    expect(screen.getByText("≈2,000 m")).toBeOnTheScreen();
  });

  it("marks an imported session", () => {
    renderRow({ logbookId: "81234567" });
    expect(screen.getByText("12:00 · 8 min · imported")).toBeOnTheScreen();
  });

  it("leaves rest out of the pace", () => {
    renderRow({ distanceM: 2200, movingSeconds: 700 });
    expect(screen.getByText("1:58.1 /500 m")).toBeOnTheScreen();
  });
});
