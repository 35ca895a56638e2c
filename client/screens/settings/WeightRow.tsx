import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useHealthStatus } from "@/components/health/useHealthStatus";
import { clamp, roundTo } from "@/domain/session/arithmetic";
import { SETTING_RANGES } from "@/domain/settings/settings";
import { getWeightQuantity, joinQuantity, POUNDS_PER_KILOGRAM } from "@/format/quantities";
import { useAppStore } from "@/hooks/useAppStore";
import { useSettings } from "@/hooks/useSettings";

import { NumberSettingRow } from "./NumberSettingRow";

const { min: MIN_WEIGHT_KG, max: MAX_WEIGHT_KG } = SETTING_RANGES.weightKg;

export function WeightRow(): ReactElement {
  const { t } = useTranslation("settings");
  const [{ weightKg, units }, updateSettings] = useSettings();
  const healthWeightKg = useAppStore("health", (state) => state.weightKg);
  const { name } = useHealthStatus();
  const quantity = getWeightQuantity(weightKg, units);
  const unitsPerKg = units === "metric" ? 1 : POUNDS_PER_KILOGRAM;
  const convertKg = (kg: number): number => roundTo(kg * unitsPerKg, 1);

  function saveWeight({ weight }: { weight: number }): void {
    // The limits in pounds are rounded, so they can convert to just outside the range.
    const clampedKg = clamp(weight / unitsPerKg, MIN_WEIGHT_KG, MAX_WEIGHT_KG);
    updateSettings({ weightKg: clampedKg });
  }

  return (
    <NumberSettingRow
      icon="user"
      title={t("weight.title")}
      subtitle={
        healthWeightKg === null
          ? undefined
          : t("weight.fromHealth", {
              name,
              weight: joinQuantity(getWeightQuantity(healthWeightKg, units)),
            })
      }
      value={joinQuantity(quantity)}
      description={t("weight.description", { name })}
      fields={{
        weight: {
          label: t("weight.label"),
          unit: quantity.unit,
          value: convertKg(weightKg),
          range: { min: convertKg(MIN_WEIGHT_KG), max: convertKg(MAX_WEIGHT_KG) },
          hasTenths: true,
        },
      }}
      onSave={saveWeight}
    />
  );
}
