import type { RaceResult } from "@/domain/race/result";
import { getPosition } from "@/domain/race/standing";
import type { RaceGhost } from "@/domain/session/session";
import { i18n } from "@/locales/i18n";

import { formatInteger, formatTenths } from "./numbers";
import { formatMeters } from "./quantities";

/** "+12", "−3" or "0" */
export function formatGap(gapM: number): string {
  const sign = { ahead: "+", level: "", behind: "−" }[getPosition(gapM)];
  return sign + formatInteger(Math.abs(gapM));
}

/** The friend's nickname, or "Ghost". */
export function formatGhostName({ nickname }: RaceGhost): string {
  return nickname ?? i18n.t("race:ghost");
}

/** "You beat your ghost" */
export function formatResultTitle({ outcome, ghost: { nickname } }: RaceResult): string {
  return nickname !== null && (outcome === "won" || outcome === "lost")
    ? i18n.t(`race:result.friendTitle.${outcome}`, { nickname })
    : i18n.t(`race:result.title.${outcome}`);
}

/** With a no-break space, so that a line never starts with the unit. */
function formatUnbrokenMeters(distanceM: number, isEstimated = false): string {
  return formatMeters(distanceM, isEstimated).replace(" ", "\u00a0");
}

/** "6.5 s and 27 m ahead over 2,000 m." */
export function formatResultMargin(result: RaceResult, isEstimated: boolean): string {
  const { outcome, athleteM, ghostM } = result;
  const distance = formatUnbrokenMeters(result.distanceM);
  const gapM = Math.abs(athleteM - ghostM);
  if (outcome === "stopped") {
    return i18n.t(`race:result.stopped.${getPosition(athleteM - ghostM)}`, {
      position: formatUnbrokenMeters(Math.floor(athleteM), isEstimated),
      gap: formatUnbrokenMeters(gapM, isEstimated),
      distance,
    });
  }
  // A margin of 0.1 s is less than half a meter, and must not read as 0 m.
  const gap = formatUnbrokenMeters(Math.max(1, gapM), isEstimated);
  const seconds = formatTenths(result.marginSeconds);
  return i18n.t(`race:result.${outcome}`, { seconds, gap, distance });
}
