import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { useFontScale } from "@/hooks/useFontScale";
import type { ColorToken } from "@/theme/palettes";
import { getTypeStyle, type TextVariant } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: "left" | "center" | "right";
}

/** Applies the system text size itself, so that layout calculations know the rendered size. */
export function AppText({
  variant = "body",
  color = "textPrimary",
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const typeStyle = getTypeStyle(variant, useFontScale());
  return (
    <Text
      allowFontScaling={false}
      style={[typeStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
