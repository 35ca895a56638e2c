import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import type { IconName } from "@/components/Icon";
import { useDeviceText } from "@/components/pairing/useDeviceText";
import { useAppStore } from "@/hooks/useAppStore";
import { useSystemLinks } from "@/hooks/useSystemLinks";
import type { ScanFailure } from "@/services/bluetooth/bluetoothTransport";
import type { ConnectFailure } from "@/services/bluetooth/deviceService";
import type { DeviceKind } from "@/stores/devices/pairedDeviceStore";
import type { PairingStep } from "@/stores/devices/pairingStore";

import type { PairingBadgeProps } from "./PairingBadge";

interface PairingAction {
  label: string;
  onPress(): void;
}

export interface PairingStatus extends Pick<PairingBadgeProps, "icon" | "tone"> {
  title: string;
  message: string;
  primaryAction?: PairingAction;
  secondaryAction?: PairingAction;
}

type Failure = ScanFailure | ConnectFailure;

const FAILURE_ICONS: Record<Failure, IconName> = {
  poweredOff: "bluetooth",
  unauthorized: "lock",
  unsupported: "slash",
  locationOff: "map-pin",
  scanFailed: "alert-triangle",
  outOfReach: "wifi-off",
  noData: "activity",
  bike: "x",
  unsupportedMachine: "x",
  cancelled: "alert-triangle",
};

/** Returns the picture, text and buttons of a pairing step. */
export function usePairingStatus(
  kind: DeviceKind,
  step: PairingStep,
  isNothingFound: boolean,
  closeScreen: () => void,
): PairingStatus {
  const t = useDeviceText(kind);
  const { t: getCommonText } = useTranslation();
  const links = useSystemLinks();
  const startScan = useAppStore(`${kind}Pairing`, (state) => state.startScan);
  const selectDevice = useAppStore(`${kind}Pairing`, (state) => state.selectDevice);
  const confirmDevice = useAppStore(`${kind}Pairing`, (state) => state.confirmDevice);
  const doneAction = { label: getCommonText("actions.done"), onPress: closeScreen };

  function getText(
    key: "scanning" | "nothingFound" | "connecting" | "connected" | "rower" | "sessionActive",
  ): Pick<PairingStatus, "title" | "message"> {
    return { title: t(`${key}.title`), message: t(`${key}.message`) };
  }

  function createScanAction(label: string): PairingAction {
    return { label, onPress: () => void startScan() };
  }

  function getFailureStatus(failure: Failure, retry: () => Promise<void>): PairingStatus {
    const isAndroidPermission = failure === "unauthorized" && Platform.OS === "android";
    const status = {
      icon: FAILURE_ICONS[failure],
      title: t(`failureTitle.${failure}`),
      message: isAndroidPermission ? t("androidPermission") : t(`failure.${failure}`),
    };
    const retryAction = { label: getCommonText("actions.retry"), onPress: () => void retry() };
    const chooseAction = createScanAction(t("actions.chooseAnother"));

    function getSettingsStatus(openSettings: () => Promise<void>): PairingStatus {
      const primaryAction = {
        label: t("actions.openSettings"),
        onPress: () => void openSettings(),
      };
      return { ...status, tone: "blocked", primaryAction, secondaryAction: retryAction };
    }

    switch (failure) {
      case "poweredOff":
        return getSettingsStatus(links.openBluetoothSettings);
      case "unauthorized":
        return getSettingsStatus(links.openAppSettings);
      case "locationOff":
        return getSettingsStatus(links.openLocationSettings);
      case "unsupported":
        return { ...status, tone: "blocked", primaryAction: doneAction };
      case "scanFailed":
        return { ...status, tone: "error", primaryAction: retryAction };
      case "bike":
      case "unsupportedMachine":
        return { ...status, tone: "error", primaryAction: chooseAction };
      default:
        return {
          ...status,
          tone: "error",
          primaryAction: retryAction,
          secondaryAction: chooseAction,
        };
    }
  }

  switch (step.type) {
    case "closed":
    case "scanning":
      return {
        ...getText(isNothingFound ? "nothingFound" : "scanning"),
        icon: "bluetooth",
        tone: "searching",
      };
    case "connecting":
      return {
        ...getText("connecting"),
        icon: "link",
        tone: "searching",
        secondaryAction: createScanAction(getCommonText("actions.cancel")),
      };
    case "confirming":
      return {
        ...getText("rower"),
        icon: "help-circle",
        tone: "question",
        primaryAction: { label: t("rower.confirm"), onPress: () => void confirmDevice() },
        secondaryAction: createScanAction(t("rower.decline")),
      };
    case "paired":
      return { ...getText("connected"), icon: "check", tone: "success", primaryAction: doneAction };
    case "sessionActive":
      return {
        ...getText("sessionActive"),
        icon: "activity",
        tone: "blocked",
        primaryAction: doneAction,
      };
    case "blocked":
      return getFailureStatus(step.failure, startScan);
    case "failed":
      return getFailureStatus(step.failure, () => selectDevice(step.device));
  }
}
