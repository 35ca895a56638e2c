import AsyncStorage from "@react-native-async-storage/async-storage";

import { createFakeStorage, type FakeStorage } from "@test/fakes/fakeStorage";

/** A fake storage, with its fault switches, whose entries survive a reload in AsyncStorage. */
export async function loadPersistentStorage(): Promise<FakeStorage> {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const storage = createFakeStorage(
    new Map(storedEntries.map(([key, value]) => [key, value ?? ""])),
  );
  return {
    ...storage,
    async multiSet(entries) {
      await storage.multiSet(entries);
      await AsyncStorage.multiSet(entries);
    },
    async multiRemove(keys) {
      await storage.multiRemove(keys);
      await AsyncStorage.multiRemove(keys);
    },
  };
}

export function erasePersistentStorage(): Promise<void> {
  return AsyncStorage.clear();
}
