import { createHash, randomBytes } from "node:crypto";

import {
  findNicknameError,
  generateNickname,
  MAX_NICKNAME_LENGTH,
  MIN_NICKNAME_LENGTH,
  normalizeNickname,
  type NicknameErrorCode,
} from "@shared/nickname";

import { ApiError } from "../apiError";
import { containsProfanity } from "./profanity";
import type { DeviceRepository } from "../db/repository";

const NICKNAME_ERROR_MESSAGES: Record<NicknameErrorCode, string> = {
  nickname_too_short: `nickname must have at least ${MIN_NICKNAME_LENGTH} characters.`,
  nickname_too_long: `nickname must have at most ${MAX_NICKNAME_LENGTH} characters.`,
  nickname_invalid_characters:
    "nickname must consist of visible letters or digits, with spaces and . ' _ - as punctuation.",
  nickname_offensive: "nickname contains an offensive word.",
};

/** Returns the first 128 bits of the token's hash as a UUID. A random token needs no salt. */
export function deriveDeviceId(token: string): string {
  const hash = createHash("sha256").update(token).digest("hex");
  return hash.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");
}

/** Gives a new device a generated nickname, so that a refused nickname never costs a score. */
export function ensureDevice(repository: DeviceRepository, deviceId: string): Promise<void> {
  return repository.insertDevice(deviceId, generateNickname(randomBytes));
}

/** Returns the nickname as stored. */
export async function setNickname(
  repository: DeviceRepository,
  deviceId: string,
  input: string,
): Promise<string> {
  const nickname = normalizeNickname(input);
  const errorCode =
    findNicknameError(nickname) ?? (containsProfanity(nickname) ? "nickname_offensive" : null);
  if (errorCode) throw new ApiError(errorCode, NICKNAME_ERROR_MESSAGES[errorCode]);

  await repository.upsertDevice(deviceId, nickname);
  return nickname;
}
