import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ListRow, type ListRowProps } from "@/components/ListRow";
import { ForgetDeviceButton } from "@/components/pairing/ForgetDeviceButton";
import type { DeviceKind } from "@/stores/devices/pairedDeviceStore";
import { spacing } from "@/theme/metrics";

interface PairedDeviceRowProps extends Pick<ListRowProps, "icon" | "subtitle"> {
  kind: DeviceKind;
  name: string;
  canForget?: boolean;
}

export function PairedDeviceRow(props: PairedDeviceRowProps): ReactElement {
  const { kind, name, canForget = true, ...rowProps } = props;
  return (
    <ListRow
      {...rowProps}
      title={name}
      trailing={
        <ForgetDeviceButton
          kind={kind}
          name={name}
          variant="dangerText"
          disabled={!canForget}
          style={styles.forget}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  forget: { marginHorizontal: -spacing.md },
});
