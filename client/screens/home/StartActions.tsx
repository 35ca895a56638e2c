import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { useWatchOffer } from "@/components/watch/useWatchOffer";
import { WatchOfferSheet } from "@/components/watch/WatchOfferSheet";
import { useAppStore } from "@/hooks/useAppStore";
import type { InputSource } from "@/hooks/useInputSource";
import { spacing } from "@/theme/metrics";

import { ActionTile } from "./ActionTile";

interface StartActionsProps {
  source: InputSource;
  isRecording: boolean;
}

export function StartActions({ source, isRecording }: StartActionsProps): ReactElement {
  const { t } = useTranslation(["home", "workouts", "race", "monitor"]);
  const navigation = useNavigation();
  const start = useAppStore("recording", (state) => state.start);
  // `useSessionRouting` opens Live Session, and the store reports a failure.
  const offer = useWatchOffer((kind) => void start({ source: kind }));
  const isConnecting =
    useAppStore("recording", (state) => state.isConnecting) || offer.isConnecting;
  const hasSource = source.kind !== null;

  function startSession(): void {
    if (source.kind !== null) void offer.requestStart(source.kind);
  }

  return (
    <View style={styles.actions}>
      {isRecording ? (
        <Button
          label={t("backToSession")}
          icon="activity"
          onPress={() => navigation.navigate("LiveSession")}
        />
      ) : (
        <Button
          label={t(isConnecting ? "monitor:linkStatus.connecting" : "start")}
          variant="accent"
          icon="play"
          disabled={!hasSource}
          loading={isConnecting}
          onPress={startSession}
        />
      )}
      <AppText variant="small" color="textMuted" align="center" aria-live="polite">
        {source.description}
      </AppText>
      {!isRecording && (
        <View style={styles.secondaryActions}>
          <ActionTile
            label={t("race:setup.title")}
            icon="flag"
            disabled={!hasSource}
            onPress={() => navigation.navigate("RaceSetup")}
          />
          <ActionTile
            label={t("workouts:title")}
            icon="repeat"
            onPress={() => navigation.navigate("Workouts")}
          />
          <ActionTile
            label={t("monitor:title")}
            icon="bluetooth"
            isPrimary={!hasSource}
            onPress={() => navigation.navigate("PairMonitor")}
          />
        </View>
      )}
      <WatchOfferSheet offer={offer} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  secondaryActions: { flexDirection: "row", gap: spacing.sm },
});
