import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { useAppStore } from "@/hooks/useAppStore";

import { PairedDeviceRow } from "./PairedDeviceRow";

export function MonitorRow(): ReactElement {
  const { t } = useTranslation(["monitor", "settings"]);
  const navigation = useNavigation();
  const name = useAppStore("monitor", (state) => state.pairedDevice?.name);
  const linkStatus = useAppStore("monitor", (state) => state.linkStatus);
  const isSessionActive = useAppStore("monitor", (state) => state.isSessionActive);

  if (name === undefined) {
    return (
      <ListRow
        icon="bluetooth"
        title={t("settings:monitor.pair")}
        subtitle={t("settings:monitor.notPaired")}
        onPress={() => navigation.navigate("PairMonitor")}
      />
    );
  }
  return (
    <PairedDeviceRow
      kind="monitor"
      icon="bluetooth"
      name={name}
      subtitle={isSessionActive ? t("settings:monitor.inUse") : t(`linkStatus.${linkStatus}`)}
      canForget={!isSessionActive}
    />
  );
}
