// Reconstructs the timing of a capture without times from the monitor's own clock.
import type { MonitorSample } from "@/domain/recording/monitorSample";

import { getMedian } from "./median";

/** The PM5's default, for a monitor that sends no clock. */
const DEFAULT_STATUS_PERIOD_MS = 500;

/** Packets that outlast the clock's step by this much mean that the clock stood still. */
const STANDSTILL_MS = 2_000;

/** The status packets up to and including the one at which the monitor's clock advances. */
interface ClockStep {
  packetCount: number;
  /** 0 for the packets after the clock's last step. */
  durationMs: number;
}

function isStatus(sample: MonitorSample | null): sample is MonitorSample {
  return sample?.distanceM !== undefined;
}

function findClockSteps(statuses: MonitorSample[]): ClockStep[] {
  const steps: ClockStep[] = [];
  let packetCount = 0;
  statuses.slice(1).forEach((status, index) => {
    const previous = statuses[index] ?? status;
    const isReset = (status.distanceM ?? 0) < (previous.distanceM ?? 0);
    const seconds = (status.elapsedSeconds ?? 0) - (isReset ? 0 : (previous.elapsedSeconds ?? 0));
    packetCount++;
    if (seconds <= 0) return;
    steps.push({ packetCount, durationMs: seconds * 1_000 });
    packetCount = 0;
  });
  return [...steps, { packetCount, durationMs: 0 }];
}

function getMedianPeriodMs(steps: ClockStep[]): number {
  const periodsMs = steps
    .filter(({ durationMs }) => durationMs > 0)
    .map(({ packetCount, durationMs }) => durationMs / packetCount);
  return getMedian(periodsMs) ?? DEFAULT_STATUS_PERIOD_MS;
}

/** The time from the previous packet to each of `samples`. Only status packets take time. */
export function estimateIntervalsMs(samples: (MonitorSample | null)[]): number[] {
  const steps = findClockSteps(samples.filter(isStatus));
  const periodMs = getMedianPeriodMs(steps);
  const statusIntervalsMs = steps.flatMap(({ packetCount, durationMs }) => {
    const isStandstill = durationMs === 0 || packetCount * periodMs > durationMs + STANDSTILL_MS;
    return Array<number>(packetCount).fill(isStandstill ? periodMs : durationMs / packetCount);
  });
  // The first status packet starts the capture's time.
  statusIntervalsMs.unshift(0);
  let statusIndex = 0;
  return samples.map((sample) => (isStatus(sample) ? (statusIntervalsMs[statusIndex++] ?? 0) : 0));
}
