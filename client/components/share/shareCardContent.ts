import { getSessionDay, type CalendarDay } from "@/domain/history/calendarDay";
import type { Milestone } from "@/domain/history/milestones";
import { sortOldestFirst } from "@/domain/history/sessionOrder";
import { ROLLING_PERIOD_DAYS, sumSessions } from "@/domain/history/totals";
import {
  isTimeKind,
  TIME_KIND_DISTANCES_M,
  type PersonalBest,
} from "@/domain/personalBests/personalBest";
import { getRaceResult } from "@/domain/race/result";
import { getAveragePaceSeconds, getPaceSeconds } from "@/domain/session/pace";
import type { Session } from "@/domain/session/session";
import { formatDay } from "@/format/dates";
import {
  formatDuration,
  formatDurationInWords,
  formatPreciseDuration,
  formatPrecisePace,
} from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { formatMeters, getMetersQuantity, markEstimate } from "@/format/quantities";
import { formatBestValue, formatMilestone } from "@/format/records";
import { formatSessionTitle } from "@/format/sessions";
import { i18n } from "@/locales/i18n";

interface CardStat {
  value: string;
  label: string;
}

/** The text of a share card. */
export interface ShareCardContent {
  label: string;
  title: string;
  headline: { value: string; unit?: string };
  stats: CardStat[];
  date: string;
  isEstimated: boolean;
}

function formatCardDate(day: CalendarDay): string {
  return formatDay(day, "dayMonthYear");
}

function getPaceStat(paceSeconds: number | null, isEstimated: boolean): CardStat {
  const value = markEstimate(formatPrecisePace(paceSeconds), isEstimated);
  return { value, label: i18n.t("common:captions.pace") };
}

/** Stroke rate and power, as far as they were measured. */
function listEffortStats({ avgSpm, avgPowerW }: Session): CardStat[] {
  return [
    { amount: avgSpm, label: i18n.t("units.spm") },
    { amount: avgPowerW, label: i18n.t("common:captions.watts") },
  ].flatMap(({ amount, label }) => (amount ? { value: formatInteger(amount), label } : []));
}

/** A finished race leads with its time, and any other session with its distance. */
export function buildSessionCard(session: Session): ShareCardContent {
  const isEstimated = session.distanceEstimated;
  const stats = [
    getPaceStat(getAveragePaceSeconds(session), isEstimated),
    ...listEffortStats(session),
  ];
  const card = {
    label: i18n.t("share:card.session"),
    title: formatSessionTitle(session),
    date: formatCardDate(getSessionDay(session)),
    isEstimated,
  };
  const result = getRaceResult(session, null);
  if (result && result.outcome !== "stopped") {
    const distance = formatMeters(result.distanceM);
    const label = i18n.t(result.outcome === "won" ? "share:card.raceWon" : "share:card.race", {
      distance,
    });
    const value = markEstimate(formatPreciseDuration(result.seconds), isEstimated);
    return { ...card, label, headline: { value }, stats };
  }
  const time = {
    value: formatDuration(session.movingSeconds),
    label: i18n.t("common:captions.time"),
  };
  const headline = getMetersQuantity(session.distanceM, isEstimated);
  return { ...card, headline, stats: [time, ...stats] };
}

function listRecordStats(best: PersonalBest, session: Session | undefined): CardStat[] {
  const { kind, value, distanceEstimated } = best;
  if (kind === "rolling14d") {
    const dailyMean = getMetersQuantity(value / ROLLING_PERIOD_DAYS, distanceEstimated);
    return [{ value: dailyMean.value, label: i18n.t("share:card.perDay") }];
  }
  if (!isTimeKind(kind)) return session ? buildSessionCard(session).stats : [];
  const pace = getPaceStat(getPaceSeconds(value, TIME_KIND_DISTANCES_M[kind]), distanceEstimated);
  // The averages of a longer session do not describe the window.
  return session && !best.isFromLongerSession ? [pace, ...listEffortStats(session)] : [pace];
}

export function buildRecordCard(
  best: PersonalBest,
  sessions: readonly Session[],
): ShareCardContent {
  const { kind, distanceEstimated } = best;
  return {
    label: i18n.t("common:session.record"),
    title: isTimeKind(kind)
      ? i18n.t("share:card.timeTitle", { distance: formatMeters(TIME_KIND_DISTANCES_M[kind]) })
      : i18n.t(`records:kinds.${kind}`),
    headline: isTimeKind(kind)
      ? { value: formatBestValue(best) }
      : getMetersQuantity(best.value, distanceEstimated),
    stats: listRecordStats(
      best,
      sessions.find(({ id }) => id === best.sessionId),
    ),
    date: formatCardDate(best.day),
    isEstimated: distanceEstimated,
  };
}

/** Shows the lifetime totals as they stood after the session that reached `milestone`. */
export function buildMilestoneCard(
  milestone: Milestone,
  sessions: readonly Session[],
): ShareCardContent {
  const ordered = sortOldestFirst(sessions);
  const lastIndex = ordered.findIndex(({ id }) => id === milestone.sessionId);
  const totals = sumSessions(ordered.slice(0, lastIndex + 1));
  const count = totals.sessionCount;
  return {
    label: i18n.t("share:card.milestone"),
    title: formatMilestone(milestone.distanceM),
    headline: getMetersQuantity(totals.distanceM, totals.distanceEstimated),
    stats: [
      { value: formatInteger(count), label: i18n.t("share:card.sessions", { count }) },
      { value: formatDurationInWords(totals.movingSeconds), label: i18n.t("common:captions.time") },
    ],
    date: formatCardDate(milestone.day),
    isEstimated: totals.distanceEstimated,
  };
}
