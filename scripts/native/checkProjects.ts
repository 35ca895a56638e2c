import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

import { assertFileContains } from "./assertFileContains";
import { checkPermissions } from "./checkPermissions";
import { checkWatchApps } from "./checkWatchApps";
import { runExpo } from "./runExpo";

/** Everything that `expo prebuild` reads. */
const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "modules", "plugins", "watch"];

/** Text that each generated file must contain. */
const EXPECTED_CONTENTS: Record<string, string[]> = {
  "android/gradle.properties": ["AsyncStorage_db_size_in_MB=1024", "android.minSdkVersion=26"],
  "android/app/src/main/AndroidManifest.xml": ['android:allowBackup="false"', "neverForLocation"],
  "android/app/src/main/res/values/strings.xml": ['supportsRTL" translatable="false">false<'],
  "ios/Staka/Info.plist": [
    "<string>bluetooth-central</string>",
    "<string>audio</string>",
    "<key>ExpoLocalization_supportsRTL</key>\n    <false/>",
  ],
  "ios/Staka/Staka.entitlements": ["com.apple.developer.healthkit"],
  "ios/Staka/PrivacyInfo.xcprivacy": [
    "NSPrivacyAccessedAPICategorySystemBootTime",
    "NSPrivacyCollectedDataTypeDeviceID",
    "NSPrivacyCollectedDataTypeFitness",
    "NSPrivacyCollectedDataTypeUserID",
  ],
};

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
  checkPermissions(projectDirectory);
  console.log("Native projects: permissions, entitlements and background modes are as expected");
  checkWatchApps(projectDirectory);
}
