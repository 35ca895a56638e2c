import { useState, type ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { TextInput, View, type TextInputProps } from "react-native";

import { useFontScale } from "@/hooks/useFontScale";
import { createStylesHook } from "@/theme/createStylesHook";
import { controlHeights, radii, sizes, spacing } from "@/theme/metrics";
import { getTypeStyle, type TextVariant } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { AppText } from "./AppText";

export interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  "value" | "onChangeText" | "onFocus" | "onBlur" | "style"
> {
  control: Control<Values, unknown, Output>;
  /** A field whose value is a string, and whose error message is translated text. */
  name: FieldPath<Values>;
  label: string;
  /** Shown beneath the field while it has no error. */
  hint?: string;
  unit?: string;
  variant?: TextVariant;
}

const MULTILINE_MIN_HEIGHT = 112;

/** A labelled input bound to one field of a react-hook-form form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  unit,
  variant = "body",
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const { fontFamily, fontSize } = getTypeStyle(variant, useFontScale());
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textMuted">
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        <TextInput
          ref={ref}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          aria-label={label}
          allowFontScaling={false}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSubtle}
          selectionColor={colors.accent}
          style={[styles.input, inputProps.multiline && styles.multiline, { fontFamily, fontSize }]}
          {...inputProps}
        />
        {unit !== undefined && <AppText color="textMuted">{unit}</AppText>}
      </View>
      {error && (
        <AppText role="alert" aria-live="polite" variant="small" color="danger">
          {error.message}
        </AppText>
      )}
      {!error && hint !== undefined && (
        <AppText variant="small" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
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
