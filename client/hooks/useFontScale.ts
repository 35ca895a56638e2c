import { useSyncExternalStore } from "react";

import { useAppContext } from "./useAppContext";

export function useFontScale(): number {
  const { device } = useAppContext().services;
  return useSyncExternalStore(device.onFontScaleChange, device.getFontScale);
}
