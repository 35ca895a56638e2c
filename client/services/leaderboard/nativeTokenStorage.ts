import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "./tokenStorage";

const TOKEN_KEY = "leaderboardToken";
// The default is unreadable on a locked phone, where a session from the watch can be saved.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
