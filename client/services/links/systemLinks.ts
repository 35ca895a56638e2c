/** Opens pages outside the app. */
export interface SystemLinks {
  /** The app's page in system settings, where permissions are changed. */
  openAppSettings(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
