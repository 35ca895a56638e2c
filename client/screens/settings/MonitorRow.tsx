import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { ListRow } from "@/components/ListRow";
import { useAppStore } from "@/hooks/useAppStore";
import { spacing } from "@/theme/metrics";

export function MonitorRow(): ReactElement {
  const { t } = useTranslation(["monitor", "settings"]);
  const navigation = useNavigation();
  const name = useAppStore("monitor", (state) => state.pairedMonitor?.name);
  const linkStatus = useAppStore("monitor", (state) => state.linkStatus);
  const isSessionActive = useAppStore("monitor", (state) => state.isSessionActive);
  const forgetMonitor = useAppStore("monitor", (state) => state.forgetMonitor);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmForget(): void {
    setIsConfirming(false);
    void forgetMonitor();
  }

  if (name === undefined) {
    return (
      <ListRow
        icon="bluetooth"
        title={t("settings:monitor.pair")}
        subtitle={t("settings:monitor.notPaired")}
        onPress={() => navigation.navigate("PairMonitor")}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="bluetooth"
        title={name}
        subtitle={isSessionActive ? t("settings:monitor.inUse") : t(`linkStatus.${linkStatus}`)}
        trailing={
          <Button
            label={t("paired.forget")}
            aria-label={t("paired.forgetLabel", { name })}
            variant="dangerText"
            size="small"
            disabled={isSessionActive}
            onPress={() => setIsConfirming(true)}
            style={styles.forget}
          />
        }
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t("paired.forgetTitle")}
        message={t("paired.forgetMessage", { name })}
        confirmLabel={t("paired.forgetConfirm")}
        onConfirm={confirmForget}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  forget: { marginHorizontal: -spacing.md },
});
