import { getCalendarDay } from "@/domain/history/calendarDay";
import { WATCH_START_EPOCH_MS } from "@test/fakes/fakeWatchPlatform";
import type { LiveStats, PhoneContext } from "@watch/messages";

export function buildPhoneContext(overrides: Partial<PhoneContext> = {}): PhoneContext {
  return {
    wrist: "left",
    autoPause: true,
    weightKg: 75,
    baseline: null,
    usualStrokeLengthM: 5.5,
    epochDay: getCalendarDay(WATCH_START_EPOCH_MS, 60),
    todayDistanceM: 0,
    acknowledgedSessionIds: [],
    ...overrides,
  };
}

export function buildLiveStats(overrides: Partial<LiveStats> = {}): LiveStats {
  return {
    state: "running",
    movingSeconds: 120,
    distanceM: 480,
    strokes: 80,
    paceSeconds: 124,
    averagePaceSeconds: 125,
    spm: 40,
    hr: null,
    activeKcal: null,
    segment: null,
    ...overrides,
  };
}
