import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { runExpo } from "./runExpo";

const PLATFORMS = ["ios", "android"] as const;
type Platform = (typeof PLATFORMS)[number];

const MAX_BUNDLE_BYTES = 6_500_000;
const EXCLUDED_SOURCE_PATTERN = /^\/?(dev|test|bench|e2e|server|scripts)\/|\/__tests__\//;

/** Libraries that are in a bundle only when their real adapter is. */
const EXPECTED_LIBRARIES: Record<Platform, string[]> = {
  ios: ["react-native-ble-plx"],
  android: ["react-native-ble-plx"],
};

function checkBundle(platform: Platform, directory: string): void {
  const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  assert(fileName, `No Hermes bundle in ${directory}`);
  const bundlePath = path.join(directory, fileName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));

  assert(sources.includes("/index.ts"), `The ${platform} bundle does not start from index.ts`);
  const excludedSources = sources.filter((source) => EXCLUDED_SOURCE_PATTERN.test(source));
  assert.deepEqual(excludedSources, [], `The ${platform} bundle contains non-production code`);
  for (const library of EXPECTED_LIBRARIES[platform]) {
    const isBundled = sources.some((source) => source.includes(`node_modules/${library}/`));
    assert(isBundled, `The ${platform} bundle lacks ${library}`);
  }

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
