import { describe, expect, it } from "vitest";

import { buildPlannedSegment } from "@test/builders/recordingOptions";
import { recordSession } from "@test/builders/recordSession";

import { buildMetricSeries, listPauseSeconds, listRestRanges } from "../metricSeries";
import { getValueAt, smoothValues } from "../series";

const recordTimeline = (script) => recordSession({ paceSeconds: 125, ...script }).timeline;

describe("values", () => {
  it("gives a constant pace for a constant session of 60 s", () => {
    const { y, range } = buildMetricSeries(recordTimeline({ seconds: 60 }), "pace", "time");

    expect([y.length, y[1], y[60], range]).toEqual([61, 125, 125, { min: 125, max: 125 }]);
  });

  it("places the values by distance", () => {
    const { x } = buildMetricSeries(recordTimeline({ seconds: 60 }), "pace", "distance");

    expect([x[30], x[60]]).toEqual([120, 240]);
  });

  it("has a value at the exact distance of a piece that ends between two samples", () => {
    const plan = [buildPlannedSegment("work", 250, "meters")];
    const series = buildMetricSeries(recordTimeline({ plan }), "pace", "distance");

    expect(getValueAt(series, 250)).toBe(125);
  });

  it("averages speed, not pace, within each stroke", () => {
    const timeline = recordTimeline({ seconds: 60 });
    timeline.samples.speedMps.splice(28, 5, 2, 6, 4, 2, 6);

    expect(buildMetricSeries(timeline, "pace", "time").y[30]).toBe(125);
  });

  it("has no value beyond the session's end", () => {
    const series = buildMetricSeries(recordTimeline({ seconds: 60 }), "strokeRate", "time");

    expect([getValueAt(series, 59.7), getValueAt(series, 61)]).toEqual([38, NaN]);
  });

  it("does not smooth across a missing value", () => {
    expect([...smoothValues(Float64Array.of(1, 3, NaN, 10, 20), 2)]).toEqual([2, 2, NaN, 15, 15]);
  });
});

describe("axis range", () => {
  it("excludes a start-up spike", () => {
    const timeline = recordTimeline({ seconds: 60 });
    timeline.samples.spm.splice(1, 3, 120, 95, 70);

    expect(buildMetricSeries(timeline, "strokeRate", "time").range).toEqual({ min: 38, max: 38 });
  });

  it("excludes the slow seconds before a pause", () => {
    const timeline = recordTimeline({
      seconds: 120,
      pauses: [{ atSeconds: 60, durationSeconds: 30 }],
    });
    timeline.samples.speedMps.fill(0.5, 56, 61);

    expect(buildMetricSeries(timeline, "pace", "time").range).toEqual({ min: 125, max: 125 });
  });

  it("includes a sprint of 30 s in 4 hours", () => {
    const timeline = recordTimeline({ seconds: 14_400 });
    timeline.samples.speedMps.fill(5, 7000, 7030);

    expect(buildMetricSeries(timeline, "pace", "time").range).toEqual({ min: 100, max: 125 });
  });

  it("covers intervals that are too short to settle", () => {
    const plan = [buildPlannedSegment("work", 15, "seconds")];

    expect(buildMetricSeries(recordTimeline({ plan }), "pace", "time").range).toEqual({
      min: 125,
      max: 125,
    });
  });
});

describe("missing values", () => {
  it("has no heart rate series without a heart rate", () => {
    expect(buildMetricSeries(recordTimeline({ seconds: 60 }), "heartRate", "time")).toBeNull();
  });

  it("has no power series for a watch session", () => {
    expect(
      buildMetricSeries(recordTimeline({ seconds: 60, source: "watch" }), "power", "time"),
    ).toBeNull();
  });

  it("leaves a gap in the heart rate open", () => {
    const timeline = recordTimeline({ seconds: 60 });
    timeline.samples.hr.fill(150).fill(null, 20, 40);
    const { y } = buildMetricSeries(timeline, "heartRate", "time");

    expect([y[19], y[20], y[39], y[40]]).toEqual([150, NaN, NaN, 150]);
  });
});

describe("rests and pauses", () => {
  const work = buildPlannedSegment("work", 60, "seconds");
  const timeline = recordTimeline({
    plan: [work, buildPlannedSegment("rest", 30, "seconds"), work],
    hr: 150,
  });

  it("lists the rests", () => {
    expect(listRestRanges(timeline)).toEqual([{ min: 60, max: 90 }]);
  });

  it("has no pace from a rest's start until the first stroke after it", () => {
    const { y } = buildMetricSeries(timeline, "pace", "time");

    expect([y[60], y[75], y[91], y[93]]).toEqual([125, NaN, NaN, 125]);
  });

  it("keeps the heart rate during a rest", () => {
    expect(buildMetricSeries(timeline, "heartRate", "time").y[75]).toBeGreaterThan(100);
  });

  it("lists the pauses at their moving time", () => {
    const pauses = [{ atSeconds: 40, durationSeconds: 300 }];

    expect(listPauseSeconds(recordTimeline({ seconds: 90, pauses }))).toEqual([40]);
  });
});
