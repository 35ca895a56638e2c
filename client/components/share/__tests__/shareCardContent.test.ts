import { expect, it } from "vitest";

import { getReachedMilestones } from "@/domain/history/milestones";
import { getPersonalBest } from "@/domain/personalBests/currentBests";
import { buildSession } from "@test/builders/session";

import { buildMilestoneCard, buildRecordCard, buildSessionCard } from "../shareCardContent";

it("marks the distance and the pace of a watch session as estimates", () => {
  expect(buildSessionCard(buildSession({ source: "watch" }))).toMatchObject({
    headline: { value: "≈5,000", unit: "m" },
    stats: [{ value: "20:00" }, { value: "≈2:00.0" }, { value: "38" }],
    isEstimated: true,
  });
});

it("leads with the time for a finished race", () => {
  const ghost = { kind: "defaultPace", nickname: null, seconds: 150 };
  const session = buildSession({ arcadeTarget: 500, ghost, distanceM: 500, workSeconds: 118.4 });

  expect(buildSessionCard(session)).toMatchObject({
    label: "Beat the ghost over 500 m",
    headline: { value: "1:58.4" },
  });
});

it("leaves the session's averages off a time from a longer session", () => {
  const sessions = [buildSession({ fastestWindows: { 1000: { startSeconds: 60, seconds: 230 } } })];

  expect(buildRecordCard(getPersonalBest(sessions, "t1000", "monitor"), sessions).stats).toEqual([
    { value: "1:55.0", label: "per 500 m" },
  ]);
});

it("shows the lifetime distance as it stood at a milestone", () => {
  const sessions = [3, 2, 1].map((day) =>
    buildSession({
      id: `session-${day}`,
      startedAt: `2026-03-0${day}T07:00:00.000Z`,
      distanceM: 6000,
    }),
  );

  expect(buildMilestoneCard(getReachedMilestones(sessions)[1], sessions)).toMatchObject({
    title: "10 km",
    headline: { value: "12,000" },
  });
});
