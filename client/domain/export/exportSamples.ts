import { EPSILON } from "../session/arithmetic";
import type { SegmentKind } from "../session/plannedSegment";
import type { Timeline, TimelinePoint } from "../session/timeline";

export interface ExportSample extends TimelinePoint {
  speedMps: number;
  spm: number;
  powerW: number | null;
  hr: number | null;
  kind: SegmentKind;
}

/** One sample per second of moving time. The last is the exact finish, so it has the totals. */
export function listExportSamples({ samples, segments }: Timeline): ExportSample[] {
  const finish = segments.at(-1)?.end;
  if (!finish) return [];
  const lastIndex = samples.distanceM.length - 1;
  const finishSecond = Math.ceil(finish.seconds - EPSILON);
  let segmentIndex = 0;

  return Array.from({ length: finishSecond + 1 }, (_, second) => {
    const index = Math.min(second, lastIndex);
    const point =
      second === finishSecond
        ? finish
        : { seconds: second, distanceM: samples.distanceM[index] ?? 0 };
    while (point.seconds > (segments[segmentIndex]?.end.seconds ?? Infinity)) segmentIndex++;
    return {
      ...point,
      speedMps: samples.speedMps[index] ?? 0,
      spm: samples.spm[index] ?? 0,
      powerW: samples.powerW[index] ?? null,
      hr: samples.hr[index] ?? null,
      kind: segments[segmentIndex]?.kind ?? "work",
    };
  });
}
