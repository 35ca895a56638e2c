import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useFontScale } from "@/hooks/useFontScale";
import { createStylesHook } from "@/theme/createStylesHook";
import type { ColorToken } from "@/theme/palettes";
import { getTypeStyle, type TextVariant } from "@/theme/typography";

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
  const colorStyles = useColorStyles();
  const typeStyle = getTypeStyle(variant, useFontScale());
  return (
    <Text
      allowFontScaling={false}
      style={[typeStyle, colorStyles[color], align && alignStyles[align], style]}
      {...textProps}
    />
  );
}

const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);

const alignStyles = StyleSheet.create({
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});
