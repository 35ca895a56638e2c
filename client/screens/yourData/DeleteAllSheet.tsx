import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { useAppStore } from "@/hooks/useAppStore";
import { spacing } from "@/theme/metrics";

function Consequence(props: { icon: IconName; title: string; message: string }): ReactElement {
  return (
    <View accessible style={styles.consequence}>
      <IconTile icon={props.icon} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{props.title}</AppText>
        <AppText variant="small" color="textMuted">
          {props.message}
        </AppText>
      </View>
    </View>
  );
}

export function DeleteAllSheet(props: { visible: boolean; onClose: () => void }): ReactElement {
  const { visible, onClose } = props;
  const { t } = useTranslation(["data", "common", "health", "leaderboards"]);
  const deleteAllData = useAppStore("data", (state) => state.deleteAllData);
  const provider = useAppStore("health", (state) => state.provider);
  const isMember = useAppStore("leaderboard", (state) => state.nickname !== null);
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    await deleteAllData();
    setIsDeleting(false);
    onClose();
  }

  return (
    <BottomSheet visible={visible} title={t("delete.question")} onClose={onClose}>
      <Consequence
        icon="smartphone"
        title={t("delete.phone.title")}
        message={t("delete.phone.message")}
      />
      <Consequence
        icon="heart"
        title={t(`health:providers.${provider}`)}
        message={t("delete.health")}
      />
      <Consequence
        icon="globe"
        title={t("leaderboards:title")}
        message={t(isMember ? "delete.leaderboards.member" : "delete.leaderboards.nonMember")}
      />
      <AppText variant="small" color="textMuted">
        {t("delete.pro")}
      </AppText>
      <View style={styles.actions}>
        <Button
          label={t("delete.confirm")}
          variant="danger"
          loading={isDeleting}
          onPress={confirmDeletion}
        />
        <Button
          label={t("common:actions.cancel")}
          variant="text"
          disabled={isDeleting}
          onPress={onClose}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  consequence: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1 },
  actions: { gap: spacing.xs },
});
