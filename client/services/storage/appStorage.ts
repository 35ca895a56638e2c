import type { RandomSource } from "@/services/random/randomSource";
import { createEmitter, type Unsubscribe } from "@/utils/emitter";

import { createBatchedReader } from "./batchedReader";
import type { KeyValueStorage } from "./keyValueStorage";
import { parseValue, serializeValue, type ValueFormat } from "./valueFormat";

export type StorageProblem = "writeFailed" | "readFailed" | "newerVersion" | "invalid";

export const QUARANTINE_KEY_PREFIX = "quarantine:";

/** Versioned, validated JSON values. Every failure is reported to `onProblem` and then rejects. */
export interface AppStorage {
  /** Null when `key` is absent. A value that does not match `format` is quarantined first. */
  readValue<Value>(key: string, format: ValueFormat<Value>): Promise<Value | null>;
  writeValues<Value>(entries: [key: string, Value][], format: ValueFormat<Value>): Promise<void>;
  removeKeys(keys: string[]): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
  onProblem(listener: (problem: StorageProblem) => void): Unsubscribe;
  onWriteSuccess(listener: () => void): Unsubscribe;
}

export function createAppStorage(services: {
  storage: KeyValueStorage;
  random: RandomSource;
}): AppStorage {
  const { storage, random } = services;
  const readInBatch = createBatchedReader(storage);
  const problems = createEmitter<StorageProblem>();
  const writeSuccesses = createEmitter();

  async function reportOnFailure<Result>(
    problem: StorageProblem,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await operation();
    } catch (error) {
      problems.emit(problem);
      throw error;
    }
  }

  function readText(key: string): Promise<string | null> {
    return reportOnFailure("readFailed", () => readInBatch(key));
  }

  /** The original is removed only once its copy is stored. */
  async function quarantineText(key: string, text: string, reason: StorageProblem): Promise<void> {
    problems.emit(reason);
    await reportOnFailure("writeFailed", async () => {
      await storage.multiSet([[`${QUARANTINE_KEY_PREFIX}${key}:${random.createUuid()}`, text]]);
      await storage.multiRemove([key]);
    });
  }

  return {
    async readValue(key, format) {
      const text = await readText(key);
      if (text === null) return null;
      const result = parseValue(format, text);
      if (result.status === "valid") return result.value;
      await quarantineText(key, text, result.status);
      return null;
    },
    async writeValues(entries, format) {
      // AsyncStorage rejects an empty list.
      if (entries.length === 0) return;
      await reportOnFailure("writeFailed", () =>
        storage.multiSet(entries.map(([key, value]) => [key, serializeValue(format, value)])),
      );
      writeSuccesses.emit();
    },
    async removeKeys(keys) {
      if (keys.length === 0) return;
      await reportOnFailure("writeFailed", () => storage.multiRemove(keys));
    },
    async listKeys(prefix) {
      const keys = await reportOnFailure("readFailed", () => storage.getAllKeys());
      return keys.filter((key) => key.startsWith(prefix));
    },
    onProblem: problems.subscribe,
    onWriteSuccess: writeSuccesses.subscribe,
  };
}
