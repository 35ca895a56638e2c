import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { TextField } from "@/components/TextField";
import { UnsavedChangesSheet } from "@/components/UnsavedChangesSheet";
import { formatSessionTitle } from "@/format/sessions";
import { useAppStore } from "@/hooks/useAppStore";
import { useSavedSession } from "@/hooks/useSavedSession";
import type { RootScreenProps } from "@/navigation/routes";

import { sessionFormSchema, type SessionFormValues } from "./sessionFormSchema";

/** Leaving with unsaved text, by any route, asks first. A failed save keeps the form open. */
export function EditSessionScreen({
  navigation,
  route,
}: RootScreenProps<"EditSession">): ReactElement {
  const { t } = useTranslation(["history", "common"]);
  const { sessionId, field } = route.params;
  const session = useSavedSession(sessionId);
  const updateSession = useAppStore("history", (state) => state.updateSession);
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(sessionFormSchema),
    defaultValues: { title: session?.title ?? "", note: session?.note ?? "" },
    mode: "onChange",
  });

  // The screen closes after the render that disables the unsaved-changes guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function saveEdits(edits: SessionFormValues): Promise<void> {
    if (session) setIsSaved(await updateSession(session, edits));
  }

  return (
    <Screen
      title={t("edit.title")}
      onClose={navigation.goBack}
      footer={
        <Button
          label={t("common:actions.save")}
          size="large"
          loading={formState.isSubmitting}
          onPress={() => void handleSubmit(saveEdits)()}
        />
      }
    >
      <TextField
        control={control}
        name="title"
        label={t("edit.titleLabel")}
        placeholder={session && formatSessionTitle({ ...session, title: "" })}
        autoFocus={field === "title"}
        returnKeyType="done"
      />
      <TextField
        control={control}
        name="note"
        label={t("detail.note")}
        placeholder={t("detail.addNoteHint")}
        autoFocus={field === "note"}
        multiline
      />
      <UnsavedChangesSheet
        hasChanges={formState.isDirty && !isSaved}
        message={t("edit.discard.message")}
      />
    </Screen>
  );
}
