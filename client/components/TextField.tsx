import { useState, type ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import type { TextInputProps } from "react-native";

import type { TextVariant } from "@/theme/typography";

import { FieldFrame, FieldInput } from "./FieldFrame";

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

/** A labelled input bound to one field of a react-hook-form form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <FieldFrame label={label} hint={hint} errorMessage={error?.message} isFocused={isFocused}>
      <FieldInput
        ref={ref}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        aria-label={label}
        {...inputProps}
      />
    </FieldFrame>
  );
}
