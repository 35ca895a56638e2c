/** The part of AsyncStorage that the app uses. Any call can reject, for example on a full disk. */
export interface KeyValueStorage {
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  /** Atomic on Android. On iOS a crash can leave only some of the entries written. */
  multiSet(entries: readonly (readonly [string, string])[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
