import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { PressableOpacity } from "@/components/PressableOpacity";
import { isInProgress } from "@/domain/session/sessionState";
import { useAppStore } from "@/hooks/useAppStore";
import { useLiveStatus } from "@/hooks/useLiveValue";
import { spacing } from "@/theme/metrics";

import { LiveNumber } from "./LiveNumber";
import { selectDistanceText, selectTimeText } from "./liveSelectors";
import { usePauseControl } from "./usePauseControl";

/** The session in progress, above the tabs. It does not render beneath another screen. */
export function MinimizedSessionBar(): ReactElement | null {
  const { t } = useTranslation(["live", "common"]);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSessionActive = useAppStore("recording", (state) => isInProgress(state.sessionState));
  const status = useLiveStatus();
  const { label, icon, isConnecting, togglePause } = usePauseControl();
  if (!isFocused || !isSessionActive || status === null) return null;

  const statusText = t(`status.${status}`);
  return (
    <Card highlighted padded={false} style={styles.bar}>
      <PressableOpacity
        aria-label={t("controls.open")}
        accessibilityHint={statusText}
        onPress={() => navigation.navigate("LiveSession")}
        style={styles.openButton}
      >
        <Icon name="chevron-up" size="large" color="textMuted" />
        <View style={styles.text}>
          <AppText
            variant="label"
            color={status === "running" ? "accentText" : "personalBest"}
            numberOfLines={1}
          >
            {statusText}
          </AppText>
          <View style={styles.numbers}>
            <LiveNumber selectText={selectTimeText} />
            <LiveNumber selectText={selectDistanceText} unit={t("common:units.m")} />
          </View>
        </View>
      </PressableOpacity>
      <IconButton
        icon={icon}
        label={label}
        variant="outline"
        disabled={isConnecting}
        onPress={togglePause}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    margin: spacing.sm,
    paddingRight: spacing.sm,
  },
  openButton: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  text: { flex: 1 },
  numbers: { flexDirection: "row", gap: spacing.lg },
});
