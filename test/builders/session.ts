import type { Session } from "@/domain/session/session";

/** A saved 5,000 m monitor session of 20 minutes. Work and the end time follow the overrides. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  const {
    startedAt = "2026-03-10T07:00:00.000Z",
    movingSeconds = 1200,
    distanceM = 5000,
    source = "monitor",
  } = overrides;
  return {
    id: "session-1",
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + movingSeconds * 1000).toISOString(),
    utcOffsetMinutes: 0,
    source,
    mode: "free",
    arcadeTarget: null,
    ghost: null,
    state: "saved",
    movingSeconds,
    distanceM,
    workSeconds: movingSeconds,
    workDistanceM: distanceM,
    intervalCount: 1,
    strokes: 760,
    avgSpm: 38,
    avgPowerW: source === "monitor" ? 203 : null,
    kcal: 327,
    avgHr: null,
    maxHr: null,
    dragFactor: null,
    fastestWindows: {},
    title: "",
    note: "",
    healthWorkoutId: null,
    distanceEstimated: source === "watch",
    logbookId: null,
    ...overrides,
  };
}
