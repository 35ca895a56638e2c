import { getSessionDay } from "@/domain/history/calendarDay";
import { getDayTotals } from "@/domain/history/totals";
import { canSaveSession } from "@/domain/session/minimumLength";
import type { Session } from "@/domain/session/session";
import type { Settings } from "@/domain/settings/settings";
import { getUsualStrokeLengthM } from "@/domain/watch/usualStrokeLength";
import type { WatchSync } from "@/domain/watch/watchSync";
import type { Clock } from "@/services/clock/clock";
import { getToday } from "@/services/clock/today";
import type { PhoneContext } from "@watch/messages";

/** `reviewSession` awaits Save. The watch no longer counts it, so today's meters include it. */
export function buildPhoneContext(inputs: {
  clock: Clock;
  settings: Settings;
  healthWeightKg: number | null;
  sync: WatchSync;
  sessions: readonly Session[];
  reviewSession: Session | undefined;
}): PhoneContext {
  const { clock, settings, healthWeightKg, sync, sessions, reviewSession } = inputs;
  const today = getToday(clock);
  const isReviewCounted =
    reviewSession &&
    canSaveSession(reviewSession) &&
    getSessionDay(reviewSession) === today &&
    !sessions.some(({ id }) => id === reviewSession.id);
  return {
    wrist: settings.wrist,
    autoPause: settings.autoPause,
    weightKg: healthWeightKg ?? settings.weightKg,
    baseline: sync.baseline,
    usualStrokeLengthM: getUsualStrokeLengthM(sessions),
    epochDay: today,
    todayDistanceM:
      getDayTotals(sessions, today).distanceM + (isReviewCounted ? reviewSession.distanceM : 0),
    acknowledgedSessionIds: sync.acknowledgedSessionIds,
  };
}
