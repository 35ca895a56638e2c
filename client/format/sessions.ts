import type { Session } from "@/domain/session/session";
import { i18n } from "@/locales/i18n";

import { getStartTimeOfDay } from "./dates";
import { formatMeters } from "./quantities";

function getDayPeriod(hours: number): "morning" | "afternoon" | "evening" | "night" {
  if (hours < 4 || hours >= 22) return "night";
  if (hours < 12) return "morning";
  return hours < 17 ? "afternoon" : "evening";
}

/** The athlete's title, or else one from the kind of session or its time of day. */
export function formatSessionTitle(session: Session): string {
  const { title, arcadeTarget, intervalCount } = session;
  if (title !== "") return title;
  if (arcadeTarget !== null) {
    return i18n.t("session.titles.race", { distance: formatMeters(arcadeTarget) });
  }
  if (intervalCount > 1) return i18n.t("session.titles.intervals", { intervalCount });
  return i18n.t(`session.titles.${getDayPeriod(getStartTimeOfDay(session).hours)}`);
}

/** "07:12 · 8 min". Parts that are false, null or empty are left out. */
export function joinDetails(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(" · ");
}
