import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

/** The form holds the typed text; its schema converts that to a number. */
export function NumberField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField inputMode="decimal" variant="numberMedium" selectTextOnFocus {...props} />;
}
