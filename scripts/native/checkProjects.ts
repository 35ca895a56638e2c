import assert from "node:assert/strict";
import { cpSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";

import { assertFileContains } from "./assertFileContains";
import { checkWatchApps } from "./checkWatchApps";
import { runExpo } from "./runExpo";

/** Everything that `expo prebuild` reads. */
const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "modules", "plugins", "watch"];

const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "BLUETOOTH",
  "BLUETOOTH_ADMIN",
  "BLUETOOTH_CONNECT",
  "BLUETOOTH_SCAN",
  "INTERNET",
  "VIBRATE",
  "health.READ_ACTIVE_CALORIES_BURNED",
  "health.READ_HEART_RATE",
  "health.READ_WEIGHT",
  "health.WRITE_ACTIVE_CALORIES_BURNED",
  "health.WRITE_DISTANCE",
  "health.WRITE_EXERCISE",
  "health.WRITE_HEART_RATE",
  "health.WRITE_POWER",
];

/** Text that each generated file must contain. */
const EXPECTED_CONTENTS: Record<string, string[]> = {
  "android/gradle.properties": ["AsyncStorage_db_size_in_MB=1024", "android.minSdkVersion=26"],
  "android/app/src/main/AndroidManifest.xml": ['android:allowBackup="false"', "neverForLocation"],
  "ios/Staka/Info.plist": [
    "<string>bluetooth-central</string>",
    "<string>audio</string>",
    "NSBluetoothAlwaysUsageDescription",
    "NSHealthShareUsageDescription",
    "NSHealthUpdateUsageDescription",
  ],
  "ios/Staka/Staka.entitlements": ["com.apple.developer.healthkit"],
  "ios/Staka/PrivacyInfo.xcprivacy": ["NSPrivacyAccessedAPICategorySystemBootTime"],
};

function listAndroidPermissions(manifest: string): string[] {
  const elements = manifest.match(/<uses-permission[^>]*>/g) ?? [];
  return elements
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)?.[1] ?? "")
    .sort();
}

/** Generates both native projects in `projectDirectory`, and checks their configuration. */
export function checkProjects(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  runExpo(["prebuild", "--no-install"], projectDirectory);

  for (const [relativePath, expectedTexts] of Object.entries(EXPECTED_CONTENTS)) {
    assertFileContains(path.join(projectDirectory, relativePath), expectedTexts);
  }
  const manifestPath = path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml");
  assert.deepEqual(
    listAndroidPermissions(readFileSync(manifestPath, "utf8")),
    EXPECTED_ANDROID_PERMISSIONS,
  );
  console.log("Native projects: permissions, entitlements and background modes are as expected");
  checkWatchApps(projectDirectory);
}
