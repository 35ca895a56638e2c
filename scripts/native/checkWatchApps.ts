import { readdirSync } from "node:fs";
import path from "node:path";

import { assertFileContains } from "./assertFileContains";
import appConfig from "../../app.json";

const { ios, android, version } = appConfig.expo;

const WATCHOS_DIRECTORY = "watch/watchos/StakaWatch";
const FONT_DIRECTORY = `${WATCHOS_DIRECTORY}/Resources/Fonts`;

/** Text that each file must contain after `expo prebuild`. */
const EXPECTED_CONTENTS: Record<string, string[]> = {
  "ios/Staka.xcodeproj/project.pbxproj": [
    "StakaWatch.app in Embed Watch Content",
    `INFOPLIST_FILE = ../${WATCHOS_DIRECTORY}/Info.plist;`,
    "SDKROOT = watchos;",
    `PRODUCT_BUNDLE_IDENTIFIER = ${ios.bundleIdentifier}.watchkitapp;`,
    `INFOPLIST_KEY_WKCompanionAppBundleIdentifier = ${ios.bundleIdentifier};`,
    "StakaWatch/generated.entitlements",
  ],
  "ios/.targets/StakaWatch/generated.entitlements": ["com.apple.developer.healthkit"],
  [`${WATCHOS_DIRECTORY}/Assets.xcassets/AppIcon.appiconset/Contents.json`]: ['"watchos"'],
  [`${WATCHOS_DIRECTORY}/Info.plist`]: [
    "<string>workout-processing</string>",
    "NSHealthShareUsageDescription",
    "NSHealthUpdateUsageDescription",
    "NSMotionUsageDescription",
    ...readdirSync(FONT_DIRECTORY),
  ],
  // The data layer connects only apps with the same ID.
  "watch/wearos/app/build.gradle.kts": [
    `applicationId = "${android.package}"`,
    `versionName = "${version}"`,
  ],
};

/** Checks that the generated Xcode project embeds the watch app, and that both match the phone app. */
export function checkWatchApps(projectDirectory: string): void {
  for (const [relativePath, expectedTexts] of Object.entries(EXPECTED_CONTENTS)) {
    assertFileContains(path.join(projectDirectory, relativePath), expectedTexts);
  }
  console.log("Watch apps: the target StakaWatch is embedded, and both IDs match the phone app's");
}
