import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getSessionDay } from "@/domain/history/calendarDay";
import type { Session } from "@/domain/session/session";
import { formatDay } from "@/format/dates";
import { formatDurationInWords } from "@/format/durations";
import { formatMeters } from "@/format/quantities";
import { formatSessionTitle, joinDetails } from "@/format/sessions";

import { PreviewList } from "./PreviewList";

const INITIAL_ROW_COUNT = 5;

export function SessionPreview({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const { t } = useTranslation("data");
  return (
    <PreviewList
      label={t("transfer.sessions")}
      items={sessions}
      initialRowCount={INITIAL_ROW_COUNT}
      getRow={(session) => ({
        title: formatSessionTitle(session),
        subtitle: joinDetails(
          formatDay(getSessionDay(session), "dayMonthYear"),
          formatDurationInWords(session.movingSeconds),
        ),
        value: formatMeters(session.distanceM, session.distanceEstimated),
      })}
    />
  );
}
