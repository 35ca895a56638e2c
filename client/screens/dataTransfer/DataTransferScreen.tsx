import { useEffect, type ReactElement } from "react";

import { Screen } from "@/components/Screen";
import { useAppStore } from "@/hooks/useAppStore";
import type { RootScreenProps } from "@/navigation/routes";

import { BackupReadyStep } from "./BackupReadyStep";
import { FinishedStep } from "./FinishedStep";
import { ImportReviewStep } from "./ImportReviewStep";
import { ProblemStep } from "./ProblemStep";
import { RestoreReviewStep } from "./RestoreReviewStep";
import { WorkingStep } from "./WorkingStep";

/** Shows the open import, backup or restore. Leaving by any route closes it. */
export function DataTransferScreen({ navigation }: RootScreenProps<"DataTransfer">): ReactElement {
  const transfer = useAppStore("data", (state) => state.transfer);
  const closeTransfer = useAppStore("data", (state) => state.closeTransfer);
  useEffect(() => () => void closeTransfer(), [closeTransfer]);

  switch (transfer?.step) {
    case undefined:
      return <Screen onBack={navigation.goBack} />;
    case "working":
      return <WorkingStep {...transfer} />;
    case "importReview":
      return <ImportReviewStep {...transfer} />;
    case "restoreReview":
      return <RestoreReviewStep {...transfer} />;
    case "backupReady":
      return <BackupReadyStep {...transfer} />;
    case "finished":
      return <FinishedStep {...transfer} />;
    case "refused":
    case "failed":
      return <ProblemStep {...transfer} />;
  }
}
