import { useTranslation } from "react-i18next";

import { isTimeKind } from "@/domain/personalBests/personalBest";
import { formatPreciseDuration } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { formatMeters, markEstimate } from "@/format/quantities";
import type { ScoreKind } from "@shared/plausibility";
import type { LeaderboardEntry, ScoreSource } from "@shared/scores";

export interface EntryProps {
  entry: LeaderboardEntry;
  kind: ScoreKind;
  source: ScoreSource;
}

interface EntryText {
  rank: string;
  nickname: string;
  value: string;
  /** The other three in one phrase, for screen readers. */
  label: string;
}

export function useEntryText({ entry, kind, source }: EntryProps): EntryText {
  const { t } = useTranslation(["leaderboards", "common"]);
  const isEstimated = source === "watch";
  const parts = {
    rank: formatInteger(entry.rank),
    nickname: entry.isOwn ? t("common:you") : entry.nickname,
    value: isTimeKind(kind)
      ? markEstimate(formatPreciseDuration(entry.value), isEstimated)
      : formatMeters(entry.value, isEstimated),
  };
  return { ...parts, label: t("entry", parts) };
}
