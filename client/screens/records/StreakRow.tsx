import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { getStreak } from "@/domain/history/streak";
import type { Session } from "@/domain/session/session";
import { useFirstWeekday } from "@/hooks/useFirstWeekday";
import { useToday } from "@/hooks/useToday";

export function StreakRow({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const { t } = useTranslation("records");
  const streak = getStreak(sessions, useToday(), useFirstWeekday());
  const hasStreak = streak.currentWeekCount > 0;

  function getSubtitle(): string {
    if (!streak.includesCurrentWeek) return t(hasStreak ? "streak.keep" : "streak.start");
    return streak.currentWeekCount === streak.longestWeekCount
      ? t("streak.isLongest")
      : t("streak.longest", { count: streak.longestWeekCount });
  }

  return (
    <ListRow
      leading={<IconTile icon="zap" color={hasStreak ? "accentText" : "textSubtle"} />}
      title={hasStreak ? t("streak.title", { count: streak.currentWeekCount }) : t("streak.none")}
      subtitle={getSubtitle()}
    />
  );
}
