import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { RidgeLine } from "@/components/art/RidgeLine";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { LoadingState } from "@/components/LoadingState";
import { getSessionDay } from "@/domain/history/calendarDay";
import { sumSessions } from "@/domain/history/totals";
import { formatDay } from "@/format/dates";
import { formatInteger } from "@/format/numbers";
import { joinQuantity } from "@/format/quantities";
import { useFormatters } from "@/format/useFormatters";
import { useAllSessions } from "@/hooks/useAllSessions";
import { useAppStore } from "@/hooks/useAppStore";
import { spacing } from "@/theme/metrics";

export function OverviewCard(): ReactElement {
  const { t } = useTranslation(["data", "common"]);
  const { getTotalQuantity } = useFormatters();
  const sessions = useAllSessions();
  const hasLoadFailed = useAppStore("history", (state) => state.hasLoadFailed);
  const loadAll = useAppStore("history", (state) => state.loadAll);

  if (!sessions) {
    const action = { label: t("common:actions.retry"), onPress: loadAll };
    if (hasLoadFailed) {
      return <Banner tone="error" message={t("overview.failed")} action={action} />;
    }
    return (
      <Card>
        <LoadingState label={t("overview.loading")} />
      </Card>
    );
  }

  const firstSession = sessions.at(-1);
  return (
    <Card highlighted style={styles.card}>
      <RidgeLine fade="left" style={styles.ridge} />
      <AppText variant="label" color="accentText">
        {t("overview.label")}
      </AppText>
      <AppText variant="title">
        {t("sessions", { count: sessions.length, formattedCount: formatInteger(sessions.length) })}
      </AppText>
      {firstSession && (
        <AppText variant="bodyStrong">
          {t("overview.range", {
            distance: joinQuantity(getTotalQuantity(sumSessions(sessions))),
            day: formatDay(getSessionDay(firstSession), "dayMonthYear"),
          })}
        </AppText>
      )}
      <AppText variant="small" color="textMuted">
        {t(firstSession ? "overview.message" : "overview.empty")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  ridge: { position: "absolute", top: spacing.md, right: 0, width: "50%", height: "60%" },
});
