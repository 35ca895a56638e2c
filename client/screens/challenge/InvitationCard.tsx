import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { spacing } from "@/theme/metrics";

export function InvitationCard({ code }: { code: string }): ReactElement {
  const { t } = useTranslation("challenges");
  return (
    <Card style={styles.card}>
      <AppText variant="label" color="textMuted">
        {t("code")}
      </AppText>
      <AppText selectable variant="numberLarge" style={styles.code} testID="challenge-code">
        {code}
      </AppText>
      <AppText variant="small" color="textMuted" align="center">
        {t("invite.message")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.xs },
  code: { letterSpacing: spacing.xs },
});
