// A PM5 resets its counters between two status packets. The tail is the motion from the last
// reading up to that reset, which no status packet shows.
import { EPSILON } from "@/domain/session/arithmetic";
import { MAX_BRIDGED_GAP_SECONDS } from "@/domain/session/timeline";

import { type CounterChange, type DistanceCounter, MAX_LATENCY_SECONDS } from "./distanceCounter";
import type { Step } from "./progress";
import type { Recording } from "./recording";

const MAX_TAIL_M = 30;

/** A total describes the counter reset that lies within this time of it, on either side. */
export const TOTAL_WINDOW_MS = 5_000;

/** How far `totalM` lies beyond the last reading, or 0 if that is negative or implausible. */
export function getMissedDistanceM(totalM: number, lastReadingM: number): number {
  const missedM = totalM - lastReadingM;
  return missedM > 0 && missedM <= MAX_TAIL_M ? missedM : 0;
}

/** The total that has arrived ahead of its reset, unless it has expired by `nowMs`. */
export function getEarlyTotal(
  { earlyTotal }: DistanceCounter,
  nowMs: number,
): DistanceCounter["earlyTotal"] {
  return earlyTotal && nowMs - earlyTotal.atMs <= TOTAL_WINDOW_MS ? earlyTotal : null;
}

/** Whether the athlete was skiing from one interval into the next, with no gap in the readings. */
export function isMovingAtReset({ previous, wallSeconds }: CounterChange): boolean {
  return previous.isIntervalWorkout && previous.isRising && wallSeconds <= MAX_BRIDGED_GAP_SECONDS;
}

/** The counter's values at its reset, as far as a total or the interval's goal gives them. */
function getKnownEnd({ previous, current }: CounterChange): Partial<Step> {
  const total = getEarlyTotal(previous, current.readAtMs);
  // Without a rest, the counters reset exactly at the goal.
  const isBackToBack =
    previous.isIntervalWorkout && previous.phase === "work" && current.phase === "work";
  if (!isBackToBack) return { distanceM: total?.distanceM };
  const { goal } = previous;
  return {
    distanceM: total?.distanceM ?? (goal?.unit === "meters" ? goal.amount : undefined),
    seconds: goal?.unit === "seconds" ? goal.amount : total?.workSeconds,
  };
}

/** Prefers the monitor's values to the packets' arrival times, which include Bluetooth latency. */
function getTailSeconds(change: CounterChange, speedMps: number): number {
  const { previous, current, wallSeconds, monitorSeconds } = change;
  const end = getKnownEnd(change);
  let seconds = Infinity;
  if (end.seconds !== undefined) {
    seconds = end.seconds - (previous.elapsedSeconds ?? 0);
  } else if (end.distanceM !== undefined && previous.phase === current.phase && speedMps > 0) {
    seconds = (end.distanceM - previous.distanceM) / speedMps;
  }
  const isPlausible = seconds <= wallSeconds + MAX_LATENCY_SECONDS;
  return Math.max(0, isPlausible ? seconds : wallSeconds - (monitorSeconds ?? 0));
}

/** The tail at the reset that `change` describes. */
export function getTail({ strokeValues }: Recording, change: CounterChange): Step {
  const { previous, current } = change;
  const speedMps = strokeValues.derivedSpeedMps ?? 0;
  const seconds = isMovingAtReset(change) ? getTailSeconds(change, speedMps) : 0;
  // Rounded down like the monitor's totals, because a total that follows can only add distance.
  const estimatedEndM =
    current.phase === "work" ? Math.floor(previous.distanceM + speedMps * seconds + EPSILON) : 0;
  const endM = getKnownEnd(change).distanceM ?? estimatedEndM;
  return { seconds, distanceM: getMissedDistanceM(endM, previous.distanceM) };
}
