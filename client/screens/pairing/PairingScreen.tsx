import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { useDeviceText } from "@/components/pairing/useDeviceText";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { getSignalLevel } from "@/domain/pairing/signalLevel";
import { useAppStore } from "@/hooks/useAppStore";
import { useHaptics } from "@/hooks/useHaptics";
import { useMeasuredHeight } from "@/hooks/useMeasuredHeight";
import type { DeviceKind } from "@/stores/devices/pairedDeviceStore";
import { spacing } from "@/theme/metrics";

import { DEVICE_ICONS } from "./deviceIcons";
import { NearbyDeviceList } from "./NearbyDeviceList";
import { PairedDeviceSection } from "./PairedDeviceSection";
import { PairingBadge } from "./PairingBadge";
import { ScanHelp } from "./ScanHelp";
import { SignalBars } from "./SignalBars";
import { StrapOffer } from "./StrapOffer";
import { StrapReading } from "./StrapReading";
import { usePairingStatus } from "./usePairingStatus";

const COMPACT_SCREEN_HEIGHT = 720;
const MESSAGE_MAX_WIDTH = 300;

function PairingScreen({ kind }: { kind: DeviceKind }): ReactElement {
  const t = useDeviceText(kind);
  const navigation = useNavigation();
  const haptics = useHaptics();
  const { step, nearbyDevices, startScan, closePairing } = useAppStore(
    `${kind}Pairing`,
    (state) => state,
  );
  const connectedDeviceId = useAppStore(kind, (state) =>
    state.linkStatus === "connected" ? state.pairedDevice?.deviceId : undefined,
  );
  const [height, measureHeight] = useMeasuredHeight();

  const devices = nearbyDevices.filter(({ deviceId }) => deviceId !== connectedDeviceId);
  const isNothingFound =
    step.type === "scanning" && step.isOverdue && devices.length === 0 && !connectedDeviceId;
  const closeScreen = (): void => navigation.goBack();
  const status = usePairingStatus(kind, step, isNothingFound, closeScreen);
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
    <View style={styles.container} onLayout={measureHeight}>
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
          <PairingBadge
            icon={status.icon}
            tone={status.tone}
            isCompact={height < COMPACT_SCREEN_HEIGHT}
          />
          <AppText role="heading" variant="heading" align="center" style={styles.title}>
            {status.title}
          </AppText>
          <AppText color="textMuted" align="center" style={styles.message}>
            {status.message}
          </AppText>
        </View>
        {"device" in step && (
          <RowGroup>
            <ListRow
              icon={DEVICE_ICONS[kind]}
              title={step.device.name}
              trailing={<SignalBars level={getSignalLevel(step.device.rssiDbm)} />}
            />
            {kind === "strap" && step.type === "paired" && <StrapReading />}
          </RowGroup>
        )}
        {isNothingFound && <ScanHelp kind={kind} />}
        {(step.type === "scanning" || step.type === "blocked") && (
          <PairedDeviceSection kind={kind} />
        )}
        {devices.length > 0 && <NearbyDeviceList kind={kind} devices={devices} />}
        {kind === "monitor" && (step.type === "scanning" || step.type === "paired") && (
          <StrapOffer />
        )}
      </Screen>
    </View>
  );
}

export function PairMonitorScreen(): ReactElement {
  return <PairingScreen kind="monitor" />;
}

export function PairStrapScreen(): ReactElement {
  return <PairingScreen kind="strap" />;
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
