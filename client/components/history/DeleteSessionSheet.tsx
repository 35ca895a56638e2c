import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getSessionDay } from "@/domain/history/calendarDay";
import type { Session } from "@/domain/session/session";
import { formatDay } from "@/format/dates";
import { formatMeters } from "@/format/quantities";
import { formatSessionTitle } from "@/format/sessions";
import { useAppStore } from "@/hooks/useAppStore";

import { ConfirmationSheet } from "../ConfirmationSheet";

interface DeleteSessionSheetProps {
  session: Session;
  visible: boolean;
  /** Called after Cancel and after each attempt to delete. */
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteSessionSheet({
  session,
  visible,
  onClose,
  onDeleted,
}: DeleteSessionSheetProps): ReactElement {
  const { t } = useTranslation("history");
  const deleteSession = useAppStore("history", (state) => state.deleteSession);
  const showToast = useAppStore("toast", (state) => state.showToast);
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    const isDeleted = await deleteSession(session);
    setIsDeleting(false);
    onClose();
    if (!isDeleted) return;
    showToast("success", t("delete.done"));
    onDeleted?.();
  }

  return (
    <ConfirmationSheet
      visible={visible}
      title={t("delete.title")}
      message={t(session.healthWorkoutId === null ? "delete.message" : "delete.messageWithHealth", {
        title: formatSessionTitle(session),
        distance: formatMeters(session.distanceM, session.distanceEstimated),
        date: formatDay(getSessionDay(session), "dayMonthYear"),
      })}
      confirmLabel={t("delete.confirm")}
      cancelLabel={t("delete.cancel")}
      loading={isDeleting}
      onConfirm={() => void confirmDeletion()}
      onCancel={onClose}
    />
  );
}
