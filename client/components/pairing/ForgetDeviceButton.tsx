import { useState, type ComponentProps, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { useAppStore } from "@/hooks/useAppStore";
import type { DeviceKind } from "@/stores/devices/pairedDeviceStore";

import { useDeviceText } from "./useDeviceText";

interface ForgetDeviceButtonProps extends Pick<
  ComponentProps<typeof Button>,
  "variant" | "disabled" | "style"
> {
  kind: DeviceKind;
  name: string;
}

/** Asks first, in a sheet that names the device. */
export function ForgetDeviceButton(props: ForgetDeviceButtonProps): ReactElement {
  const { kind, name, ...buttonProps } = props;
  const t = useDeviceText(kind);
  const forgetDevice = useAppStore(kind, (state) => state.forgetDevice);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmForget(): void {
    setIsConfirming(false);
    void forgetDevice();
  }

  return (
    <>
      <Button
        label={t("paired.forget")}
        aria-label={t("paired.forgetLabel", { name })}
        size="small"
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t("paired.forgetTitle")}
        message={t("paired.forgetMessage", { name })}
        confirmLabel={t("paired.forgetConfirm")}
        onConfirm={confirmForget}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
