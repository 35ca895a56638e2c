import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import { createStylesHook } from "@/theme/createStylesHook";
import { radii, sizes, spacing } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";

interface ActionTileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Filled like a primary button, for the step that the athlete has to take first. */
  isPrimary?: boolean;
  disabled?: boolean;
}

function getContentColor({ isPrimary, disabled }: ActionTileProps): ColorToken {
  if (disabled) return "textSubtle";
  return isPrimary ? "textInverse" : "textPrimary";
}

/** A button with its icon above its label. The tiles of a row share its width equally. */
export function ActionTile(props: ActionTileProps): ReactElement {
  const { label, icon, onPress, isPrimary, disabled } = props;
  const styles = useStyles();
  const color = getContentColor(props);
  return (
    <PressableOpacity
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, isPrimary && styles.primary, disabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="captionStrong" color={color} align="center">
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.controlFill,
  },
  primary: { backgroundColor: colors.textPrimary },
  disabled: { backgroundColor: "transparent" },
}));
