import { clamp, sumBy } from "./arithmetic";
import type { Segment, Timeline, TimelinePoint } from "./timeline";

export function getWorkSegments({ segments }: Pick<Timeline, "segments">): Segment[] {
  return segments.filter(({ kind }) => kind === "work");
}

/** The moving time and the distance between two points. */
export function getLength({ start, end }: Pick<Segment, "start" | "end">): TimelinePoint {
  return { seconds: end.seconds - start.seconds, distanceM: end.distanceM - start.distanceM };
}

/** `movingSeconds` plus the duration of the pauses before that moving time. */
export function getElapsedSeconds({ pauses }: Timeline, movingSeconds: number): number {
  const earlierPauses = pauses.filter(({ position }) => position.seconds < movingSeconds);
  return movingSeconds + sumBy(earlierPauses, (pause) => pause.durationSeconds);
}

/** The samples of `column` after `startSeconds`, up to and including `endSeconds`. */
export function sliceColumn<Value>(
  column: readonly Value[],
  startSeconds: number,
  endSeconds: number,
): Value[] {
  return column.slice(Math.floor(startSeconds) + 1, Math.floor(endSeconds) + 1);
}

/** The start and the end of a period of moving time. */
export type SecondsRange = [startSeconds: number, endSeconds: number];

/** The samples of `column` in each of `ranges`, as one array. */
export function sliceColumnRanges<Value>(
  column: readonly Value[],
  ranges: readonly SecondsRange[],
): Value[] {
  // `concat` copies whole arrays, where `flatMap` visits each sample.
  const emptyColumn: Value[] = [];
  return emptyColumn.concat(...ranges.map(([start, end]) => sliceColumn(column, start, end)));
}

/** The distance at a moving time, interpolated. A time outside the session gives its nearer end. */
export function getDistanceAt({ samples, segments }: Timeline, seconds: number): number {
  const end = segments.at(-1)?.end ?? { seconds: 0, distanceM: 0 };
  if (seconds >= end.seconds) return end.distanceM;
  const second = Math.max(0, Math.floor(seconds));
  const beforeM = samples.distanceM[second] ?? end.distanceM;
  const afterM = samples.distanceM[second + 1] ?? end.distanceM;
  const fraction = (seconds - second) / Math.min(1, end.seconds - second);
  return beforeM + clamp(fraction, 0, 1) * (afterM - beforeM);
}
