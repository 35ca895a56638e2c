import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { ForgetDeviceButton } from "@/components/pairing/ForgetDeviceButton";
import { useDeviceText } from "@/components/pairing/useDeviceText";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { useAppStore } from "@/hooks/useAppStore";
import type { DeviceKind } from "@/stores/devices/pairedDeviceStore";

import { DEVICE_ICONS } from "./deviceIcons";

export function PairedDeviceSection({ kind }: { kind: DeviceKind }): ReactElement | null {
  const t = useDeviceText(kind);
  const name = useAppStore(kind, (state) => state.pairedDevice?.name);
  const linkStatus = useAppStore(kind, (state) => state.linkStatus);
  if (name === undefined) return null;

  const iconColor = linkStatus === "connected" ? "success" : "textMuted";
  return (
    <>
      <SectionLabel label={t("paired.heading")} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={DEVICE_ICONS[kind]} color={iconColor} />}
          title={name}
          subtitle={t(`linkStatus.${linkStatus}`)}
          trailing={<ForgetDeviceButton kind={kind} name={name} variant="outline" />}
        />
      </RowGroup>
    </>
  );
}
