import { useSyncExternalStore, type ReactElement, type ReactNode } from "react";

import { useAppContext } from "@/hooks/useAppContext";
import { FontScaleContext } from "@/hooks/useFontScale";

/** One subscription to the system text size serves every text. */
export function FontScaleProvider({ children }: { children: ReactNode }): ReactElement {
  const { device } = useAppContext().services;
  const fontScale = useSyncExternalStore(device.onFontScaleChange, device.getFontScale);
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}
