import { z } from "zod";

import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "@/domain/history/sessionText";
import { formatInteger } from "@/format/numbers";
import { i18n } from "@/locales/i18n";

// An error, since the input's own `maxLength` would cut pasted text without saying so.
function createTextSchema(maxLength: number): z.ZodString {
  const message = i18n.t("history:edit.tooLong", { maxLength: formatInteger(maxLength) });
  return z.string().trim().max(maxLength, message);
}

export const sessionFormSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

export type SessionFormValues = z.infer<typeof sessionFormSchema>;
