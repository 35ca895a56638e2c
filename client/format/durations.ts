import { minutesInHour, secondsInHour, secondsInMinute } from "date-fns/constants";

import { i18n } from "@/locales/i18n";

import { formatInteger, isPresent, MISSING_VALUE, padTwoDigits } from "./numbers";

/** "12:26" or "3:59:59". Fractions are cut off, as on a stopwatch. */
export function formatDuration(seconds: number | null): string {
  if (!isPresent(seconds)) return MISSING_VALUE;
  const wholeSeconds = Math.floor(Math.max(seconds, 0));
  const hours = Math.floor(wholeSeconds / secondsInHour);
  const minutes = Math.floor((wholeSeconds % secondsInHour) / secondsInMinute);
  const secondsText = padTwoDigits(wholeSeconds % secondsInMinute);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${secondsText}`
    : `${minutes}:${secondsText}`;
}

/** "7:52.4", rounded to a tenth of a second. */
export function formatPreciseDuration(seconds: number | null): string {
  if (!isPresent(seconds)) return MISSING_VALUE;
  const tenths = Math.round(Math.max(seconds, 0) * 10);
  return `${formatDuration(tenths / 10)}.${tenths % 10}`;
}

/** "45 s", "23 min" or "1 h 5 min", for use beside a time of day. */
export function formatDurationInWords(seconds: number): string {
  if (seconds < secondsInMinute) {
    return i18n.t("duration.seconds", { seconds: Math.floor(seconds) });
  }
  const totalMinutes = Math.round(seconds / secondsInMinute);
  const minutes = totalMinutes % minutesInHour;
  if (totalMinutes < minutesInHour) return i18n.t("duration.minutes", { minutes });
  const hours = formatInteger(Math.floor(totalMinutes / minutesInHour));
  return minutes === 0
    ? i18n.t("duration.hours", { hours })
    : i18n.t("duration.hoursAndMinutes", { hours, minutes });
}

/** Speech engines read "2:08" as a time of day, so the units are spelled out. */
export function formatSpokenDuration(durationSeconds: number): string {
  const totalSeconds = Math.round(durationSeconds);
  const minutes = Math.floor(totalSeconds / secondsInMinute);
  const seconds = totalSeconds % secondsInMinute;
  return [
    minutes > 0 && i18n.t("coaching:split.minutes", { count: minutes }),
    seconds > 0 && i18n.t("coaching:split.seconds", { count: seconds }),
  ]
    .filter(Boolean)
    .join(" ");
}

// A flywheel that coasts to a stop yields arbitrarily slow paces.
function isDisplayablePace(paceSeconds: number | null): paceSeconds is number {
  return isPresent(paceSeconds) && paceSeconds > 0 && paceSeconds < secondsInHour;
}

/** "2:07", from seconds per 500 m. */
export function formatPace(paceSeconds: number | null): string {
  return isDisplayablePace(paceSeconds) ? formatDuration(Math.round(paceSeconds)) : MISSING_VALUE;
}

/** "2:09.5", from seconds per 500 m. */
export function formatPrecisePace(paceSeconds: number | null): string {
  return isDisplayablePace(paceSeconds) ? formatPreciseDuration(paceSeconds) : MISSING_VALUE;
}
