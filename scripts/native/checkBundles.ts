import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { runExpo } from "./runExpo";

const PLATFORMS = ["ios", "android"] as const;
type Platform = (typeof PLATFORMS)[number];

const MAX_BUNDLE_BYTES = 6_500_000;
const EXCLUDED_SOURCE_PATTERN = /^\/?(dev|test|bench|e2e|server|scripts)\/|\/__tests__\//;

/** Packages and local modules that the real adapters of both platforms import. */
const COMMON_LIBRARIES = [
  "@react-native-async-storage/async-storage",
  "@react-native-community/netinfo",
  "expo-crypto",
  "expo-document-picker",
  "expo-file-system",
  "expo-haptics",
  "expo-keep-awake",
  "expo-linking",
  "expo-localization",
  "expo-secure-store",
  "expo-sharing",
  "expo-speech",
  "modules/billing",
  "modules/session-runtime",
  "react-native-ble-plx",
  "react-native-view-shot",
];

/** These have native code for one platform only, and on the other they throw at import or use. */
const PLATFORM_LIBRARIES: Record<Platform, string[]> = {
  ios: [
    "@kingstinct/react-native-healthkit",
    "react-native-nitro-modules",
    "react-native-watch-connectivity",
  ],
  android: ["modules/wear-link", "react-native-health-connect"],
};

function checkLibraries(platform: Platform, sources: string[]): void {
  const adapterLibraries = [...COMMON_LIBRARIES, ...Object.values(PLATFORM_LIBRARIES).flat()];
  assert.deepEqual(
    adapterLibraries.filter((library) => sources.some((source) => source.includes(`/${library}/`))),
    [...COMMON_LIBRARIES, ...PLATFORM_LIBRARIES[platform]],
  );
}

function checkBundle(platform: Platform, directory: string): void {
  const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  assert(fileName, `No Hermes bundle in ${directory}`);
  const bundlePath = path.join(directory, fileName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));

  assert(sources.includes("/index.ts"), `The ${platform} bundle does not start from index.ts`);
  const excludedSources = sources.filter((source) => EXCLUDED_SOURCE_PATTERN.test(source));
  assert.deepEqual(excludedSources, [], `The ${platform} bundle contains non-production code`);
  checkLibraries(platform, sources);

  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);
  assert(byteCount <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

/** Exports both Hermes bundles, and checks their contents and size. */
export function checkBundles(outputDirectory: string): void {
  runExpo(["export", "--source-maps", "--output-dir", outputDirectory]);
  for (const platform of PLATFORMS) {
    checkBundle(platform, path.join(outputDirectory, "_expo/static/js", platform));
  }
}
