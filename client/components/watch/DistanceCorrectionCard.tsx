import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { canSaveSession } from "@/domain/session/minimumLength";
import type { Session } from "@/domain/session/session";
import { getCorrectionRange } from "@/domain/watch/distanceCorrection";
import { createNumberSchema } from "@/format/numberInput";
import { formatInteger } from "@/format/numbers";
import { formatMeters } from "@/format/quantities";
import { useAppStore } from "@/hooks/useAppStore";

import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { BottomSheet } from "../BottomSheet";
import { Button } from "../Button";
import { Card } from "../Card";
import { ListRow } from "../ListRow";
import { NumberField } from "../NumberField";

interface CorrectionSheetProps {
  session: Session;
  visible: boolean;
  onClose: () => void;
}

/** Only Cancel discards typed text. */
function CorrectionSheet({ session, visible, onClose }: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation(["watch", "common"]);
  const correctSession = useAppStore("watch", (state) => state.correctSession);
  const showToast = useAppStore("toast", (state) => state.showToast);
  const [hasFailed, setHasFailed] = useState(false);
  const field = { label: t("correction.label"), unit: t("common:units.m") };
  const range = getCorrectionRange(session);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(
      z.object({ distanceM: createNumberSchema({ ...field, range, value: session.distanceM }) }),
    ),
    defaultValues: { distanceM: "" },
  });

  function closeAndReset(): void {
    onClose();
    setHasFailed(false);
    reset();
  }

  async function saveDistance({ distanceM }: { distanceM: number }): Promise<void> {
    if (!(await correctSession(session, distanceM))) return setHasFailed(true);
    closeAndReset();
    showToast("success", t("correction.done", { distance: formatMeters(distanceM) }));
  }

  function submitForm(): void {
    if (!formState.isSubmitting) void handleSubmit(saveDistance)();
  }

  return (
    <BottomSheet visible={visible} title={t("correction.title")} onClose={onClose}>
      <AppText color="textMuted">
        {t("correction.description", {
          distance: formatMeters(session.distanceM, true),
          strokes: formatInteger(session.strokes),
        })}
      </AppText>
      <NumberField
        {...field}
        control={control}
        name="distanceM"
        autoFocus
        onSubmitEditing={submitForm}
      />
      {hasFailed && <Banner tone="error" message={t("correction.failed")} />}
      <Button
        label={t("correction.confirm")}
        loading={formState.isSubmitting}
        onPress={submitForm}
      />
      <Button label={t("common:actions.cancel")} variant="text" onPress={closeAndReset} />
    </BottomSheet>
  );
}

/** Marks a watch session's distance as an estimate, and offers to enter the machine's. */
export function DistanceCorrectionCard({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation("watch");
  const [isEditing, setIsEditing] = useState(false);
  if (!session.distanceEstimated || !canSaveSession(session)) return null;
  return (
    <Card padded={false}>
      <ListRow
        icon="watch"
        title={t("correction.action")}
        subtitle={t("correction.estimated")}
        onPress={() => setIsEditing(true)}
      />
      <CorrectionSheet session={session} visible={isEditing} onClose={() => setIsEditing(false)} />
    </Card>
  );
}
