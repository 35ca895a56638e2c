import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import type { WatchAction } from "@test/watch/harnessActions";
import { createWatchHarness } from "@test/watch/watchHarness";

import { VECTOR_SCENARIOS } from "./vectorScenarios";

const VECTOR_DIRECTORY = path.join(__dirname, "../vectors");

/** Drops nulls, which the ports do not encode, and rounds within the ports' tolerance of 0.001. */
function compactValue(_key: string, value: unknown): unknown {
  return typeof value === "number" ? Number(value.toFixed(4)) : (value ?? undefined);
}

/** One line per action, with what the reference controller did and displayed in response. */
function generateVector(actions: WatchAction[]): string {
  const { platform, runActions, getScreen } = createWatchHarness();
  const lines = actions.map((action) => {
    runActions(action);
    const { messages, transfers, haptics, workoutStates } = platform.takeOutputs();
    const expected = {
      screen: getScreen(),
      messageCount: messages.length,
      lastMessage: JSON.parse(messages.at(-1) ?? "null"),
      transfers: transfers.map((text) => JSON.parse(text)),
      haptics,
      workoutStates,
      fileNames: platform.listFileNames(),
    };
    return `${JSON.stringify({ action, expected }, compactValue)}\n`;
  });
  return lines.join("");
}

function findStaleFileNames(vectors: Map<string, string>): string[] {
  const storedVectors = new Map(
    readdirSync(VECTOR_DIRECTORY).map((fileName) => [
      fileName,
      readFileSync(path.join(VECTOR_DIRECTORY, fileName), "utf8"),
    ]),
  );
  const fileNames = new Set([...vectors.keys(), ...storedVectors.keys()]);
  return [...fileNames].filter((name) => vectors.get(name) !== storedVectors.get(name));
}

const vectors = new Map(
  Object.entries(VECTOR_SCENARIOS).map(([name, actions]) => [
    `${name}.jsonl`,
    generateVector(actions),
  ]),
);

if (parseArgs({ options: { check: { type: "boolean" } } }).values.check) {
  const staleFileNames = findStaleFileNames(vectors);
  if (staleFileNames.length > 0) {
    console.error(`Out of date: ${staleFileNames.join(", ")}. Run npm run generate:vectors.`);
    process.exitCode = 1;
  }
} else {
  rmSync(VECTOR_DIRECTORY, { recursive: true, force: true });
  mkdirSync(VECTOR_DIRECTORY);
  vectors.forEach((text, fileName) => writeFileSync(path.join(VECTOR_DIRECTORY, fileName), text));
}
