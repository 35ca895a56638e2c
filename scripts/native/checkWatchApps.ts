import { readdirSync } from "node:fs";
import path from "node:path";

import { assertFileContains } from "./assertFileContains";
import appConfig from "../../app.json";

const { ios, android, version } = appConfig.expo;

const WATCHOS_DIRECTORY = "watch/watchos/StakaWatch";
const FONT_DIRECTORY = `${WATCHOS_DIRECTORY}/Resources/Fonts`;
const WEAROS_DIRECTORY = "watch/wearos/app/src/main";
const DATA_LAYER_PATHS = ['MESSAGE_PATH = "/staka/message"', 'RECORDING_PATH = "/staka/recording"'];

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
  // Both ends of the Wear OS link declare the same paths, capabilities and URI.
  "modules/wear-link/android/src/main/java/app/staka/wearlink/DataLayer.kt": [
    ...DATA_LAYER_PATHS,
    '"staka_watch"',
    '"staka://watch"',
  ],
  "modules/wear-link/android/src/main/res/values/wear.xml": [">staka_phone<"],
  [`${WEAROS_DIRECTORY}/kotlin/app/staka/watch/platform/PhoneLink.kt`]: [
    ...DATA_LAYER_PATHS,
    '"staka_phone"',
  ],
  [`${WEAROS_DIRECTORY}/res/values/wear.xml`]: [">staka_watch<"],
  [`${WEAROS_DIRECTORY}/AndroidManifest.xml`]: [
    'android:path="/staka/message"',
    'android:path="/staka_phone"',
    'android:scheme="staka" android:host="watch"',
  ],
};

/** Checks that the watchOS app is embedded, and that both watch apps match the phone app. */
export function checkWatchApps(projectDirectory: string): void {
  for (const [relativePath, expectedTexts] of Object.entries(EXPECTED_CONTENTS)) {
    assertFileContains(path.join(projectDirectory, relativePath), expectedTexts);
  }
  console.log("Watch apps: the target StakaWatch is embedded, and both IDs match the phone app's");
}
