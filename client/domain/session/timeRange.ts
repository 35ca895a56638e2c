import type { Session } from "./session";

/** A period of the wall clock, in epoch milliseconds. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function getSessionPeriod({ startedAt, endedAt }: Session): TimeRange {
  return { startMs: Date.parse(startedAt), endMs: Date.parse(endedAt) };
}
