import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "@/hooks/useAppStore";
import type { Transfer } from "@/stores/data/transfer";

import { Outcome } from "./Outcome";
import { RefusedFileBanners } from "./RefusedFileBanners";
import { TransferLayout } from "./TransferLayout";

const RETRY_ACTIONS = {
  readLogbook: "pickLogbook",
  import: "pickLogbook",
  backup: "createBackup",
  checkBackup: "pickBackup",
  restore: "pickBackup",
} as const;

export function ProblemStep(
  transfer: Extract<Transfer, { step: "refused" | "failed" }>,
): ReactElement {
  const { t } = useTranslation(["data", "common"]);
  const retryTask = useAppStore("data", (state) => state[RETRY_ACTIONS[transfer.task]]);
  const label = t(transfer.step === "refused" ? "transfer.chooseAgain" : "common:actions.retry");

  return (
    <TransferLayout task={transfer.task} action={{ label, onPress: retryTask }} closeLabel="close">
      {transfer.step === "refused" ? (
        <Outcome
          icon="file"
          title={t(`transfer.refused.${transfer.task}`)}
          message={t("transfer.unchanged")}
        >
          <RefusedFileBanners files={transfer.refusedFiles} />
        </Outcome>
      ) : (
        <Outcome
          icon="alert-circle"
          title={t(`transfer.failedTitle.${transfer.task}`)}
          message={t(`transfer.failed.${transfer.task}`)}
        />
      )}
    </TransferLayout>
  );
}
