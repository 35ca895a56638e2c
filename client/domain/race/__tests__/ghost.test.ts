import { describe, expect, it } from "vitest";

import { recordSession } from "@test/builders/recordSession";
import { buildSession } from "@test/builders/session";

import { createEvenGhost, findBestEffort, getGhostDistanceM, getMarkSeconds } from "../ghost";

function buildBest(id, source, seconds) {
  return buildSession({ id, source, fastestWindows: { 500: { startSeconds: 0, seconds } } });
}

function recordRace(script) {
  const { session, timeline } = recordSession(script);
  const window = session.fastestWindows[500];
  const ghost = createEvenGhost(500, { session, window });
  return { distanceM: 500, ghost: { ...ghost, markSeconds: getMarkSeconds(timeline, window) } };
}

describe("findBestEffort", () => {
  const sessions = [
    buildBest("a", "watch", 100),
    buildBest("b", "monitor", 110),
    buildBest("c", "monitor", 120),
  ];

  it("finds the fastest window of the same source", () => {
    expect(findBestEffort(sessions, 500, "monitor").session.id).toBe("b");
  });

  it("finds none for a distance that was never covered", () => {
    expect(findBestEffort(sessions, 2000, "monitor")).toBeNull();
  });
});

describe("getGhostDistanceM", () => {
  const defaultRace = { distanceM: 1000, ghost: createEvenGhost(1000, null) };

  it("has a pace of 2:30 per 500 m without a best", () => {
    expect(getGhostDistanceM(defaultRace, 150)).toBe(500);
  });

  it("stays at the finish line", () => {
    expect(getGhostDistanceM(defaultRace, 400)).toBe(1000);
  });

  it("follows the pace curve of the best", () => {
    const race = recordRace({
      distanceM: 500,
      paceSeconds: (positionM) => (positionM < 250 ? 100 : 125),
    });

    expect(getGhostDistanceM(race, 50)).toBeCloseTo(250, 1);
    expect(getGhostDistanceM(race, 100)).toBeCloseTo(450, 1);
  });

  it("starts at the window, not at the start of its session", () => {
    const race = recordRace({
      distanceM: 1500,
      paceSeconds: (positionM) => (positionM < 1000 ? 125 : 100),
    });

    expect(getGhostDistanceM(race, 10)).toBeCloseTo(50, 1);
  });
});
