import type { Unsubscribe } from "@/utils/emitter";

/** Opens pages outside the app, and receives `staka://` links. */
export interface SystemLinks {
  /** The app's page in system settings, where permissions are changed. */
  openAppSettings(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** The link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}
