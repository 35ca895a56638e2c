import type { KeyValueStorage } from "./keyValueStorage";

interface Batch {
  keys: string[];
  texts: Promise<Map<string, string | null>>;
}

/** Returns a function that reads one key. Calls in the same tick share one `multiGet`. */
export function createBatchedReader(
  storage: KeyValueStorage,
): (key: string) => Promise<string | null> {
  let openBatch: Batch | null = null;

  function createBatch(): Batch {
    const keys: string[] = [];
    const texts = Promise.resolve().then(async () => {
      openBatch = null;
      return new Map(await storage.multiGet(keys));
    });
    return { keys, texts };
  }

  return async (key) => {
    openBatch ??= createBatch();
    openBatch.keys.push(key);
    return (await openBatch.texts).get(key) ?? null;
  };
}
