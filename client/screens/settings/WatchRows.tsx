import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { Divider } from "@/components/Divider";
import { ListRow } from "@/components/ListRow";
import { useAppStore } from "@/hooks/useAppStore";
import { spacing } from "@/theme/metrics";

function CalibrationRow(): ReactElement {
  const { t } = useTranslation("watch");
  const isCalibrated = useAppStore("watch", (state) => Boolean(state.sync?.baseline));
  const resetBaseline = useAppStore("watch", (state) => state.resetBaseline);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset(): void {
    setIsConfirming(false);
    void resetBaseline();
  }

  return (
    <>
      <ListRow
        icon="target"
        title={t("settings.calibration")}
        subtitle={t(isCalibrated ? "settings.calibrated" : "settings.notCalibrated")}
        trailing={
          isCalibrated && (
            <Button
              label={t("settings.reset")}
              aria-label={t("settings.resetLabel")}
              variant="dangerText"
              size="small"
              onPress={() => setIsConfirming(true)}
              style={styles.reset}
            />
          )
        }
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t("settings.resetTitle")}
        message={t("settings.resetMessage")}
        confirmLabel={t("settings.resetConfirm")}
        onConfirm={confirmReset}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** The watch's status and, when there is a watch, its calibration. */
export function WatchRows(): ReactElement {
  const { t } = useTranslation(["watch", "common"]);
  const isAvailable = useAppStore("watch", (state) => state.isAvailable);
  const status = useAppStore("watch", (state) => (state.isReachable ? "reachable" : "unreachable"));
  return (
    <>
      <ListRow
        icon="watch"
        title={t("common:sources.watch")}
        subtitle={t(`settings.${isAvailable ? status : "missing"}`)}
      />
      {isAvailable && (
        <>
          <Divider variant="inset" />
          <CalibrationRow />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reset: { marginHorizontal: -spacing.md },
});
