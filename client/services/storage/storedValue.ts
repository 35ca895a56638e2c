import { createSerialExecutor } from "@/utils/serialExecutor";

import type { AppStorage } from "./appStorage";
import type { ValueFormat } from "./valueFormat";

export interface StoredValueDefinition<Value> extends ValueFormat<Value> {
  key: string;
  defaultValue: Value;
}

/** One stored value, cached in memory. Create one instance per key. */
export interface StoredValue<Value> {
  /** Rejects when storage cannot be read; the next call tries again. */
  read(): Promise<Value>;
  /** Never rejects: an unreadable value gives `defaultValue`. */
  readOrDefault(): Promise<Value>;
  /**
   * Stores the result of `getNextValue`, after every earlier call. It receives the value that is
   * really stored, so a failed read leads to no overwrite. Returning that value writes nothing.
   * Rejects, with the stored value unchanged, when the read or the write fails.
   */
  update(getNextValue: (value: Value) => Value): Promise<Value>;
  /** Removes the key, after every earlier call. */
  remove(): Promise<void>;
}

export function createStoredValue<Value>(
  storage: AppStorage,
  definition: StoredValueDefinition<Value>,
): StoredValue<Value> {
  const { key, defaultValue } = definition;
  const runSerially = createSerialExecutor();
  let cachedValue: Promise<Value> | null = null;

  async function readFromStorage(): Promise<Value> {
    try {
      return (await storage.readValue(key, definition)) ?? defaultValue;
    } catch (error) {
      cachedValue = null;
      throw error;
    }
  }

  function read(): Promise<Value> {
    cachedValue ??= readFromStorage();
    return cachedValue;
  }

  return {
    read,
    readOrDefault: () => read().catch(() => defaultValue),
    update: (getNextValue) =>
      runSerially(async () => {
        const value = await read();
        const nextValue = getNextValue(value);
        if (nextValue === value) return value;
        await storage.writeValues([[key, nextValue]], definition);
        cachedValue = Promise.resolve(nextValue);
        return nextValue;
      }),
    remove: () =>
      runSerially(async () => {
        await storage.removeKeys([key]);
        cachedValue = Promise.resolve(defaultValue);
      }),
  };
}
