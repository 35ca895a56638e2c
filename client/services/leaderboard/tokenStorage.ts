/** Secure storage for the bearer token that identifies this phone to the leaderboard server. */
export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
