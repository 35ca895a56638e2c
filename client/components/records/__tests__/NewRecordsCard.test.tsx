import { screen } from "@testing-library/react-native";

import { buildTimeTrial } from "@test/builders/history";
import { createFakePhone } from "@test/fakePhone";
import { advanceTime } from "@test/screens/renderApp";
import { renderComponent } from "@test/screens/renderComponent";
import { storeSessions } from "@test/stores/seedStorage";

import { NewRecordsCard } from "../NewRecordsCard";

const OLD_BEST = buildTimeTrial("2026-06-01", 478.9);

async function renderCard(session, savedSessions) {
  const phone = createFakePhone();
  await storeSessions(phone, savedSessions);
  renderComponent(<NewRecordsCard session={session} />, phone);
  await advanceTime(phone, 0);
  return phone;
}

describe("NewRecordsCard", () => {
  it("shows a new record with its previous value", async () => {
    await renderCard(buildTimeTrial("2027-01-14", 472.4), [OLD_BEST]);

    expect(screen.getByTestId("new-records")).toHaveTextContent(
      /Fastest 2,000 m7:52\.4was 7:58\.9/,
    );
  });

  it("groups the times of a first session beneath its milestone", async () => {
    const fastestWindows = {
      500: { startSeconds: 0, seconds: 115 },
      1000: { startSeconds: 0, seconds: 234 },
    };
    await renderCard(buildTimeTrial("2027-01-14", 472.4, { fastestWindows }), []);

    expect(screen.getByTestId("new-records")).toHaveTextContent(
      /First session.*Your first times to beat1:55\.0500 m3:54\.01,000 m$/,
    );
  });

  it("gives a single first time a row of its own", async () => {
    await renderCard(buildTimeTrial("2027-01-14", 472.4, { source: "watch" }), [OLD_BEST]);

    expect(screen.getByTestId("new-records")).toHaveTextContent(
      /Fastest 2,000 m≈7:52\.4your first/,
    );
  });

  it("plays one haptic for several records", async () => {
    const phone = await renderCard(buildTimeTrial("2027-01-14", 472.4), []);

    expect(phone.haptics.playedPatterns).toEqual(["success"]);
  });

  it("shows a milestone that the session reaches", async () => {
    await renderCard(buildTimeTrial("2027-01-14", 500, { distanceM: 8000 }), [OLD_BEST]);

    expect(screen.getByText("10 km")).toBeOnTheScreen();
  });

  it("renders nothing for a session that improves nothing", async () => {
    await renderCard(buildTimeTrial("2027-01-14", 500), [OLD_BEST]);

    expect(screen.queryByTestId("new-records")).toBeNull();
  });
});
