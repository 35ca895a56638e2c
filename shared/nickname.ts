import type { ApiErrorCode } from "./apiError";

export const MIN_NICKNAME_LENGTH = 2;
export const MAX_NICKNAME_LENGTH = 20;

export type NicknameErrorCode = Extract<ApiErrorCode, `nickname_${string}`>;

// The limit on combining marks admits Thai and Devanagari, but no stack that covers other rows.
const ALLOWED_CHARACTERS = /^(?:[\p{L}\p{N}]\p{M}{0,4}|[ .'’_-])+$/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
// Some invisible characters, such as the Hangul filler, are classified as letters or marks.
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/u;

const ADJECTIVES = [
  "Swift",
  "Bold",
  "Calm",
  "Quick",
  "Steady",
  "Keen",
  "Bright",
  "Brave",
  "Cool",
  "Polar",
  "Nordic",
  "Frosty",
  "Nimble",
  "Mighty",
  "Alpine",
  "Silent",
];
const ANIMALS = [
  "Lynx",
  "Fox",
  "Elk",
  "Owl",
  "Hare",
  "Bear",
  "Wolf",
  "Raven",
  "Otter",
  "Marten",
  "Moose",
  "Falcon",
  "Ibex",
  "Husky",
  "Eagle",
  "Stoat",
];

/** The form in which a nickname is stored and shown. */
export function normalizeNickname(input: string): string {
  return input.normalize("NFKC").trim().replace(/ +/g, " ");
}

/** Checks every rule except profanity, which only the server checks. */
export function findNicknameError(input: string): NicknameErrorCode | null {
  const nickname = normalizeNickname(input);
  const codePointCount = Array.from(nickname).length;
  if (codePointCount < MIN_NICKNAME_LENGTH) return "nickname_too_short";
  if (codePointCount > MAX_NICKNAME_LENGTH) return "nickname_too_long";

  const isReadable =
    ALLOWED_CHARACTERS.test(nickname) &&
    LETTER_OR_DIGIT.test(nickname) &&
    !INVISIBLE_CHARACTER.test(nickname);
  return isReadable ? null : "nickname_invalid_characters";
}

/** Returns a nickname such as "Swift Lynx 42". */
export function generateNickname(createRandomBytes: (byteCount: number) => Uint8Array): string {
  const [adjectiveByte = 0, animalByte = 0, numberByte = 0] = createRandomBytes(3);
  const adjective = ADJECTIVES[adjectiveByte % ADJECTIVES.length];
  const animal = ANIMALS[animalByte % ANIMALS.length];
  return `${adjective} ${animal} ${(numberByte % 64) + 1}`;
}
