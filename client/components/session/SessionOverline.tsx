import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { getSessionDay } from "@/domain/history/calendarDay";
import type { Session } from "@/domain/session/session";
import { formatRelativeDay } from "@/format/dates";
import { joinDetails } from "@/format/sessions";
import { useFormatters } from "@/format/useFormatters";
import { useToday } from "@/hooks/useToday";

/** "Today · 07:12 · Monitor", above a session's title. */
export function SessionOverline({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { formatStartTime } = useFormatters();
  const today = useToday();
  return (
    <AppText variant="label" color="textMuted">
      {joinDetails(
        formatRelativeDay(getSessionDay(session), today),
        formatStartTime(session),
        session.logbookId === null ? t(`sources.${session.source}`) : t("session.imported"),
        session.distanceEstimated && t("session.estimated"),
      )}
    </AppText>
  );
}
