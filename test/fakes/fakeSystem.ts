import type { DevicePreferences, Weekday } from "@/services/device/devicePreferences";
import type { HapticPattern, Haptics } from "@/services/haptics/haptics";
import type { AppLifecycle } from "@/services/lifecycle/appLifecycle";
import type { SystemLinks } from "@/services/links/systemLinks";
import type { RandomSource } from "@/services/random/randomSource";
import { createEmitter } from "@/utils/emitter";

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onForegroundChange: changes.subscribe,
    setForeground(value) {
      if (value === isForeground) return;
      isForeground = value;
      changes.emit(value);
    },
  };
}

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

export interface FakeHaptics extends Haptics {
  readonly playedPatterns: HapticPattern[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedPatterns: HapticPattern[] = [];
  return { playedPatterns, playPattern: (pattern) => void playedPatterns.push(pattern) };
}

export interface FakeLinks extends SystemLinks {
  /** URLs, and "appSettings", "bluetoothSettings" or "locationSettings". */
  readonly openedPages: string[];
  /** Sets the link that the next launch receives. */
  setInitialUrl(url: string | null): void;
  /** Delivers a link to the running app. */
  receiveUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const openedPages: string[] = [];
  const receivedUrls = createEmitter<string>();
  let initialUrl: string | null = null;

  async function openPage(page: string): Promise<void> {
    openedPages.push(page);
  }

  return {
    openedPages,
    openAppSettings: () => openPage("appSettings"),
    openBluetoothSettings: () => openPage("bluetoothSettings"),
    openLocationSettings: () => openPage("locationSettings"),
    openUrl: openPage,
    getInitialUrl: async () => initialUrl,
    onUrl: receivedUrls.subscribe,
    setInitialUrl(url) {
      initialUrl = url;
    },
    receiveUrl: receivedUrls.emit,
  };
}

/** Not secure. Values differ between runs, because they can reach a server that outlives a run. */
export function createFakeRandomSource(): RandomSource {
  function createInteger(limit: number): number {
    return Math.floor(Math.random() * limit);
  }

  return {
    createUuid: () =>
      "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => createInteger(16).toString(16)),
    createBytes: (byteCount) => Uint8Array.from({ length: byteCount }, () => createInteger(256)),
  };
}
