import { describe, expect, it } from "vitest";

import { findNicknameError, generateNickname } from "../nickname";

describe("findNicknameError", () => {
  it.each(["Swift Lynx 42", "Bjørn-Erik", "O’Neill", "山田", "अनुष्का", "น้ำผึ้ง"])(
    "accepts %s",
    (nickname) => {
      expect(findNicknameError(nickname)).toBeNull();
    },
  );

  it.each([
    ["a zero-width space", "Fox\u200BElk"],
    ["a Hangul filler", "\u3164\u3164"],
    ["a direction override", "Fox\u202E"],
    ["a line break", "Fox\nElk"],
    ["only punctuation", "..."],
    ["stacked combining marks", `Fox${"\u0336".repeat(8)}`],
    ["markup", "<b>Fox</b>"],
  ])("rejects %s", (_description, nickname) => {
    expect(findNicknameError(nickname)).toBe("nickname_invalid_characters");
  });

  it("does not count surrounding spaces", () => {
    expect(findNicknameError("  A  ")).toBe("nickname_too_short");
  });
});

describe("generateNickname", () => {
  it("combines an adjective, an animal and a number", () => {
    expect(generateNickname(() => Uint8Array.of(0, 0, 41))).toBe("Swift Lynx 42");
  });
});
