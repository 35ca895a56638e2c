/** Shown in place of a value that is null or not finite. */
export const MISSING_VALUE = "–";

export function isPresent(value: number | null): value is number {
  return Number.isFinite(value);
}

// Creating a formatter is slow on Hermes, so there is one per precision.
const INTEGER_FORMAT = new Intl.NumberFormat("en-US", { maximumFractionDigits: 0 });
const TENTHS_FORMAT = new Intl.NumberFormat("en-US", {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

/** "42,195" */
export function formatInteger(value: number | null): string {
  return isPresent(value) ? INTEGER_FORMAT.format(value) : MISSING_VALUE;
}

/** "14.2" */
export function formatTenths(value: number | null): string {
  return isPresent(value) ? TENTHS_FORMAT.format(value) : MISSING_VALUE;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}
