import { getMean, sumBy } from "./arithmetic";
import { getPaceSeconds, getStrokeRate } from "./pace";
import type { Segment, Timeline, TimelinePoint } from "./timeline";
import { getLength, sliceColumnRanges, type SecondsRange } from "./timelineLookup";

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
  const ranges = segments.map(({ start, end }): SecondsRange => [start.seconds, end.seconds]);
  return {
    seconds,
    distanceM,
    paceSeconds: getPaceSeconds(seconds, distanceM),
    spm: getStrokeRate(seconds, strokes),
    powerW: getMean(sliceColumnRanges(samples.powerW, ranges)),
    hr: getMean(sliceColumnRanges(samples.hr, ranges)),
  };
}
