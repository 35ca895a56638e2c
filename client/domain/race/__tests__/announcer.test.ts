import { expect, it } from "vitest";

import { applyStanding, INITIAL_ANNOUNCER } from "../announcer";

/** The cues of a 500 m race at 4 m/s, as [second, cue]. */
function listCues(endSeconds, getGapM) {
  const getStanding = (seconds) => ({
    seconds,
    gapM: getGapM(seconds),
    remainingM: 500 - 4 * seconds,
  });
  const cues = [];
  let announcer = INITIAL_ANNOUNCER;
  for (let second = 1; second <= endSeconds; second++) {
    announcer = applyStanding(announcer, getStanding(second), getStanding(second - 1));
    if (announcer.cue) cues.push([second, announcer.cue]);
  }
  return cues;
}

it("announces an overtake once the lead is 2 m", () => {
  expect(listCues(90, (second) => second - 30)).toEqual([[32, "leadTaken"]]);
});

it("ignores a change of lead in the first 10 s", () => {
  expect(listCues(90, (second) => second - 5)).toEqual([]);
});

it("ignores a gap that alternates within 2 m", () => {
  expect(listCues(90, (second) => (second % 2 ? 1.9 : -1.9))).toEqual([]);
});

it("delays a change of lead until 20 s after the previous cue", () => {
  expect(listCues(90, (second) => (second >= 30 && second < 35 ? 5 : -5))).toEqual([
    [30, "leadTaken"],
    [50, "leadLost"],
  ]);
});

it("announces the last 100 m once", () => {
  expect(listCues(124, () => 5)).toEqual([[100, "finalStretch"]]);
});
