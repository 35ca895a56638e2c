import { secondsInHour } from "date-fns/constants";

import { roundTo } from "@/domain/session/arithmetic";
import type { Settings } from "@/domain/settings/settings";
import { i18n } from "@/locales/i18n";

import { formatInteger, formatTenths, isPresent } from "./numbers";

type Units = Settings["units"];

/** Display text in two parts, which are the props of `ValueWithUnit` and `FittedNumber`. */
export interface Quantity {
  value: string;
  unit: string;
}

export const METERS_PER_MILE = 1609.344;
const KMH_PER_MPS = 3.6;
const MPH_PER_MPS = secondsInHour / METERS_PER_MILE;
export const POUNDS_PER_KILOGRAM = 1 / 0.45359237;

export function joinQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

/** The inverse of `joinQuantity`. Text that is not one value and one unit is returned whole. */
export function splitQuantity(text: string): { value: string; unit?: string } {
  const [, value = text, unit] = /^(\S+) ([a-z]+)$/.exec(text) ?? [];
  return { value, unit };
}

export function markEstimate(value: string, isEstimated: boolean): string {
  return isEstimated ? `≈${value}` : value;
}

/** A session's, split's or record's distance, which is in meters with either setting of units. */
export function getMetersQuantity(distanceM: number, isEstimated = false): Quantity {
  return { value: markEstimate(formatInteger(distanceM), isEstimated), unit: i18n.t("units.m") };
}

/** "2,000 m" or "≈5,000 m" */
export function formatMeters(distanceM: number, isEstimated = false): string {
  return joinQuantity(getMetersQuantity(distanceM, isEstimated));
}

/** A total over days or weeks: meters, or miles for imperial units. */
export function getTotalQuantity(distanceM: number, isEstimated: boolean, units: Units): Quantity {
  if (units === "metric") return getMetersQuantity(distanceM, isEstimated);
  const miles = formatTenths(distanceM / METERS_PER_MILE);
  return { value: markEstimate(miles, isEstimated), unit: i18n.t("units.mi") };
}

export function getSpeedQuantity(speedMps: number | null, units: Units): Quantity {
  const factor = units === "metric" ? KMH_PER_MPS : MPH_PER_MPS;
  return {
    value: formatTenths(isPresent(speedMps) ? speedMps * factor : null),
    unit: i18n.t(units === "metric" ? "units.kmh" : "units.mph"),
  };
}

/** Shows a tenth only when it is not zero: "75 kg", "165.3 lb". */
export function getWeightQuantity(weightKg: number, units: Units): Quantity {
  const weight = units === "metric" ? weightKg : weightKg * POUNDS_PER_KILOGRAM;
  return {
    value: String(roundTo(weight, 1)),
    unit: i18n.t(units === "metric" ? "units.kg" : "units.lb"),
  };
}
