import { useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useFontScale } from "@/hooks/useFontScale";
import { getTypeStyle, NUMBER_GLYPH_WIDTH_EM } from "@/theme/typography";

import { getUnitVariant, ValueWithUnit, type ValueWithUnitProps } from "./ValueWithUnit";

interface FittedNumberProps extends Omit<ValueWithUnitProps, "style"> {
  /** In a row, pass `flex: 1` or a width. */
  style?: StyleProp<ViewStyle>;
}

// An upper bound for the mean glyph width of Archivo in a unit with its leading space.
const UNIT_GLYPH_WIDTH_EM = 0.6;

/** A `ValueWithUnit` whose font shrinks to the available width. Its height never changes. */
export function FittedNumber({
  value,
  unit,
  variant = "numberLarge",
  style,
  ...valueProps
}: FittedNumberProps): ReactElement {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const fontScale = useFontScale();
  const { fontSize, letterSpacing = 0 } = getTypeStyle(variant, fontScale);
  const unitFontSize = getTypeStyle(getUnitVariant(variant), fontScale).fontSize;

  const unitWidth = unit === undefined ? 0 : (unit.length + 1) * UNIT_GLYPH_WIDTH_EM * unitFontSize;
  // A renderer can round each glyph's width up to a whole pixel, and the reported layout too.
  const glyphWidth = Math.floor((availableWidth - 1 - unitWidth) / value.length);
  // A hidden screen reports a width of 0.
  const maximumFontSize = glyphWidth > 0 ? glyphWidth / NUMBER_GLYPH_WIDTH_EM : Infinity;
  const fittedFontSize = Math.floor(Math.min(fontSize, maximumFontSize));

  return (
    <View
      style={[styles.container, style]}
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <ValueWithUnit
        value={value}
        unit={unit}
        variant={variant}
        style={{
          fontSize: fittedFontSize,
          letterSpacing: (letterSpacing * fittedFontSize) / fontSize,
        }}
        {...valueProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "stretch", justifyContent: "center" },
});
