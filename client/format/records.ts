import { isSameYear, type CalendarDay } from "@/domain/history/calendarDay";
import { FIRST_SESSION_MILESTONE_M, MARATHON_MILESTONE_M } from "@/domain/history/milestones";
import {
  isTimeKind,
  roundValue,
  TIME_KIND_DISTANCES_M,
  type PersonalBest,
} from "@/domain/personalBests/personalBest";
import { i18n } from "@/locales/i18n";

import { formatDay, formatRelativeDay } from "./dates";
import { formatPreciseDuration } from "./durations";
import { formatTenths } from "./numbers";
import { formatMeters, markEstimate } from "./quantities";

/** "7:52.4", "≈8:10.0" or "12,040 m" */
export function formatBestValue({ kind, value, distanceEstimated }: PersonalBest): string {
  return isTimeKind(kind)
    ? markEstimate(formatPreciseDuration(value), distanceEstimated)
    : formatMeters(value, distanceEstimated);
}

/** "500 m best 1:46.3" or "Longest session" */
export function formatBestBadge(best: PersonalBest): string {
  if (!isTimeKind(best.kind)) return i18n.t(`records:kinds.${best.kind}`);
  const distance = formatMeters(TIME_KIND_DISTANCES_M[best.kind]);
  return i18n.t("records:badge", { distance, time: formatBestValue(best) });
}

/** "Today" or "2 Jan"; for the 14-day total, "Ended 10 Jan". */
export function formatBestDate({ kind, day }: PersonalBest, today: CalendarDay): string {
  if (kind !== "rolling14d") return formatRelativeDay(day, today, "dayMonth");
  if (day === today) return i18n.t("records:periodEndsToday");
  const date = formatDay(day, isSameYear(day, today) ? "dayMonth" : "dayMonthYear");
  return i18n.t("records:periodEnded", { date });
}

/** "6.5 s faster than before" or "1,200 m further than before", from the displayed values. */
export function formatImprovement(best: PersonalBest, previous: PersonalBest): string {
  const difference = roundValue(best.kind, best.value) - roundValue(previous.kind, previous.value);
  return isTimeKind(best.kind)
    ? i18n.t("records:faster", { seconds: formatTenths(-difference) })
    : i18n.t("records:further", { distance: formatMeters(difference) });
}

/** "First session", "A marathon", "100 km" or "2 million meters" */
export function formatMilestone(distanceM: number): string {
  if (distanceM === FIRST_SESSION_MILESTONE_M) return i18n.t("records:milestones.firstSession");
  if (distanceM === MARATHON_MILESTONE_M) return i18n.t("records:milestones.marathon");
  return distanceM < 1_000_000
    ? i18n.t("records:milestones.kilometers", { kilometers: distanceM / 1000 })
    : i18n.t("records:milestones.millions", { millions: distanceM / 1_000_000 });
}
