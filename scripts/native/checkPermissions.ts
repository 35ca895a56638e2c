import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import packageJson from "../../package.json";

/** docs/building.md gives the reason for each. */
const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "BLUETOOTH",
  "BLUETOOTH_ADMIN",
  "BLUETOOTH_CONNECT",
  "BLUETOOTH_SCAN",
  "CHANGE_NETWORK_STATE",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_CONNECTED_DEVICE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "VIBRATE",
  "WAKE_LOCK",
  "health.READ_ACTIVE_CALORIES_BURNED",
  "health.READ_HEART_RATE",
  "health.READ_WEIGHT",
  "health.WRITE_ACTIVE_CALORIES_BURNED",
  "health.WRITE_DISTANCE",
  "health.WRITE_EXERCISE",
  "health.WRITE_HEART_RATE",
  "health.WRITE_POWER",
];

/** Declared by androidx.biometric, which Gradle downloads for expo-secure-store. */
const MAVEN_PERMISSIONS = ["USE_BIOMETRIC", "USE_FINGERPRINT"];

const EXPECTED_USAGE_DESCRIPTIONS = [
  "NSBluetoothAlwaysUsageDescription",
  "NSHealthShareUsageDescription",
  "NSHealthUpdateUsageDescription",
  // A build phase of expo-dev-client removes it from release builds.
  "NSLocalNetworkUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
];

function listLibraryManifestPaths(): string[] {
  const libraryDirectories = [
    ...Object.keys(packageJson.dependencies).map((name) => path.join("node_modules", name)),
    ...readdirSync("modules").map((name) => path.join("modules", name)),
  ];
  return libraryDirectories
    .map((directory) => path.join(directory, "android/src/main/AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath));
}

function getPermissionName(element: string): string {
  return /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)?.[1] ?? element;
}

/** The permissions that remain after Gradle has merged the libraries' manifests into the app's. */
function listAndroidPermissions(appManifestPath: string): string[] {
  const elements = [appManifestPath, ...listLibraryManifestPaths()].flatMap(
    (manifestPath) => readFileSync(manifestPath, "utf8").match(/<uses-permission[^>]*>/g) ?? [],
  );
  const blockedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getPermissionName);
  const declaredNames = new Set([...elements.map(getPermissionName), ...MAVEN_PERMISSIONS]);
  return [...declaredNames].filter((name) => !blockedNames.includes(name)).sort();
}

/** Checks that the projects in `projectDirectory` declare exactly the expected permissions. */
export function checkPermissions(projectDirectory: string): void {
  const manifestPath = path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml");
  assert.deepEqual(listAndroidPermissions(manifestPath), EXPECTED_ANDROID_PERMISSIONS);

  const infoPlist = readFileSync(path.join(projectDirectory, "ios/Staka/Info.plist"), "utf8");
  assert.deepEqual(infoPlist.match(/\w+UsageDescription/g)?.sort(), EXPECTED_USAGE_DESCRIPTIONS);
}
