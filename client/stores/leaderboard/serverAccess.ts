import { getNicknameErrorCode, isRefusal, RequestError } from "@/domain/leaderboard/requestError";
import type { LeaderboardService } from "@/services/leaderboard/leaderboardService";
import type { Network } from "@/services/network/network";

import type { Membership, Refusal } from "./membership";

/** Decides which requests the membership allows, and keeps the server in step with it. */
export interface ServerAccess {
  /** For joining. Throws offline, and while a deletion is pending. */
  getConnectedService(): LeaderboardService;
  /** Also throws for an athlete who has not joined. */
  getMemberService(): LeaderboardService;
  /**
   * A system backup carries the membership to a new phone, but not the token. The server sees a new
   * device, so this marks the nickname as pending.
   */
  detectMissingToken(): Promise<void>;
  /** Sends a pending deletion, then a pending nickname. Rejects when one must be retried. */
  sendMembership(): Promise<void>;
}

export function createServerAccess(dependencies: {
  leaderboard: LeaderboardService | null;
  network: Network;
  getMembership(): Membership;
  updateMembership(changes: Partial<Membership>): Promise<void>;
  suggestNickname(): string;
  onSent(): void;
  onRefusal(refusal: Refusal): Promise<void>;
}): ServerAccess {
  const { leaderboard, network, getMembership, updateMembership } = dependencies;
  const { suggestNickname, onSent, onRefusal } = dependencies;

  function getOnlineService(): LeaderboardService {
    if (leaderboard === null || !network.isOnline()) throw new RequestError("unreachable");
    return leaderboard;
  }

  function getConnectedService(): LeaderboardService {
    if (getMembership().isDeletionPending) throw new RequestError("unreachable");
    return getOnlineService();
  }

  function getMemberService(): LeaderboardService {
    if (getMembership().nickname === null) throw new Error("A request requires a membership");
    return getConnectedService();
  }

  async function sendNickname(nickname: string): Promise<void> {
    // The athlete can leave or choose another nickname during the request.
    const isCurrent = (): boolean => getMembership().nickname === nickname;
    try {
      await getMemberService().setNickname(nickname);
      onSent();
      if (isCurrent()) await updateMembership({ acceptedNickname: nickname });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (getNicknameErrorCode(error) === null || !isCurrent()) return;
      await updateMembership({ nickname: getMembership().acceptedNickname ?? suggestNickname() });
      await onRefusal("nickname");
    }
  }

  return {
    getConnectedService,
    getMemberService,
    async detectMissingToken() {
      if (leaderboard === null || getMembership().acceptedNickname === null) return;
      if (!(await leaderboard.hasToken())) await updateMembership({ acceptedNickname: null });
    },
    async sendMembership() {
      if (getMembership().isDeletionPending) {
        await getOnlineService().deleteDevice();
        await updateMembership({ isDeletionPending: false });
      }
      const { nickname, acceptedNickname } = getMembership();
      if (nickname !== null && nickname !== acceptedNickname) await sendNickname(nickname);
    },
  };
}
