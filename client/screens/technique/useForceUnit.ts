import { useTranslation } from "react-i18next";

import { useSettings } from "@/hooks/useSettings";

interface ForceUnit {
  label: string;
  unitsPerLbf: number;
  /** The force axis ends at a multiple of this. */
  axisStep: number;
}

const FORCE_UNITS = {
  metric: { unitsPerLbf: 4.448_222, axisStep: 100 },
  imperial: { unitsPerLbf: 1, axisStep: 20 },
};

/** Newtons or pounds-force, by the Units setting. */
export function useForceUnit(): ForceUnit {
  const { t } = useTranslation("technique");
  const [{ units }] = useSettings();
  return { ...FORCE_UNITS[units], label: t(`forceUnits.${units}`) };
}
