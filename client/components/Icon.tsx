import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";

import { iconSizes } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = "medium", color = "textPrimary" }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />;
}
