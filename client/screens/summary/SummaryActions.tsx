import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { ShareSessionButton } from "@/components/share/ShareSessionButton";
import { canSaveSession } from "@/domain/session/minimumLength";
import type { Session } from "@/domain/session/session";
import { formatDurationInWords } from "@/format/durations";
import { formatMeters } from "@/format/quantities";
import { formatSessionTitle } from "@/format/sessions";
import { useAppStore } from "@/hooks/useAppStore";
import { useHaptics } from "@/hooks/useHaptics";
import { spacing } from "@/theme/metrics";

function SaveRow({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation(["summary", "common"]);
  const haptics = useHaptics();
  const save = useAppStore("recording", (state) => state.save);
  const isClosing = useAppStore("recording", (state) => state.isClosing);
  const showToast = useAppStore("toast", (state) => state.showToast);
  const [hasFailed, setHasFailed] = useState(false);

  async function saveSession(): Promise<void> {
    const isSaved = await save();
    setHasFailed(!isSaved);
    haptics.playPattern(isSaved ? "success" : "warning");
    if (isSaved) showToast("success", t("saved"));
  }

  return (
    <>
      {hasFailed && <Banner tone="error" message={t("saveFailed")} />}
      <View style={styles.row}>
        <ShareSessionButton session={session} variant="outline" size="large" />
        <Button
          label={t(hasFailed ? "common:actions.retry" : "common:actions.save")}
          size="large"
          loading={isClosing}
          onPress={() => void saveSession()}
          style={styles.saveButton}
        />
      </View>
    </>
  );
}

function DiscardButton({ session, isMain }: { session: Session; isMain: boolean }): ReactElement {
  const { t } = useTranslation("summary");
  const discard = useAppStore("recording", (state) => state.discard);
  const showToast = useAppStore("toast", (state) => state.showToast);
  const [isConfirming, setIsConfirming] = useState(false);

  async function discardSession(): Promise<void> {
    setIsConfirming(false);
    if (await discard()) showToast("info", t("discard.done"));
  }

  return (
    <>
      <Button
        label={t("discard.action")}
        variant={isMain ? "primary" : "text"}
        size={isMain ? "large" : "small"}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t("discard.title")}
        message={t("discard.message", {
          title: formatSessionTitle(session),
          distance: formatMeters(session.distanceM, session.distanceEstimated),
          duration: formatDurationInWords(session.movingSeconds),
        })}
        confirmLabel={t("discard.confirm")}
        cancelLabel={t("discard.cancel")}
        onConfirm={() => void discardSession()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Summary's footer. A session below the minimum length can only be discarded. */
export function SummaryActions({ session }: { session: Session }): ReactElement {
  const canSave = canSaveSession(session);
  return (
    <>
      {canSave && <SaveRow session={session} />}
      <DiscardButton session={session} isMain={!canSave} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  saveButton: { flex: 1 },
});
