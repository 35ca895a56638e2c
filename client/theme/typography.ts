import { StyleSheet } from "react-native";

export const fontFamilies = {
  display: "Oswald-SemiBold",
  regular: "Archivo-Regular",
  strong: "Archivo-SemiBold",
  number: "IBMPlexMono-Medium",
} as const;

/** The width of each IBM Plex Mono glyph, as a fraction of the font size. */
export const NUMBER_GLYPH_WIDTH_EM = 0.6;

/** The system text size from which a layout gives up decoration to make room for text. */
export const LARGE_FONT_SCALE = 1.15;

/** The system text size from which a row puts its value beneath its title. */
export const STACKED_FONT_SCALE = 1.5;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: "uppercase";
}

interface TypeVariant extends TypeStyle {
  /** The largest system text size that the variant follows. */
  maxScale: number;
}

const display = { fontFamily: fontFamilies.display, textTransform: "uppercase" } as const;
const regular = { fontFamily: fontFamilies.regular };
const strong = { fontFamily: fontFamilies.strong };
const number = { fontFamily: fontFamilies.number };

const TEXT_VARIANTS = {
  title: { ...display, fontSize: 30, lineHeight: 39, maxScale: 1.3 },
  heading: { ...display, fontSize: 19, lineHeight: 26, maxScale: 1.4 },
  body: { ...regular, fontSize: 15, lineHeight: 22, maxScale: 2 },
  bodyStrong: { ...strong, fontSize: 15, lineHeight: 22, maxScale: 2 },
  small: { ...regular, fontSize: 13, lineHeight: 18, maxScale: 2 },
  smallStrong: { ...strong, fontSize: 13, lineHeight: 18, maxScale: 1.5 },
  unit: { ...regular, fontSize: 13, lineHeight: 18, maxScale: 1.3 },
  unitLarge: { ...regular, fontSize: 15, lineHeight: 22, maxScale: 1.3 },
  caption: { ...regular, fontSize: 12, lineHeight: 16, maxScale: 1.2 },
  captionStrong: { ...strong, fontSize: 12, lineHeight: 16, maxScale: 1.2 },
  button: { ...strong, fontSize: 16, lineHeight: 22, maxScale: 1.5 },
  buttonSmall: { ...strong, fontSize: 14, lineHeight: 18, maxScale: 1.3 },
  label: {
    ...strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: "uppercase",
    maxScale: 1.4,
  },
  numberTiny: { ...number, fontSize: 15, lineHeight: 20, maxScale: 1 },
  numberSmall: { ...number, fontSize: 17, lineHeight: 22, maxScale: 1.3 },
  numberMedium: { ...number, fontSize: 22, lineHeight: 28, maxScale: 1.3 },
  numberLarge: { ...number, fontSize: 40, lineHeight: 48, letterSpacing: -1, maxScale: 1.1 },
  numberXLarge: { ...number, fontSize: 52, lineHeight: 62, letterSpacing: -1.5, maxScale: 1.1 },
  numberHero: { ...number, fontSize: 96, lineHeight: 100, letterSpacing: -4, maxScale: 1 },
} satisfies Record<string, TypeVariant>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
export type NumberVariant = Extract<TextVariant, `number${string}`>;

const typeStyleCache = new Map<string, TypeStyle>();

function createTypeStyle({ maxScale, ...style }: TypeVariant, fontScale: number): TypeStyle {
  const scale = Math.min(fontScale, maxScale);
  const fontSize = style.fontSize * scale;
  const lineHeight = Math.round(style.lineHeight * scale);
  return StyleSheet.create({ text: { ...style, fontSize, lineHeight } }).text;
}

/**
 * Returns the style of `variant` at the system text size `fontScale`, up to its `maxScale`. Every
 * text asks on each render, so each style is created once.
 */
export function getTypeStyle(variant: TextVariant, fontScale: number): TypeStyle {
  const key = `${variant}:${fontScale}`;
  const style = typeStyleCache.get(key) ?? createTypeStyle(TEXT_VARIANTS[variant], fontScale);
  typeStyleCache.set(key, style);
  return style;
}
