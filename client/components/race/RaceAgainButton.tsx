import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Race } from "@/domain/race/ghost";
import { canSaveSession } from "@/domain/session/minimumLength";
import type { Session } from "@/domain/session/session";
import { useAppStore } from "@/hooks/useAppStore";
import { spacing } from "@/theme/metrics";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { ConfirmationSheet } from "../ConfirmationSheet";

/** Saves the finished `session`, or asks to discard one that is too short, then starts anew. */
export function RaceAgainButton({ session, race }: { session: Session; race: Race }): ReactElement {
  const { t } = useTranslation(["race", "summary"]);
  const save = useAppStore("recording", (state) => state.save);
  const discard = useAppStore("recording", (state) => state.discard);
  const startRace = useAppStore("race", (state) => state.startRace);
  const [isConfirming, setIsConfirming] = useState(false);
  const canSave = canSaveSession(session);

  async function raceAgain(): Promise<void> {
    setIsConfirming(false);
    const isClosed = await (canSave ? save() : discard());
    if (!isClosed) return;
    const friendGhost = race.ghost.kind === "friend" ? race.ghost : undefined;
    await startRace({ distanceM: race.distanceM, source: session.source, friendGhost });
  }

  return (
    <View style={styles.container}>
      <Button
        label={t("again.action")}
        variant="outline"
        size="small"
        icon="rotate-ccw"
        onPress={() => (canSave ? void raceAgain() : setIsConfirming(true))}
      />
      {canSave && (
        <AppText variant="caption" color="textMuted" align="center">
          {t("again.hint")}
        </AppText>
      )}
      <ConfirmationSheet
        visible={isConfirming}
        title={t("again.discardTitle")}
        message={t("again.discardMessage")}
        confirmLabel={t("again.discardConfirm")}
        cancelLabel={t("summary:discard.cancel")}
        onConfirm={() => void raceAgain()}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
