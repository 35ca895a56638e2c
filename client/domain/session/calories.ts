import { secondsInHour } from "date-fns/constants";

// Concept2's monitor uses kcal/h = 3.44 * watts + 300, where 300 stands for a 79.4 kg athlete.
const KCAL_PER_WATT_HOUR = 3.44;
const KCAL_PER_KG_HOUR = 3.78;
const WATTS_PER_CUBED_MPS = 2.8;

/** Concept2's relation of power to speed. It serves calories only and is never shown as power. */
export function estimatePowerW(speedMps: number): number {
  return WATTS_PER_CUBED_MPS * speedMps ** 3;
}

export function estimateKcal(powerW: number, weightKg: number, seconds: number): number {
  const kcalPerHour = KCAL_PER_WATT_HOUR * powerW + KCAL_PER_KG_HOUR * weightKg;
  return (kcalPerHour * seconds) / secondsInHour;
}
