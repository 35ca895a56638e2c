import { PermissionsAndroid, Platform, type Permission } from "react-native";

const ANDROID_12_API_LEVEL = 31;

// From Android 12 a scan needs no location permission, because the manifest declares
// `neverForLocation`. iOS asks by itself, at the first use of Bluetooth.
function getRuntimePermissions(): Permission[] {
  if (Platform.OS !== "android") return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]
    : ["android.permission.ACCESS_FINE_LOCATION"];
}

export async function hasScanPermissions(): Promise<boolean> {
  const results = await Promise.all(
    getRuntimePermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every((isGranted) => isGranted);
}

export async function requestScanPermissions(): Promise<void> {
  if (await hasScanPermissions()) return;
  await PermissionsAndroid.requestMultiple(getRuntimePermissions());
}
