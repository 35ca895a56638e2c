import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { useAppStore } from "@/hooks/useAppStore";
import { useHaptics } from "@/hooks/useHaptics";
import type { RootScreenProps } from "@/navigation/routes";
import { spacing } from "@/theme/metrics";

import { NearbyMonitorList } from "./NearbyMonitorList";
import { PairedMonitorSection } from "./PairedMonitorSection";
import { PairingBadge } from "./PairingBadge";
import { ScanHelp } from "./ScanHelp";
import { getSignalLevel, SignalBars } from "./SignalBars";
import { usePairingStatus } from "./usePairingStatus";

const COMPACT_SCREEN_HEIGHT = 720;
const MESSAGE_MAX_WIDTH = 300;

export function PairMonitorScreen({ navigation }: RootScreenProps<"PairMonitor">): ReactElement {
  const { t } = useTranslation("monitor");
  const haptics = useHaptics();
  const { step, nearbyMonitors, startScan, closePairing } = useAppStore(
    "monitorPairing",
    (state) => state,
  );
  const connectedDeviceId = useAppStore("monitor", (state) =>
    state.linkStatus === "connected" ? state.pairedMonitor?.deviceId : undefined,
  );
  const [isCompact, setIsCompact] = useState(false);

  const monitors = nearbyMonitors.filter(({ deviceId }) => deviceId !== connectedDeviceId);
  const isNothingFound =
    step.type === "scanning" && step.isOverdue && monitors.length === 0 && !connectedDeviceId;
  const closeScreen = (): void => navigation.goBack();
  const status = usePairingStatus(step, isNothingFound, closeScreen);
  const { primaryAction, secondaryAction } = status;
  const hasActions = Boolean(primaryAction ?? secondaryAction);

  useEffect(() => {
    void startScan();
    return closePairing;
  }, [startScan, closePairing]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(status.title);
  }, [status.title]);

  useEffect(() => {
    if (step.type === "paired") haptics.playPattern("success");
    if (step.type === "failed") haptics.playPattern("warning");
  }, [step.type, haptics]);

  return (
    <View
      style={styles.container}
      onLayout={(event) => setIsCompact(event.nativeEvent.layout.height < COMPACT_SCREEN_HEIGHT)}
    >
      <Screen
        title={t("title")}
        onClose={closeScreen}
        contentStyle={hasActions && styles.centeredContent}
        footer={
          hasActions && (
            <>
              {primaryAction && <Button {...primaryAction} size="large" />}
              {secondaryAction && <Button {...secondaryAction} variant="text" />}
            </>
          )
        }
      >
        <View style={styles.status}>
          <PairingBadge icon={status.icon} tone={status.tone} isCompact={isCompact} />
          <AppText role="heading" variant="heading" align="center" style={styles.title}>
            {status.title}
          </AppText>
          <AppText color="textMuted" align="center" style={styles.message}>
            {status.message}
          </AppText>
        </View>
        {"monitor" in step && (
          <RowGroup>
            <ListRow
              icon="monitor"
              title={step.monitor.name}
              trailing={<SignalBars level={getSignalLevel(step.monitor.rssiDbm)} />}
            />
          </RowGroup>
        )}
        {isNothingFound && <ScanHelp />}
        {(step.type === "scanning" || step.type === "blocked") && <PairedMonitorSection />}
        {monitors.length > 0 && <NearbyMonitorList monitors={monitors} />}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  centeredContent: { justifyContent: "center" },
  status: {
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: MESSAGE_MAX_WIDTH },
});
