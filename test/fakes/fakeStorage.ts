import type { KeyValueStorage } from "@/services/storage/keyValueStorage";

export const STORAGE_FAULTS = ["none", "full", "unreadable"] as const;
export type StorageFault = (typeof STORAGE_FAULTS)[number];

/** Sizes are string lengths, which equal bytes for ASCII. */
export interface StorageUsage {
  callCount: number;
  readBytes: number;
  writtenBytes: number;
}

export interface FakeStorage extends KeyValueStorage {
  /** The stored entries, for a test to inspect or corrupt. */
  readonly entries: Map<string, string>;
  /** With "full" every `multiSet` rejects; with "unreadable" every read rejects. */
  setFault(fault: StorageFault): void;
  getFault(): StorageFault;
  /** Lets `keyCount` more keys be set or removed. At the next, the call ends and `crash` runs. */
  scheduleCrash(keyCount: number, crash: () => void): void;
  cancelCrash(): void;
  /** Returns the usage since the previous call. */
  takeUsage(): StorageUsage;
  getStoredBytes(): number;
}

function sumLengths(texts: readonly (string | null)[]): number {
  return texts.reduce((total, text) => total + (text?.length ?? 0), 0);
}

function createEmptyUsage(): StorageUsage {
  return { callCount: 0, readBytes: 0, writtenBytes: 0 };
}

export function createFakeStorage(entries = new Map<string, string>()): FakeStorage {
  let currentFault: StorageFault = "none";
  let scheduledCrash: { keyCount: number; crash: () => void } | null = null;
  let usage = createEmptyUsage();

  function beginCall(rejectingFault?: StorageFault): void {
    usage.callCount++;
    if (currentFault === rejectingFault) throw new Error(`Storage is ${currentFault}`);
  }

  function beginKeyWrite(): void {
    if (!scheduledCrash || scheduledCrash.keyCount-- > 0) return;
    scheduledCrash.crash();
    scheduledCrash = null;
    throw new Error("The process crashed during the write");
  }

  return {
    entries,
    setFault(fault) {
      currentFault = fault;
    },
    getFault: () => currentFault,
    scheduleCrash(keyCount, crash) {
      scheduledCrash = { keyCount, crash };
    },
    cancelCrash() {
      scheduledCrash = null;
    },
    takeUsage() {
      const takenUsage = usage;
      usage = createEmptyUsage();
      return takenUsage;
    },
    getStoredBytes: () => sumLengths([...entries].flat()),
    async multiGet(keys) {
      beginCall("unreadable");
      const result = keys.map((key) => [key, entries.get(key) ?? null] as const);
      usage.readBytes += sumLengths(result.flat());
      return result;
    },
    async multiSet(newEntries) {
      beginCall("full");
      usage.writtenBytes += sumLengths(newEntries.flat());
      for (const [key, value] of newEntries) {
        beginKeyWrite();
        entries.set(key, value);
      }
    },
    async multiRemove(keys) {
      beginCall();
      for (const key of keys) {
        beginKeyWrite();
        entries.delete(key);
      }
    },
    async getAllKeys() {
      beginCall("unreadable");
      const keys = [...entries.keys()];
      usage.readBytes += sumLengths(keys);
      return keys;
    },
  };
}
