import { useState, type ReactElement } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";

import { getUnitVariant, ValueWithUnit, type ValueWithUnitProps } from "@/components/ValueWithUnit";
import { MISSING_VALUE } from "@/format/numbers";
import { useFontScale } from "@/hooks/useFontScale";
import { useLiveValue, type LiveSelector } from "@/hooks/useLiveValue";
import { getTypeStyle, NUMBER_GLYPH_WIDTH_EM, type NumberVariant } from "@/theme/typography";

interface FillingNumberProps extends Omit<ValueWithUnitProps, "value" | "variant" | "style"> {
  selectText: LiveSelector;
  /** Applies until the space has been measured, and sets the size of the unit. */
  variant: NumberVariant;
  /** The font is sized for at least this many characters, so shorter values do not resize it. */
  reservedLength: number;
  maxHeight: number;
  /** Shown in place of `MISSING_VALUE`. */
  placeholder?: string;
}

const LINE_HEIGHT_EM = 1.1;
const LETTER_SPACING_EM = -0.03;
const UNIT_GLYPH_WIDTH_EM = 0.6;
/** Glyph widths are rounded to pixels, so a value that fits exactly would be cut off. */
const ROUNDING_MARGIN = 6;

/** A live value in the largest font that fits the space left in a column. */
export function FillingNumber({
  selectText,
  reservedLength,
  maxHeight,
  placeholder = MISSING_VALUE,
  ...valueProps
}: FillingNumberProps): ReactElement {
  const { variant, unit } = valueProps;
  const liveText = useLiveValue(selectText) ?? MISSING_VALUE;
  const isMissing = liveText === MISSING_VALUE;
  const value = isMissing ? placeholder : liveText;
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const unitFontSize = getTypeStyle(getUnitVariant(variant), useFontScale()).fontSize;
  const unitWidth = unit ? (unit.length + 1) * UNIT_GLYPH_WIDTH_EM * unitFontSize : 0;

  function getFontSize({ width, height }: LayoutRectangle): number {
    const valueWidth = width - Math.max(unitWidth, ROUNDING_MARGIN);
    const glyphWidth = Math.min(width / reservedLength, valueWidth / value.length);
    const widthLimit = glyphWidth / (NUMBER_GLYPH_WIDTH_EM + LETTER_SPACING_EM);
    return Math.floor(Math.min(widthLimit, height / LINE_HEIGHT_EM));
  }

  // A hidden screen reports a size of 0.
  const fontSize = layout ? getFontSize(layout) : 0;
  const lineHeight = Math.floor(fontSize * LINE_HEIGHT_EM);
  const letterSpacing = fontSize * LETTER_SPACING_EM;

  return (
    <View
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={[styles.container, { maxHeight }]}
    >
      <ValueWithUnit
        value={value}
        style={[
          styles.text,
          fontSize > 0 && { fontSize, lineHeight, height: lineHeight, letterSpacing },
        ]}
        {...valueProps}
        color={isMissing ? "textSubtle" : valueProps.color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
  // Out of the flow, so that the font size cannot feed back into the measured size.
  text: { position: "absolute", left: 0, right: 0 },
});
