import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import type { DeviceKind } from "@/stores/devices/pairedDeviceStore";

/** The pairing text is in monitor.json. strap.json replaces the keys that differ for a strap. */
export function useDeviceText(kind: DeviceKind): TFunction<"monitor"> {
  return useTranslation([kind, "monitor"], { nsMode: "fallback" }).t as TFunction<"monitor">;
}
