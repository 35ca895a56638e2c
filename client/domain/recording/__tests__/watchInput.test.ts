import { describe, expect, it } from "vitest";

import { buildPlannedSegment, buildRecordingOptions } from "@test/builders/recordingOptions";
import { recordSession } from "@test/builders/recordSession";

import { getLiveValues } from "../liveValues";
import { buildRecordedSession } from "../recordedSession";
import { applyEvent } from "../recorder";
import { type Recording, startRecording } from "../recording";
import type { WatchReading } from "../recordingEvent";

type Row = [atSeconds: number, movingSeconds: number, state?: WatchReading["state"]];

/** The athlete skis at 4 m/s with one stroke a second. */
function replayRows(rows: Row[]): Recording {
  return rows.reduce(
    (recording, [atSeconds, movingSeconds, state = "running"]) =>
      applyEvent(recording, {
        type: "watchReading",
        atMs: atSeconds * 1000,
        reading: {
          state,
          movingSeconds,
          distanceM: 4 * movingSeconds,
          strokes: movingSeconds,
          spm: 60,
          speedMps: 4,
        },
      }),
    startRecording(buildRecordingOptions({ source: "watch" })),
  );
}

describe("a watch recording", () => {
  it("does not pause by itself", () => {
    const recording = applyEvent(replayRows([[2, 2]]), { type: "tick", atMs: 9_000 });
    expect(getLiveValues(recording)).toMatchObject({ state: "running", movingSeconds: 2 });
  });

  it("stores the pauses that the watch dictates", () => {
    const recording = replayRows([
      [2, 2],
      [4, 4, "autoPaused"],
      [24, 4],
      [26, 6],
    ]);
    expect(buildRecordedSession(recording).timeline.pauses).toEqual([
      { position: { seconds: 4, distanceM: 16 }, durationSeconds: 20, coastDistanceM: 0 },
    ]);
  });

  it("keeps its totals when an older reading arrives", () => {
    const recording = replayRows([
      [4, 4],
      [5, 2],
    ]);
    expect(getLiveValues(recording)).toMatchObject({ movingSeconds: 4, distanceM: 16, strokes: 4 });
  });

  it("marks missed readings as a gap", () => {
    expect(
      buildRecordedSession(
        replayRows([
          [2, 2],
          [30, 30],
        ]),
      ).timeline.gaps,
    ).toHaveLength(1);
  });

  it("finishes a race at the interpolated time", () => {
    const plan = [buildPlannedSegment("work", 500, "meters")];
    const { session } = recordSession({ source: "watch", plan, paceSeconds: 131.5 });
    expect(session).toMatchObject({ distanceM: 500, workSeconds: 131.5 });
  });

  it("is estimated, and takes calories from speed without showing a power", () => {
    const { session } = recordSession({ source: "watch", seconds: 360, paceSeconds: 125 });
    expect(session).toMatchObject({ distanceEstimated: true, avgPowerW: null, kcal: 90 });
  });
});
