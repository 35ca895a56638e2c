import { describe, expect, it } from "vitest";

import { buildSessionOn, buildTimeTrial } from "@test/builders/history";

import {
  findLastSimilarSession,
  findSessionsById,
  pairSplits,
  selectEvenlySpaced,
} from "../comparison";
import { getAverageDifference } from "../metrics";

describe("last similar session", () => {
  const session = buildSessionOn("2027-01-10");
  const match = buildSessionOn("2027-01-01", { distanceM: 5400, movingSeconds: 1400 });

  it.each([
    ["a later session", buildSessionOn("2027-01-12")],
    ["another source", buildSessionOn("2027-01-05", { source: "watch" })],
    ["intervals", buildSessionOn("2027-01-05", { intervalCount: 5 })],
    ["another length", buildSessionOn("2027-01-05", { distanceM: 10_000, movingSeconds: 2400 })],
  ])("skips %s", (_, other) => {
    expect(findLastSimilarSession([other, match], session)?.id).toBe("2027-01-01");
  });

  it("does not match a 2,000 m test with an easy session of the same time", () => {
    const easySession = buildSessionOn("2027-01-05", { distanceM: 1600, movingSeconds: 480 });

    expect(
      findLastSimilarSession([easySession], buildTimeTrial("2027-01-10", 480)),
    ).toBeUndefined();
  });
});

describe("findSessionsById", () => {
  const sessions = ["2027-01-03", "2027-01-02", "2027-01-01"].map((day) => buildSessionOn(day));

  it("keeps the order of the history", () => {
    const matches = findSessionsById(sessions, ["2027-01-01", "2027-01-03"]);
    expect(matches.map(({ id }) => id)).toEqual(["2027-01-03", "2027-01-01"]);
  });

  it("skips an unknown ID", () => {
    const matches = findSessionsById(sessions, ["deleted", "2027-01-02"]);
    expect(matches.map(({ id }) => id)).toEqual(["2027-01-02"]);
  });
});

describe("differences", () => {
  it("subtracts the paces as they are displayed", () => {
    const [session, reference] = [472.56, 479.04].map((seconds) =>
      buildTimeTrial("2027-01-10", seconds),
    );

    expect(getAverageDifference(session, reference, "pace")).toBe(-1.7);
  });

  it("gives none for a metric that one session lacks", () => {
    const watchSession = buildSessionOn("2027-01-05", { source: "watch" });

    expect(getAverageDifference(buildSessionOn("2027-01-10"), watchSession, "power")).toBeNull();
  });

  it("pairs splits until their lengths differ", () => {
    const splits = [
      { index: 0, distanceM: 500, seconds: 118 },
      { index: 1, distanceM: 250, seconds: 60 },
    ];
    const referenceSplits = [0, 1].map((index) => ({ index, distanceM: 500, seconds: 120.5 }));

    expect(pairSplits(splits, referenceSplits)).toEqual([
      { endM: 500, seconds: 118, referenceSeconds: 120.5, differenceSeconds: -2.5 },
    ]);
  });
});

it("selects six of eleven sessions at even steps", () => {
  expect(selectEvenlySpaced([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10])).toEqual([0, 2, 4, 6, 8, 10]);
});
