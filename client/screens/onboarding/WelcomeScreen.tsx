import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Logo } from "@/components/art/Logo";
import { SkiTrackScene } from "@/components/art/SkiTrackScene";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { spacing } from "@/theme/metrics";

import { StepHeading } from "./StepHeading";

const MIN_SCENE_HEIGHT = 72;

export function WelcomeScreen({ onStart }: { onStart: () => void }): ReactElement {
  const { t } = useTranslation("onboarding");
  return (
    <Screen
      headerCenter={<Logo size="large" />}
      footer={<Button label={t("welcome.start")} size="large" onPress={onStart} />}
      contentStyle={styles.content}
    >
      <View style={styles.sceneArea}>
        <SkiTrackScene style={styles.scene} />
      </View>
      <StepHeading title={t("welcome.title")} message={t("welcome.message")} />
      <RowGroup>
        <ListRow
          icon="bluetooth"
          title={t("welcome.monitorTitle")}
          subtitle={t("welcome.monitorSubtitle")}
        />
        <ListRow
          icon="watch"
          title={t("welcome.watchTitle")}
          subtitle={t("welcome.watchSubtitle")}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  sceneArea: { flexGrow: 1, minHeight: MIN_SCENE_HEIGHT, marginHorizontal: -spacing.lg },
  scene: { ...StyleSheet.absoluteFill, top: "10%", bottom: "5%" },
});
