import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFontScale } from "@/hooks/useFontScale";
import { spacing } from "@/theme/metrics";
import { getTypeStyle } from "@/theme/typography";

import type { NicknameForm } from "./useNicknameForm";
import { IconButton } from "../IconButton";
import { TextField } from "../TextField";

export function NicknameField({ form }: { form: NicknameForm }): ReactElement {
  const { t } = useTranslation("leaderboards");
  const labelHeight = getTypeStyle("label", useFontScale()).lineHeight + spacing.sm;
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          control={form.control}
          name="nickname"
          label={t("nickname.label")}
          hint={t("nickname.hint")}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </View>
      <View style={{ marginTop: labelHeight }}>
        <IconButton
          icon="shuffle"
          label={t("nickname.suggest")}
          variant="outline"
          size="medium"
          onPress={form.suggestNickname}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  field: { flex: 1 },
});
