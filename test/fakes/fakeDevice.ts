import type { DevicePreferences, Weekday } from "@/services/device/devicePreferences";
import { createEmitter } from "@/utils/emitter";

export interface FakeDevice extends DevicePreferences {
  setFontScale(fontScale: number): void;
  setFirstWeekday(weekday: Weekday): void;
}

export function createFakeDevice(): FakeDevice {
  const fontScaleChanges = createEmitter();
  let fontScale = 1;
  let firstWeekday: Weekday = 1;
  return {
    getFirstWeekday: () => firstWeekday,
    uses24HourClock: () => true,
    getFontScale: () => fontScale,
    onFontScaleChange: fontScaleChanges.subscribe,
    setFontScale(value) {
      fontScale = value;
      fontScaleChanges.emit();
    },
    setFirstWeekday(weekday) {
      firstWeekday = weekday;
    },
  };
}
