import { expect, it } from "vitest";

import { recordSession } from "@test/builders/recordSession";

import { getRaceResult } from "../result";

const PLAN = [
  { kind: "work", goal: { unit: "meters", amount: 500 }, targetPaceSeconds: null, targetSpm: null },
];

function recordRace(ghostSeconds, script) {
  const ghost = { kind: "personalBest", nickname: null, seconds: ghostSeconds };
  return recordSession({ arcadeTarget: 500, ghost, plan: PLAN, paceSeconds: 100, ...script });
}

function getResult(ghostSeconds, script = {}) {
  const { session, timeline } = recordRace(ghostSeconds, script);
  return getRaceResult(session, timeline);
}

it("measures a win where the ghost was when the athlete finished", () => {
  expect(getResult(125)).toMatchObject({
    outcome: "won",
    marginSeconds: 25,
    athleteM: 500,
    ghostM: 400,
  });
});

it("measures a loss where the athlete was when the ghost finished", () => {
  const paceSeconds = (positionM) => (positionM < 400 ? 100 : 250);

  expect(getResult(80, { paceSeconds })).toMatchObject({
    outcome: "lost",
    marginSeconds: 50,
    athleteM: 400,
    ghostM: 500,
  });
});

it("assumes an even pace without a timeline", () => {
  expect(getRaceResult(recordRace(80).session, null).athleteM).toBe(400);
});

it("treats times that round to the same value as a tie", () => {
  expect(getResult(100.04).outcome).toBe("deadHeat");
});

it("gives the positions at Stop for an unfinished race", () => {
  expect(getResult(125, { distanceM: 302 })).toMatchObject({
    outcome: "stopped",
    athleteM: 302,
    ghostM: expect.closeTo(241.6),
  });
});

it("leaves a pause out of the time, and reports it", () => {
  const pauses = [{ atSeconds: 40, durationSeconds: 60 }];

  expect(getResult(125, { pauses })).toMatchObject({
    outcome: "won",
    seconds: 100,
    hasPause: true,
  });
});

it("takes the time at the line from a distance that was corrected upwards", () => {
  const session = { ...recordRace(125).session, workDistanceM: 625 };

  expect(getRaceResult(session, null).seconds).toBe(80);
});

it("gives no result for a free session", () => {
  const { session, timeline } = recordSession({ distanceM: 500 });

  expect(getRaceResult(session, timeline)).toBeNull();
});
