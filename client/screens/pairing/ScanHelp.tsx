import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { useDeviceText } from "@/components/pairing/useDeviceText";
import { RowGroup } from "@/components/RowGroup";
import type { DeviceKind } from "@/stores/devices/pairedDeviceStore";

const TIP_KEYS = ["wake", "connect", "otherApps"] as const;
const TIP_ICONS = {
  monitor: { wake: "sun", connect: "bluetooth", otherApps: "smartphone" },
  strap: { wake: "droplet", connect: "battery", otherApps: "smartphone" },
} as const;

export function ScanHelp({ kind }: { kind: DeviceKind }): ReactElement {
  const t = useDeviceText(kind);
  return (
    <RowGroup>
      {TIP_KEYS.map((key) => (
        <ListRow
          key={key}
          icon={TIP_ICONS[kind][key]}
          title={t(`nothingFound.${key}Title`)}
          subtitle={t(`nothingFound.${key}Message`)}
        />
      ))}
    </RowGroup>
  );
}
