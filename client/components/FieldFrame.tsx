import type { ReactElement, ReactNode, Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { useFontScale } from "@/hooks/useFontScale";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";
import { createStylesHook } from "@/theme/createStylesHook";
import { controlHeights, radii, sizes, spacing } from "@/theme/metrics";
import { getTypeStyle, type TextVariant } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { AppText } from "./AppText";

interface FieldFrameProps {
  label: string;
  /** Shown beneath the field while it has no error. */
  hint?: string;
  errorMessage?: string;
  isFocused: boolean;
  /** One or more `FieldInput`s. */
  children: ReactNode;
}

interface FieldInputProps extends Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  unit?: string;
  variant?: TextVariant;
}

const MULTILINE_MIN_HEIGHT = 112;

/** The label, box and message of a form field. */
export function FieldFrame(props: FieldFrameProps): ReactElement {
  const { label, hint, errorMessage, isFocused, children } = props;
  const styles = useStyles();
  const hasError = errorMessage !== undefined;
  useVoiceOverAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textMuted">
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
        {children}
      </View>
      {hasError && (
        <AppText role="alert" aria-live="polite" variant="small" color="danger">
          {errorMessage}
        </AppText>
      )}
      {!hasError && hint !== undefined && (
        <AppText variant="small" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function FieldInput({
  unit,
  variant = "body",
  ...inputProps
}: FieldInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const { fontFamily, fontSize } = getTypeStyle(variant, useFontScale());
  return (
    <>
      <TextInput
        allowFontScaling={false}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSubtle}
        selectionColor={colors.accent}
        style={[styles.input, inputProps.multiline && styles.multiline, { fontFamily, fontSize }]}
        {...inputProps}
      />
      {unit !== undefined && <AppText color="textMuted">{unit}</AppText>}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.cardBottom,
  },
  focusedBox: { borderColor: colors.textPrimary },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: controlHeights.medium,
    paddingHorizontal: 0,
    color: colors.textPrimary,
    // The border of the box shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    paddingVertical: spacing.md,
    textAlignVertical: "top",
  },
}));
