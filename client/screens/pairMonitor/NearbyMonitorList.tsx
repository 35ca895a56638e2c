import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { useAppStore } from "@/hooks/useAppStore";
import type { NearbyMonitor } from "@/stores/monitorPairingStore";

import { getSignalLevel, SignalBars } from "./SignalBars";

export function NearbyMonitorList({ monitors }: { monitors: NearbyMonitor[] }): ReactElement {
  const { t } = useTranslation("monitor");
  const selectMonitor = useAppStore("monitorPairing", (state) => state.selectMonitor);
  return (
    <>
      <SectionLabel label={t("scanning.nearby")} />
      <RowGroup>
        {monitors.map((monitor) => {
          const level = getSignalLevel(monitor.rssiDbm);
          const signal = t(`signal.${level}`);
          return (
            <ListRow
              key={monitor.deviceId}
              icon="monitor"
              title={monitor.name}
              subtitle={signal}
              aria-label={`${monitor.name}, ${signal}`}
              trailing={<SignalBars level={level} />}
              onPress={() => void selectMonitor(monitor)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
