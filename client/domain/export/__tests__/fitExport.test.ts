import FitParser from "fit-file-parser";
import { expect, test } from "vitest";

import type { PlannedSegment } from "@/domain/session/plannedSegment";
import { recordSession, type SessionScript } from "@test/builders/recordSession";

import { encodeFitActivity } from "../fitExport";

/** Writes with one library and reads with another, which also verifies both checksums. */
async function exportAndParse(script: SessionScript) {
  const recorded = recordSession({ paceSeconds: 125, spm: 40, ...script });
  const bytes = await encodeFitActivity(recorded);
  const fit = await new FitParser({ force: false, mode: "list" }).parseAsync(Buffer.from(bytes));
  return { ...fit, recorded };
}

function buildStep(kind: "work" | "rest", seconds: number): PlannedSegment {
  const goal = { unit: "seconds", amount: seconds } as const;
  return { kind, goal, targetPaceSeconds: null, targetSpm: null };
}

test("the session reads back with its sport, start, distance and time", async () => {
  const { sessions } = await exportAndParse({ distanceM: 1200 });
  expect(sessions).toMatchObject([
    {
      sport: "fitness_equipment",
      sub_sport: "indoor_skiing",
      start_time: new Date("2026-03-10T07:00:00.000Z"),
      total_distance: 1200,
      total_timer_time: 300,
      num_laps: 3,
    },
  ]);
});

test("the laps of a continuous session are its splits", async () => {
  const { laps } = await exportAndParse({ distanceM: 1200 });
  expect(laps.map((lap) => [lap.total_distance, lap.total_timer_time])).toEqual([
    [500, 125],
    [500, 125],
    [200, 50],
  ]);
});

test("the laps of an interval session are its work and rest", async () => {
  const plan = [buildStep("work", 60), buildStep("rest", 30), buildStep("work", 45)];
  const { laps } = await exportAndParse({ plan });
  expect(laps.map((lap) => [lap.intensity, lap.total_timer_time])).toEqual([
    ["active", 60],
    ["rest", 30],
    ["active", 45],
  ]);
});

test("each record has the heart rate of its sample", async () => {
  const { records, recorded } = await exportAndParse({ seconds: 90, hr: 160 });
  expect(records.map((record) => record.heart_rate ?? null)).toEqual(recorded.timeline.samples.hr);
});

test("the session has its average and maximum heart rate", async () => {
  const { sessions, recorded } = await exportAndParse({ seconds: 600, hr: 160 });
  expect(sessions[0].avg_heart_rate).toBe(Math.round(recorded.session.avgHr));
  expect(sessions[0].max_heart_rate).toBe(160);
});

test("a watch session has no power", async () => {
  const { records } = await exportAndParse({ seconds: 90, source: "watch" });
  expect(records.filter((record) => record.power !== undefined)).toEqual([]);
});

test("a finish between two seconds is the last record", async () => {
  const plan = [{ ...buildStep("work", 0), goal: { unit: "meters", amount: 500 } as const }];
  const { records } = await exportAndParse({ plan, paceSeconds: 113.4 });
  expect(records.at(-1)).toMatchObject({
    distance: 500,
    timestamp: new Date("2026-03-10T07:01:54Z"),
  });
});

test("a pause stops the timer and adds to the elapsed time", async () => {
  const pauses = [{ atSeconds: 40, durationSeconds: 25 }];
  const { sessions, events } = await exportAndParse({ seconds: 90, pauses });
  expect(sessions).toMatchObject([{ total_timer_time: 90, total_elapsed_time: 115 }]);
  expect(
    events.map((event) => [event.event_type, event.timestamp.toISOString().slice(14, 19)]),
  ).toEqual([
    ["start", "00:00"],
    ["stop_all", "00:40"],
    ["start", "01:05"],
    ["stop_all", "01:55"],
  ]);
});
