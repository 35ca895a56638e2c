import { expect, test } from "vitest";

import { recordSession } from "@test/builders/recordSession";

import { buildHealthWorkout } from "../healthWorkout";

function recordWorkout(script) {
  const { session, timeline } = recordSession({ startedAt: "1970-01-01T00:00:00.000Z", ...script });
  return buildHealthWorkout(session, timeline);
}

test("samples after a pause are later by its duration", () => {
  const pauses = [{ atSeconds: 12, durationSeconds: 60 }];
  const { heartRatesBpm } = recordWorkout({ seconds: 22, hr: 150, pauses });
  expect(heartRatesBpm.map(({ epochMs }) => epochMs).slice(-3)).toEqual([10_000, 75_000, 80_000]);
});

test("no sample lies at the end of the workout", () => {
  expect(recordWorkout({ seconds: 20 }).powersW.at(-1).epochMs).toBe(15_000);
});

test("a session without a heart rate has no heart rate samples", () => {
  expect(recordWorkout({ seconds: 20 }).heartRatesBpm).toEqual([]);
});

test("a six-hour session has at most 3,600 samples in a series", () => {
  expect(recordWorkout({ seconds: 21_600 }).powersW.length).toBeLessThanOrEqual(3_600);
});
