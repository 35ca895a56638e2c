import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChartKey } from "@/components/charts/ChartKey";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { getSessionDay, type CalendarDay } from "@/domain/history/calendarDay";
import { formatRelativeDay } from "@/format/dates";
import { formatPreciseDuration } from "@/format/durations";
import { formatMeters } from "@/format/quantities";
import { formatSessionTitle, joinDetails } from "@/format/sessions";
import { spacing } from "@/theme/metrics";

import type { ComparedSession } from "./comparedSessions";

interface ComparedSessionRowProps {
  item: ComparedSession;
  today: CalendarDay;
  onRemove?: () => void;
}

export function ComparedSessionRow({
  item: { session, letter, ...lineStyle },
  today,
  onRemove,
}: ComparedSessionRowProps): ReactElement {
  const { t } = useTranslation("analysis");
  const title = formatSessionTitle(session);
  const date = formatRelativeDay(getSessionDay(session), today, "dayMonth");
  return (
    <ListRow
      leading={<ChartKey symbol="line" label={letter} {...lineStyle} />}
      title={title}
      subtitle={date}
      value={formatPreciseDuration(session.workSeconds)}
      valueCaption={formatMeters(session.workDistanceM, session.distanceEstimated)}
      trailing={
        onRemove && (
          <View style={styles.remove}>
            <IconButton
              icon="x"
              color="textSubtle"
              label={t("compare.remove", { session: joinDetails(title, date) })}
              onPress={onRemove}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  remove: { marginHorizontal: -spacing.md },
});
