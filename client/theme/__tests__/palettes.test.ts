import { describe, expect, it } from "vitest";

import { DARK_PALETTE, LIGHT_PALETTE } from "../palettes";

const TEXT_TOKENS = [
  "textPrimary",
  "textMuted",
  "textSubtle",
  "accentText",
  "personalBest",
  "success",
  "danger",
  "strokeRate",
  "power",
  "heartRate",
  "zone1",
  "zone2",
  "zone3",
  "zone4",
  "zone5",
];
const BACKGROUND_TOKENS = [
  "backgroundTop",
  "backgroundBottom",
  "cardTop",
  "cardBottom",
  "cardAccentTint",
  "sheet",
];

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["dark", DARK_PALETTE],
  ["light", LIGHT_PALETTE],
])("the %s palette", (_scheme, palette) => {
  function findLowContrastTokens(token, otherTokens) {
    return otherTokens.filter((other) => getContrastRatio(palette[token], palette[other]) < 4.5);
  }

  it.each(BACKGROUND_TOKENS)("gives each text colour 4.5:1 on %s", (background) => {
    expect(findLowContrastTokens(background, TEXT_TOKENS)).toEqual([]);
  });

  it("gives textInverse 4.5:1 on a fill of each text colour", () => {
    expect(findLowContrastTokens("textInverse", TEXT_TOKENS)).toEqual([]);
  });

  it.each(["accent", "goldFill"])("gives textOnAccent 4.5:1 on %s", (fill) => {
    expect(getContrastRatio(palette.textOnAccent, palette[fill])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(["accent", "caloriesRing", "minutesRing"])("gives a ring in %s 3:1 on a card", (ring) => {
    expect(getContrastRatio(palette[ring], palette.cardBottom)).toBeGreaterThanOrEqual(3);
  });
});
