import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FittedNumber } from "@/components/FittedNumber";
import { PressableOpacity } from "@/components/PressableOpacity";
import type { CalendarDay } from "@/domain/history/calendarDay";
import type { NewRecord } from "@/domain/personalBests/currentBests";
import { isTimeKind, TIME_KIND_DISTANCES_M } from "@/domain/personalBests/personalBest";
import { formatRelativeDay } from "@/format/dates";
import { getMetersQuantity } from "@/format/quantities";
import { formatBestValue, formatImprovement } from "@/format/records";
import { joinDetails } from "@/format/sessions";
import { spacing } from "@/theme/metrics";

import { ShareRecordButton } from "./ShareRecordButton";
import { useRaceSetup } from "./useRaceSetup";

interface NewestRecordCardProps {
  record: NewRecord;
  today: CalendarDay;
}

export function NewestRecordCard({
  record: { best, previous },
  today,
}: NewestRecordCardProps): ReactElement {
  const { t } = useTranslation("records");
  const navigation = useNavigation();
  const openRaceSetup = useRaceSetup(best.source);
  const { kind } = best;
  const quantity = isTimeKind(kind)
    ? { value: formatBestValue(best) }
    : getMetersQuantity(best.value, best.distanceEstimated);
  const details = joinDetails(
    previous !== undefined && formatImprovement(best, previous),
    best.isFromLongerSession && t("fromLongerSession"),
  );

  return (
    <Card highlighted style={styles.card} testID="newest-record">
      <AppText variant="label" color="personalBest" style={styles.label}>
        {joinDetails(t("newest"), formatRelativeDay(best.day, today, "dayMonth"))}
      </AppText>
      <View style={styles.row}>
        <PressableOpacity
          onPress={() => navigation.navigate("SessionDetail", { sessionId: best.sessionId })}
          style={styles.record}
        >
          <AppText variant="bodyStrong">{t(`kinds.${kind}`)}</AppText>
          <FittedNumber {...quantity} />
        </PressableOpacity>
        {isTimeKind(kind) && (
          <Button
            label={t("race")}
            icon="flag"
            variant="accent"
            size="small"
            style={styles.raceButton}
            onPress={() => openRaceSetup(TIME_KIND_DISTANCES_M[kind])}
          />
        )}
      </View>
      {details !== "" && (
        <AppText variant="small" color="textMuted">
          {details}
        </AppText>
      )}
      <View style={styles.share}>
        <ShareRecordButton best={best} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.md },
  label: { marginRight: spacing.xxl },
  share: { position: "absolute", top: spacing.xxs, right: spacing.xxs },
  record: { flex: 1 },
  raceButton: { paddingHorizontal: spacing.lg },
});
