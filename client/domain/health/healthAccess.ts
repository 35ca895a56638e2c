export const HEALTH_ACCESS_LEVELS = [
  "granted",
  /** Workouts can be written, but not every kind of data that belongs to them. */
  "partial",
  "denied",
  "undetermined",
  /** Health Connect must be installed or updated. */
  "installRequired",
  "unavailable",
] as const;

export type HealthAccess = (typeof HEALTH_ACCESS_LEVELS)[number];

export function canWriteWorkouts(access: HealthAccess): boolean {
  return access === "granted" || access === "partial";
}
