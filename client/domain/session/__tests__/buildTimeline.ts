import type { Timeline } from "../timeline";

/** One work segment, with one second at each of `speedsMps`. */
export function buildTimeline(speedsMps: number[], overrides: Partial<Timeline> = {}): Timeline {
  let totalM = 0;
  const speedMps = [0, ...speedsMps];
  const distanceM = speedMps.map((speed) => (totalM += speed));
  const start = { seconds: 0, distanceM: 0 };
  const end = { seconds: speedsMps.length, distanceM: totalM };
  return {
    samples: {
      distanceM,
      speedMps,
      spm: speedMps.map((speed) => 10 * speed),
      powerW: speedMps.map(() => null),
      hr: speedMps.map(() => null),
    },
    segments: [{ kind: "work", start, end, strokes: 0, plan: null }],
    pauses: [],
    gaps: [],
    motionEdges: [],
    unfinishedPlan: [],
    ...overrides,
  };
}

export function holdSpeed(seconds: number, speedMps: number): number[] {
  return Array(seconds).fill(speedMps);
}
