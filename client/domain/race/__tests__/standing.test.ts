import { expect, it } from "vitest";

import { createEvenGhost } from "../ghost";
import { getStanding } from "../standing";

const RACE = { distanceM: 500, ghost: createEvenGhost(500, null) };
const PROGRESS = { movingSeconds: 60, distanceM: 250, paceSeconds: 140, avgPaceSeconds: 120 };

it("gives a positive gap to an athlete who is ahead", () => {
  expect(getStanding(RACE, PROGRESS)).toMatchObject({ ghostM: 200, gapM: 50, remainingM: 250 });
});

it("projects the remaining distance at the current pace", () => {
  expect(getStanding(RACE, PROGRESS).projectedSeconds).toBe(130);
});

it("projects at the average pace while there is no current pace", () => {
  expect(getStanding(RACE, { ...PROGRESS, paceSeconds: null }).projectedSeconds).toBe(120);
});

it("projects nothing in the first 20 m", () => {
  expect(getStanding(RACE, { ...PROGRESS, distanceM: 19 }).projectedSeconds).toBeNull();
});
