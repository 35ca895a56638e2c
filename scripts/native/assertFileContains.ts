import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

export function assertFileContains(filePath: string, expectedTexts: string[]): void {
  const contents = readFileSync(filePath, "utf8");
  const missingTexts = expectedTexts.filter((text) => !contents.includes(text));
  assert.deepEqual(missingTexts, [], `${filePath} lacks ${missingTexts.join(", ")}`);
}
