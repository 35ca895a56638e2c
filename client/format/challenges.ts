import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { getCalendarDay } from "@/domain/history/calendarDay";
import { getStanding } from "@/domain/leaderboard/challenges";
import { getErrorCode } from "@/domain/leaderboard/requestError";
import { i18n } from "@/locales/i18n";
import type { Clock } from "@/services/clock/clock";
import type { Challenge } from "@shared/challenges";

import { formatDay } from "./dates";
import { formatTenths } from "./numbers";

/** "6 days left", "30 hours left" or "Ended 10 Jan" */
export function formatChallengePeriod(endsAt: string, clock: Clock): string {
  const endMs = Date.parse(endsAt);
  const remainingMs = endMs - clock.getEpochMs();
  if (remainingMs <= 0) {
    const date = formatDay(getCalendarDay(endMs, clock.getUtcOffsetMinutes()), "dayMonth");
    return i18n.t("challenges:period.ended", { date });
  }
  return remainingMs < 2 * millisecondsInDay
    ? i18n.t("challenges:period.hours", { count: Math.ceil(remainingMs / millisecondsInHour) })
    : i18n.t("challenges:period.days", { count: Math.round(remainingMs / millisecondsInDay) });
}

/** "You lead" */
export function formatStanding(challenge: Challenge): string {
  return i18n.t(`challenges:standings.${getStanding(challenge)}`);
}

/** "by 2.5 s", or null without two different times. */
export function formatMargin(challenge: Challenge): string | null {
  const ownSeconds = challenge.self.bestSeconds;
  const opponentSeconds = challenge.opponent?.bestSeconds ?? null;
  if (ownSeconds === null || opponentSeconds === null || ownSeconds === opponentSeconds) {
    return null;
  }
  const seconds = formatTenths(Math.abs(ownSeconds - opponentSeconds));
  return i18n.t("challenges:margin", { seconds });
}

export function formatChallengeError(error: unknown): string {
  const code = getErrorCode(error);
  switch (code) {
    case "challenge_not_found":
    case "challenge_taken":
    case "challenge_ended":
    case "own_challenge":
    case "too_many_challenges":
    case "rate_limited":
      return i18n.t(`challenges:errors.${code}`);
    default:
      return i18n.t("challenges:errors.other");
  }
}
