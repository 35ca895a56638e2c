import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { getSignalLevel } from "@/domain/pairing/signalLevel";
import { useAppStore } from "@/hooks/useAppStore";
import type { DeviceKind } from "@/stores/devices/pairedDeviceStore";
import type { Candidate } from "@/stores/devices/pairingStore";

import { DEVICE_ICONS } from "./deviceIcons";
import { SignalBars } from "./SignalBars";

interface NearbyDeviceListProps {
  kind: DeviceKind;
  devices: Candidate[];
}

export function NearbyDeviceList({ kind, devices }: NearbyDeviceListProps): ReactElement {
  const { t } = useTranslation("monitor");
  const selectDevice = useAppStore(`${kind}Pairing`, (state) => state.selectDevice);
  return (
    <>
      <SectionLabel label={t("scanning.nearby")} />
      <RowGroup>
        {devices.map((device) => {
          const level = getSignalLevel(device.rssiDbm);
          const signal = t(`signal.${level}`);
          return (
            <ListRow
              key={device.deviceId}
              icon={DEVICE_ICONS[kind]}
              title={device.name}
              subtitle={signal}
              aria-label={`${device.name}, ${signal}`}
              trailing={<SignalBars level={level} />}
              onPress={() => void selectDevice(device)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
