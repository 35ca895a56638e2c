import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { controlHeights, radii, sizes, spacing } from "@/theme/metrics";
import type { ColorToken } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { PressableOpacity } from "./PressableOpacity";

interface ButtonColors {
  content: ColorToken;
  fill?: ColorToken;
  border?: ColorToken;
}

type ButtonVariant = "primary" | "accent" | "outline" | "text" | "danger" | "dangerText";

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: "textInverse", fill: "textPrimary" },
  accent: { content: "textOnAccent", fill: "accent" },
  outline: { content: "textPrimary", border: "controlBorder" },
  text: { content: "textMuted" },
  danger: { content: "textInverse", fill: "danger" },
  dangerText: { content: "danger" },
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return VARIANT_COLORS[variant];
  const isTextOnly = variant === "text" || variant === "dangerText";
  return { content: "textSubtle", fill: isTextOnly ? undefined : "controlFill" };
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** "accent" is reserved for Start, Race and Subscribe. */
  variant?: ButtonVariant;
  /** "large" is for footers. */
  size?: keyof typeof controlHeights;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner in place of the icon, and ignores presses. */
  loading?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  variant = "primary",
  size = "medium",
  icon,
  disabled = false,
  loading = false,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, border } = getButtonColors(variant, disabled);
  const isSmall = size === "small";

  return (
    <PressableOpacity
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        { minHeight: controlHeights[size], paddingHorizontal: isSmall ? spacing.md : spacing.lg },
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: sizes.border, borderColor: colors[border] },
        style,
      ]}
      {...pressableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!loading && icon && <Icon name={icon} size={isSmall ? "small" : "medium"} color={content} />}
      <AppText
        variant={isSmall ? "buttonSmall" : "button"}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.capsule,
  },
  label: { flexShrink: 1 },
});
