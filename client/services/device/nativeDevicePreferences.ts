import { getCalendars, Weekday as CalendarWeekday } from "expo-localization";
import { Dimensions } from "react-native";

import type { DevicePreferences, Weekday } from "./devicePreferences";

export const nativeDevicePreferences: DevicePreferences = {
  getFirstWeekday() {
    const firstWeekday = getCalendars()[0].firstWeekday ?? CalendarWeekday.MONDAY;
    return (firstWeekday - CalendarWeekday.SUNDAY) as Weekday;
  },
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  getFontScale: () => Dimensions.get("window").fontScale,
  onFontScaleChange(listener) {
    const subscription = Dimensions.addEventListener("change", listener);
    return () => subscription.remove();
  },
};
