import { z } from "zod";

import type { AppStorage } from "@/services/storage/appStorage";
import { createStoredValue, type StoredValue } from "@/services/storage/storedValue";

const membershipSchema = z.object({
  /** Null while the athlete has not joined. */
  nickname: z.string().nullable(),
  /** The last nickname that the server accepted. */
  acceptedNickname: z.string().nullable(),
  /** Set by leaving. Until the server confirms the deletion, no other request is sent. */
  isDeletionPending: z.boolean(),
  /** The latest refusal that the athlete has not dismissed. */
  refusal: z.enum(["score", "futureScore", "withdrawal", "nickname"]).nullable(),
});

export type Membership = z.infer<typeof membershipSchema>;
export type Refusal = NonNullable<Membership["refusal"]>;

export const NO_MEMBERSHIP: Membership = {
  nickname: null,
  acceptedNickname: null,
  isDeletionPending: false,
  refusal: null,
};

/** One value, so that leaving and queueing the deletion are one atomic write. */
export function createStoredMembership(storage: AppStorage): StoredValue<Membership> {
  return createStoredValue(storage, {
    key: "leaderboard:membership",
    version: 1,
    schema: membershipSchema,
    defaultValue: NO_MEMBERSHIP,
  });
}
