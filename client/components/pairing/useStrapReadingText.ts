import { useTranslation } from "react-i18next";

import { useAppStore } from "@/hooks/useAppStore";

/** The strap's heart rate, or why it has none. */
export function useStrapReadingText(): string {
  const { t } = useTranslation(["strap", "monitor"]);
  const linkStatus = useAppStore("strap", (state) => state.linkStatus);
  const { bpm, hasContact } = useAppStore("strapReading", (state) => state);
  if (linkStatus !== "connected") return t(`monitor:linkStatus.${linkStatus}`);
  if (bpm !== null) return t("reading.bpm", { bpm });
  return t(hasContact === false ? "reading.noContact" : "reading.noPulse");
}
