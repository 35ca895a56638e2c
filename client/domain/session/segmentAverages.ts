import { getMean, sumBy } from "./arithmetic";
import { getPaceSeconds, getStrokeRate } from "./pace";
import type { Segment, Timeline, TimelinePoint } from "./timeline";
import { getLength, sliceColumn } from "./timelineLookup";

export interface SegmentAverages extends TimelinePoint {
  paceSeconds: number | null;
  spm: number;
  powerW: number | null;
  hr: number | null;
}

/** The total length of `segments`, and the averages over their time. */
export function getSegmentAverages(
  { samples }: Timeline,
  segments: readonly Segment[],
): SegmentAverages {
  const lengths = segments.map(getLength);
  const seconds = sumBy(lengths, (length) => length.seconds);
  const distanceM = sumBy(lengths, (length) => length.distanceM);
  const strokes = sumBy(segments, (segment) => segment.strokes);
  const getColumnMean = (column: (number | null)[]): number | null =>
    getMean(segments.flatMap(({ start, end }) => sliceColumn(column, start.seconds, end.seconds)));
  return {
    seconds,
    distanceM,
    paceSeconds: getPaceSeconds(seconds, distanceM),
    spm: getStrokeRate(seconds, strokes),
    powerW: getColumnMean(samples.powerW),
    hr: getColumnMean(samples.hr),
  };
}
