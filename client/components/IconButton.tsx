import type { ReactElement } from "react";

import { createStylesHook } from "@/theme/createStylesHook";
import { controlHeights, radii, sizes } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";

import { Icon, type IconName } from "./Icon";
import { PressableOpacity } from "./PressableOpacity";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: "plain" | "outline";
  size?: keyof typeof controlHeights;
  color?: ColorToken;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  size = "small",
  color,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const diameter = controlHeights[size];
  return (
    <PressableOpacity
      aria-label={label}
      style={[
        styles.button,
        { width: diameter, height: diameter },
        variant === "outline" && styles.outline,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size="large" color={pressableProps.disabled ? "controlBorder" : color} />
    </PressableOpacity>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.capsule },
  outline: { borderWidth: sizes.border, borderColor: colors.controlBorder },
}));
