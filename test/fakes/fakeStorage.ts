import type { KeyValueStorage } from "@/services/storage/keyValueStorage";

export type StorageFault = "none" | "full" | "unreadable";

export interface FakeStorage extends KeyValueStorage {
  /** The stored entries, for a test to inspect or corrupt. */
  readonly entries: Map<string, string>;
  /** With "full" every `multiSet` rejects; with "unreadable" every read rejects. */
  setFault(fault: StorageFault): void;
  getFault(): StorageFault;
}

export function createFakeStorage(entries = new Map<string, string>()): FakeStorage {
  let currentFault: StorageFault = "none";

  function throwOnFault(fault: StorageFault): void {
    if (currentFault === fault) throw new Error(`Storage is ${fault}`);
  }

  return {
    entries,
    setFault(fault) {
      currentFault = fault;
    },
    getFault: () => currentFault,
    async multiGet(keys) {
      throwOnFault("unreadable");
      return keys.map((key) => [key, entries.get(key) ?? null]);
    },
    async multiSet(newEntries) {
      throwOnFault("full");
      newEntries.forEach(([key, value]) => entries.set(key, value));
    },
    async multiRemove(keys) {
      keys.forEach((key) => entries.delete(key));
    },
    async getAllKeys() {
      throwOnFault("unreadable");
      return [...entries.keys()];
    },
  };
}
