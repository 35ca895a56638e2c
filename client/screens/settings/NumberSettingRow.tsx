import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { AppText } from "@/components/AppText";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ListRow, type ListRowProps } from "@/components/ListRow";
import { NumberField } from "@/components/NumberField";
import { createNumberSchema, type NumberInput } from "@/format/numberInput";

interface NumberSettingRowProps<Name extends string> extends Pick<
  ListRowProps,
  "icon" | "title" | "subtitle" | "value"
> {
  /** Shown in the editor, above the fields. */
  description: string;
  fields: Record<Name, NumberInput>;
  /** A rule across fields. Its `message` appears beneath the field `name`. */
  rule?: { name: NoInfer<Name>; message: string; isMet(values: Record<Name, number>): boolean };
  onSave: (values: Record<Name, number>) => void;
}

/** A row that opens an editor for one or more numbers. Only Cancel discards typed text. */
export function NumberSettingRow<Name extends string>({
  description,
  fields,
  rule,
  onSave,
  ...rowProps
}: NumberSettingRowProps<Name>): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const entries = Object.entries<NumberInput>(fields);
  const schema = z
    .object(Object.fromEntries(entries.map(([name, field]) => [name, createNumberSchema(field)])))
    .refine((values) => rule?.isMet(values as Record<Name, number>) ?? true, {
      path: rule && [rule.name],
      error: rule?.message,
      when: ({ issues }) => issues.length === 0,
    });
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    values: Object.fromEntries(entries.map(([name, field]) => [name, String(field.value)])),
  });

  function closeAndReset(): void {
    setIsEditing(false);
    reset();
  }

  function saveValues(values: Record<string, number>): void {
    closeAndReset();
    onSave(values as Record<Name, number>);
  }

  function submitForm(): void {
    void handleSubmit(saveValues)();
  }

  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsEditing(true)} />
      <BottomSheet visible={isEditing} title={rowProps.title} onClose={() => setIsEditing(false)}>
        <AppText color="textMuted">{description}</AppText>
        {entries.map(([name, { label, unit }], index) => (
          <NumberField
            key={name}
            control={control}
            name={name}
            label={label}
            unit={unit}
            autoFocus={index === 0}
            onSubmitEditing={submitForm}
          />
        ))}
        <Button label={t("actions.save")} onPress={submitForm} />
        <Button label={t("actions.cancel")} variant="text" onPress={closeAndReset} />
      </BottomSheet>
    </>
  );
}
