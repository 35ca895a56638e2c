import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AccessibilityProps } from "react-native";

import { getAveragePaceSeconds } from "@/domain/session/pace";
import type { Session } from "@/domain/session/session";
import { formatDurationInWords, formatPrecisePace } from "@/format/durations";
import { formatMeters } from "@/format/quantities";
import { formatSessionTitle, joinDetails } from "@/format/sessions";
import { useFormatters } from "@/format/useFormatters";

import { Icon, type IconName } from "./Icon";
import { ListRow } from "./ListRow";

interface SessionRowProps extends Pick<
  AccessibilityProps,
  "accessibilityActions" | "onAccessibilityAction"
> {
  session: Session;
  /** Precedes the start time, where no heading names the day. */
  dayLabel?: string;
  isRecord?: boolean;
  onPress: () => void;
  testID?: string;
}

function getSessionIcon(session: Session): IconName {
  if (session.logbookId !== null) return "download";
  if (session.mode === "arcade") return "flag";
  if (session.intervalCount > 1) return "repeat";
  return session.source === "watch" ? "watch" : "monitor";
}

export function SessionRow({
  session,
  dayLabel,
  isRecord = false,
  ...rowProps
}: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const startTime = useFormatters().formatStartTime(session);
  const title = formatSessionTitle(session);
  const details = joinDetails(
    dayLabel === undefined ? startTime : `${dayLabel} ${startTime}`,
    formatDurationInWords(session.movingSeconds),
    session.distanceEstimated && t("session.estimated"),
    session.logbookId !== null && t("session.imported"),
  );
  const distance = formatMeters(session.distanceM, session.distanceEstimated);
  const pace = `${formatPrecisePace(getAveragePaceSeconds(session))} ${t("units.pace")}`;

  return (
    <ListRow
      aria-label={joinDetails(title, isRecord && t("session.record"), details, distance, pace)}
      icon={getSessionIcon(session)}
      title={title}
      titleBadge={isRecord && <Icon name="award" size="small" color="personalBest" />}
      subtitle={details}
      value={distance}
      valueCaption={pace}
      hasChevron={false}
      {...rowProps}
    />
  );
}
