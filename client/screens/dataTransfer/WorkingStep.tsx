import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { ProgressBar } from "@/components/ProgressBar";
import type { TransferTask } from "@/stores/data/transfer";
import { spacing } from "@/theme/metrics";

import { TransferLayout } from "./TransferLayout";

export function WorkingStep(props: { task: TransferTask; progress: number }): ReactElement {
  const { task, progress } = props;
  const { t } = useTranslation(["data", "common"]);
  const title = t(`transfer.working.${task}`);
  return (
    <TransferLayout task={task} closeLabel="cancel">
      <EmptyState title={title} message={t("transfer.keepOpen")}>
        <ProgressBar progress={progress} label={title} style={styles.bar} />
        <AppText variant="numberMedium">
          {t("common:percent", { percent: Math.floor(progress * 100) })}
        </AppText>
      </EmptyState>
    </TransferLayout>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: "stretch", marginHorizontal: spacing.xxl, marginTop: spacing.lg },
});
