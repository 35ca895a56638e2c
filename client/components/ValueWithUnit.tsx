import type { ReactElement } from "react";
import { Text, type StyleProp, type TextStyle } from "react-native";

import { useFontScale } from "@/hooks/useFontScale";
import type { ColorToken } from "@/theme/palettes";
import { getTypeStyle, type NumberVariant, type TextVariant } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { AppText } from "./AppText";

export interface ValueWithUnitProps {
  value: string;
  unit?: string;
  variant?: NumberVariant;
  color?: ColorToken;
  align?: "left" | "center" | "right";
  style?: StyleProp<TextStyle>;
  testID?: string;
}

export function getUnitVariant(variant: NumberVariant): TextVariant {
  return variant === "numberXLarge" || variant === "numberHero" ? "unitLarge" : "unit";
}

/** One line of text: a monospaced number, then a small unit on the same baseline. */
export function ValueWithUnit({
  value,
  unit,
  variant = "numberSmall",
  style,
  ...textProps
}: ValueWithUnitProps): ReactElement {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const { lineHeight, letterSpacing = 0 } = getTypeStyle(variant, fontScale);
  const { fontFamily, fontSize } = getTypeStyle(getUnitVariant(variant), fontScale);
  const unitStyle = { fontFamily, fontSize, letterSpacing: 0, color: colors.textMuted };
  // The negative tracking of a large number would pull the unit against its last digit.
  const spaceStyle = { letterSpacing: 2 * Math.abs(letterSpacing) };

  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      style={[{ height: lineHeight }, style]}
      {...textProps}
    >
      {value}
      {unit !== undefined && (
        <Text style={unitStyle}>
          <Text style={spaceStyle}> </Text>
          {unit}
        </Text>
      )}
    </AppText>
  );
}
