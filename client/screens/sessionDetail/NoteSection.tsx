import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { PressableOpacity } from "@/components/PressableOpacity";
import { SectionLabel } from "@/components/SectionLabel";
import type { Session } from "@/domain/session/session";
import { spacing } from "@/theme/metrics";

export function NoteSection({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation("history");
  const navigation = useNavigation();

  function editNote(): void {
    navigation.navigate("EditSession", { sessionId: session.id, field: "note" });
  }

  return (
    <>
      <SectionLabel label={t("detail.note")} />
      <Card padded={false}>
        {session.note === "" ? (
          <ListRow
            icon="edit-3"
            title={t("detail.addNote")}
            subtitle={t("detail.addNoteHint")}
            onPress={editNote}
          />
        ) : (
          <PressableOpacity
            accessibilityHint={t("detail.edit")}
            onPress={editNote}
            style={styles.note}
          >
            <AppText>{session.note}</AppText>
          </PressableOpacity>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg },
});
