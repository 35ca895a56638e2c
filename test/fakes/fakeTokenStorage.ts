import type { TokenStorage } from "@/services/leaderboard/tokenStorage";

export function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
