import { z } from "zod";

import { roundTo } from "@/domain/session/arithmetic";
import type { NumberRange } from "@/domain/settings/settings";
import { i18n } from "@/locales/i18n";

import { formatInteger, formatTenths } from "./numbers";

export interface NumberInput {
  label: string;
  unit: string;
  value: number;
  range: NumberRange;
  /** Accepts decimals and rounds them to tenths. Otherwise only whole numbers are accepted. */
  hasTenths?: boolean;
}

const DECIMAL_PATTERN = /^\d+([.,]\d*)?$/;
const GROUPED_INTEGER_PATTERN = /^\d{1,3}([.,\s]\d{3})+$/;

/** NaN for text that is no number. In a whole number, "5,000" and "5.000" mean five thousand. */
export function parseNumber(text: string, hasTenths: boolean): number {
  if (!hasTenths && GROUPED_INTEGER_PATTERN.test(text)) return Number(text.replace(/\D/g, ""));
  if (!DECIMAL_PATTERN.test(text)) return NaN;
  const value = Number(text.replace(",", "."));
  return hasTenths ? roundTo(value, 1) : value;
}

function formatLimit(value: number): string {
  return Number.isInteger(value) ? formatInteger(value) : formatTenths(value);
}

/** Converts typed text to a number. Every refusal names the allowed range. */
export function createNumberSchema(input: NumberInput): z.ZodType<number, string> {
  const { range, unit, hasTenths = false } = input;
  const error = i18n.t(hasTenths ? "settings:editor.range" : "settings:editor.integerRange", {
    min: formatLimit(range.min),
    max: formatLimit(range.max),
    unit,
  });
  const numberSchema = z.number({ error }).min(range.min).max(range.max);
  return z
    .string()
    .trim()
    .transform((text) => parseNumber(text, hasTenths))
    .pipe(hasTenths ? numberSchema : numberSchema.int());
}
