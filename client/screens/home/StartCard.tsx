import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RidgeLine } from "@/components/art/RidgeLine";
import { Card } from "@/components/Card";
import { PressableOpacity } from "@/components/PressableOpacity";
import { StatusPill } from "@/components/StatusPill";
import { isInProgress } from "@/domain/session/sessionState";
import { formatDay } from "@/format/dates";
import { useAppStore } from "@/hooks/useAppStore";
import { useInputSource } from "@/hooks/useInputSource";
import { useToday } from "@/hooks/useToday";
import { sizes, spacing } from "@/theme/metrics";

import { StartActions } from "./StartActions";
import { TodayDistance } from "./TodayDistance";

const RIDGE_HEIGHT = 104;

/** Today's distance, the input source and the start actions. */
export function StartCard(): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const today = useToday();
  const source = useInputSource();
  const isRecording = useAppStore("recording", (state) => isInProgress(state.sessionState));
  const hasSource = source.kind !== null;

  return (
    <Card highlighted={hasSource} style={styles.card}>
      {hasSource && <RidgeLine fade="left" style={styles.ridge} />}
      <View style={styles.header}>
        <AppText variant="label" color="textMuted" style={styles.date}>
          {t("today", { date: formatDay(today, "weekdayDayMonth") })}
        </AppText>
        <PressableOpacity
          aria-label={t("source.label", { source: source.label })}
          disabled={isRecording}
          onPress={() => navigation.navigate("PairMonitor")}
          style={styles.source}
          testID="input-source"
        >
          <StatusPill label={source.label} tone={source.tone} />
        </PressableOpacity>
      </View>
      <TodayDistance />
      <StartActions source={source} isRecording={isRecording} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  ridge: {
    position: "absolute",
    top: spacing.xl,
    right: 0,
    width: "64%",
    height: RIDGE_HEIGHT,
    opacity: 0.6,
  },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  date: { flex: 1 },
  source: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
