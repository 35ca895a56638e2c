import { describe, expect, it } from "vitest";

import { findNicknameError, generateNickname } from "@shared/nickname";

import { containsProfanity } from "../profanity";

describe("containsProfanity", () => {
  it.each([
    "Annalise",
    "Analía",
    "Anusha",
    "Cassandra",
    "Cummings",
    "Dickson",
    "Dikshit",
    "Fagerström",
    "Fukuda",
    "Hancock",
    "Nazim",
    "Pornchai",
    "Scunthorpe",
    "Shital",
    "Slutsky",
    "Yoshito",
    "Lynx 455",
    "J. R. Smith",
  ])("accepts %s", (nickname) => {
    expect(containsProfanity(nickname)).toBe(false);
  });

  it.each([
    "fuckface",
    "f.u.c.k",
    "Fück",
    "fUck",
    "sh1t",
    "Shitty Skier",
    "bullshit",
    "Dickhead",
    "SkiSlut",
    "big_ass_99",
    "asshole",
    "faggot",
    "Hitler",
  ])("detects %s", (nickname) => {
    expect(containsProfanity(nickname)).toBe(true);
  });

  it("accepts every generated combination of words, and every number", () => {
    const nicknames = Array.from({ length: 256 }, (_, byte) =>
      generateNickname(() => Uint8Array.of(byte, byte >> 4, byte)),
    );

    expect(nicknames.filter((name) => findNicknameError(name) ?? containsProfanity(name))).toEqual(
      [],
    );
  });
});
