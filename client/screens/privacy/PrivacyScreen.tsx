import { StackActions } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { useHealthStatus } from "@/components/health/useHealthStatus";
import { IconTile } from "@/components/IconTile";
import { Screen } from "@/components/Screen";
import { useAppStore } from "@/hooks/useAppStore";
import type { RootScreenProps } from "@/navigation/routes";
import { spacing } from "@/theme/metrics";

const TOPICS = [
  { name: "phone", icon: "smartphone" },
  { name: "health", icon: "heart" },
  { name: "devices", icon: "bluetooth" },
  { name: "leaderboards", icon: "bar-chart-2" },
  { name: "purchases", icon: "star" },
  { name: "files", icon: "share" },
  { name: "deleting", icon: "trash-2" },
] as const;

export function PrivacyScreen({ navigation }: RootScreenProps<"Privacy">): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const provider = useAppStore("health", (state) => state.provider);
  const healthValues = { name: useHealthStatus().name, data: t(`privacy.healthData.${provider}`) };

  function leaveScreen(): void {
    // A link from Health Connect opens this screen with none beneath it.
    const [firstRouteName] = navigation.getState().routeNames;
    if (navigation.canGoBack()) navigation.goBack();
    else if (firstRouteName) navigation.dispatch(StackActions.replace(firstRouteName));
  }

  return (
    <Screen title={t("privacy.title")} onBack={leaveScreen} testID="privacy-screen">
      <Card highlighted style={styles.card}>
        <AppText role="heading" variant="title">
          {t("privacy.headline")}
        </AppText>
        <AppText color="textMuted">{t("privacy.summary")}</AppText>
      </Card>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name} style={styles.card}>
          <View style={styles.heading}>
            <IconTile icon={icon} />
            <AppText role="heading" variant="bodyStrong" style={styles.title}>
              {t(`privacy.topics.${name}.title`, healthValues)}
            </AppText>
          </View>
          <AppText color="textMuted">{t(`privacy.topics.${name}.text`, healthValues)}</AppText>
        </Card>
      ))}
      <Button label={t("common:actions.done")} variant="outline" onPress={leaveScreen} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
