import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppStore } from "@/hooks/useAppStore";
import { spacing } from "@/theme/metrics";

import { JoinForm } from "./JoinForm";
import { PodiumIllustration } from "./PodiumIllustration";
import { AppText } from "../AppText";
import { RidgeLine } from "../art/RidgeLine";
import { Banner } from "../Banner";
import { EmptyState } from "../EmptyState";
import { Screen } from "../Screen";

const MIN_ILLUSTRATION_HEIGHT = 96;

/** Replaces a screen that needs the server until the athlete has joined. */
export function NonMemberScreen(header: { title: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation("leaderboards");
  const isAvailable = useAppStore("leaderboard", (state) => state.isAvailable);
  const isDeletionPending = useAppStore("leaderboard", (state) => state.isDeletionPending);

  if (!isAvailable) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="slash"
          title={t("unavailable.title")}
          message={t("unavailable.message")}
        />
      </Screen>
    );
  }
  return (
    <Screen {...header}>
      {isDeletionPending && <Banner tone="info" icon="clock" message={t("leave.pending")} />}
      <View style={styles.illustrationArea}>
        <RidgeLine style={styles.ridge} />
        <View style={StyleSheet.absoluteFill}>
          <PodiumIllustration />
        </View>
      </View>
      <View>
        <AppText role="heading" variant="title">
          {t("join.title")}
        </AppText>
        <AppText color="textMuted">{t("join.message")}</AppText>
      </View>
      <JoinForm />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustrationArea: {
    flexGrow: 1,
    minHeight: MIN_ILLUSTRATION_HEIGHT,
    marginHorizontal: -spacing.lg,
  },
  ridge: { ...StyleSheet.absoluteFill, top: "12%" },
});
