import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { SessionOverline } from "@/components/session/SessionOverline";
import type { RaceResult } from "@/domain/race/result";
import type { Session } from "@/domain/session/session";
import { formatDurationInWords } from "@/format/durations";
import { formatInteger } from "@/format/numbers";
import { formatMeters } from "@/format/quantities";
import { formatResultMargin, formatResultTitle } from "@/format/race";
import { formatSessionTitle } from "@/format/sessions";
import { spacing } from "@/theme/metrics";

interface SummaryHeadingProps {
  session: Session;
  /** Replaces the title and the totals. */
  raceResult: RaceResult | null;
  onClose: () => void;
}

export function SummaryHeading({
  session,
  raceResult,
  onClose,
}: SummaryHeadingProps): ReactElement {
  const { t } = useTranslation("summary");
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <SessionOverline session={session} />
        <AppText role="heading" variant="title">
          {raceResult ? formatResultTitle(raceResult) : formatSessionTitle(session)}
        </AppText>
        <AppText color="textMuted">
          {raceResult
            ? formatResultMargin(raceResult, session.distanceEstimated)
            : t("subtitle", {
                distance: formatMeters(session.distanceM, session.distanceEstimated),
                duration: formatDurationInWords(session.movingSeconds),
                strokes: formatInteger(session.strokes),
                count: session.strokes,
              })}
        </AppText>
      </View>
      <View style={styles.close}>
        <IconButton icon="x" label={t("reviewLater")} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "flex-start", marginRight: -spacing.md },
  text: { flex: 1, paddingTop: spacing.md },
  close: { marginTop: -spacing.xxs },
});
