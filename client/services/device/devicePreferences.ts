import type { Unsubscribe } from "@/utils/emitter";

/** 0 is Sunday, as in date-fns. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** The phone's region and accessibility settings. */
export interface DevicePreferences {
  getFirstWeekday(): Weekday;
  uses24HourClock(): boolean;
  /** The system text size, where 1 is the default. */
  getFontScale(): number;
  onFontScaleChange(listener: () => void): Unsubscribe;
}
