import { expect, it } from "vitest";

import { buildSessionOn, buildTimeTrial, parseDay } from "@test/builders/history";

import { getLastWeeks, getPaceChange, getWeeklyTrend } from "../weeklyTrend";

const MONDAY = 1;
const THREE_WEEKS = getLastWeeks(parseDay("2027-01-14"), 3, MONDAY);

function getTrend(sessions, filter = {}, range = THREE_WEEKS) {
  return getWeeklyTrend(sessions, range, { source: "all", kind: "all", ...filter }, MONDAY);
}

it("includes empty weeks, without a pace", () => {
  expect(getTrend([buildSessionOn("2027-01-05")])).toMatchObject([
    { startDay: parseDay("2026-12-28"), distanceM: 0, paceSeconds: null },
    { distanceM: 5000, paceSeconds: 120 },
    { distanceM: 0, paceSeconds: null },
  ]);
});

it("divides total time by total distance", () => {
  const sessions = [
    buildSessionOn("2027-01-11", { distanceM: 9000, movingSeconds: 2700 }),
    buildSessionOn("2027-01-12", { distanceM: 1000, movingSeconds: 200 }),
  ];

  expect(getTrend(sessions)[2].paceSeconds).toBe(145);
});

it("counts rest in the distance, and not in the pace", () => {
  const session = buildSessionOn("2027-01-11", { workDistanceM: 4000, workSeconds: 880 });

  expect(getTrend([session])[2]).toMatchObject({ distanceM: 5000, paceSeconds: 110 });
});

it.each([
  [{ source: "watch" }, 3000],
  [{ kind: "test" }, 2000],
  [{ kind: "intervals" }, 4000],
  [{ source: "monitor", kind: "steady" }, 5000],
])("filters by %o", (filter, distanceM) => {
  const sessions = [
    buildSessionOn("2027-01-11", { source: "watch", distanceM: 3000 }),
    buildTimeTrial("2027-01-12", 480),
    buildSessionOn("2027-01-13", { intervalCount: 4, distanceM: 4000 }),
    buildSessionOn("2027-01-14"),
  ];

  expect(getTrend(sessions, filter)[2].distanceM).toBe(distanceM);
});

it("counts only the days of a week that are inside the range", () => {
  const sessions = ["2027-01-11", "2027-01-12", "2027-01-13"].map((date) => buildSessionOn(date));
  const day = parseDay("2027-01-12");

  expect(getTrend(sessions, {}, { startDay: day, endDay: day })).toMatchObject([
    { sessionCount: 1 },
  ]);
});

it("measures the change between the first and the last week with a session", () => {
  const weeks = getTrend([buildTimeTrial("2027-01-05", 500), buildTimeTrial("2027-01-12", 476)]);

  expect(getPaceChange(weeks)).toEqual({ differenceSeconds: -6, weekCount: 2 });
});

it("gives no change for one week with sessions", () => {
  expect(getPaceChange(getTrend([buildSessionOn("2027-01-05")]))).toBeNull();
});
