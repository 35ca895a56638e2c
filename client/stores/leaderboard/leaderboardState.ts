import type { NicknameErrorCode } from "@shared/nickname";

import type { Membership } from "./membership";
import type { ServerQueries } from "./serverQueries";

export interface LeaderboardState extends Membership {
  /** False in a build without a server address. */
  isAvailable: boolean;
  isOnline: boolean;
  /** The sessions whose scores are in the queue. */
  pendingSubmissionCount: number;
  pendingWithdrawalCount: number;
  queries: ServerQueries;
  load(): Promise<void>;
  /** Sends a pending deletion, then the nickname, then the queue. Never rejects. */
  synchronize(): Promise<void>;
  suggestNickname(): string;
  createRequestId(): string;
  /** Joins, or changes the nickname. If the server is unreachable, the nickname is sent later. */
  saveNickname(nickname: string): Promise<"saved" | "storageFailed" | NicknameErrorCode>;
  /** Works offline, and sends nothing from a phone without a token. False if storage fails. */
  leave(): Promise<boolean>;
  dismissRefusal(): Promise<void>;
}
