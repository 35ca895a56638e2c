import { useState, type ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Divider } from "@/components/Divider";
import { FieldFrame, FieldInput } from "@/components/FieldFrame";

import type { DurationText } from "./workoutForm";

interface DurationFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, DurationText>;
  label: string;
  hint?: string;
}

/** Minutes and seconds as two inputs, since a phone's number pad has no colon. */
export function DurationField<Values extends FieldValues, Output>(
  props: DurationFieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, hint } = props;
  const { t } = useTranslation("workouts");
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const duration: DurationText = value;

  function renderInput(part: keyof DurationText): ReactElement {
    return (
      <FieldInput
        ref={part === "minutes" ? ref : undefined}
        value={duration[part]}
        onChangeText={(text) => onChange({ ...duration, [part]: text })}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        aria-label={t(`duration.${part}Label`, { label })}
        unit={t(`duration.${part}Unit`)}
        placeholder="0"
        inputMode="numeric"
        variant="numberMedium"
        selectTextOnFocus
      />
    );
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={error?.message} isFocused={isFocused}>
      {renderInput("minutes")}
      <Divider variant="vertical" />
      {renderInput("seconds")}
    </FieldFrame>
  );
}
