import type { Clock } from "@/services/clock/clock";
import type { Files } from "@/services/files/files";
import { didResolve } from "@/utils/didResolve";
import { createSerialExecutor, type SerialExecutor } from "@/utils/serialExecutor";

import { createProgressReporter } from "./progressReporter";
import type { ReportProgress, Transfer, TransferTask } from "./transfer";

/** Runs the tasks of a transfer one at a time, and owns their temporary files. */
interface TransferRunner {
  /** The files that `closeTransfer` removes. */
  temporaryUris: Set<string>;
  /** Cancels the previous task. A rejection of `work` becomes the step "failed". */
  runTask(task: TransferTask, work: (report: ReportProgress) => Promise<Transfer>): Promise<void>;
  /** For other work that must not overlap a task. */
  runSerially: SerialExecutor;
  closeTransfer(): Promise<void>;
}

export function createTransferRunner(dependencies: {
  files: Files;
  clock: Clock;
  onChange(transfer: Transfer | null): void;
}): TransferRunner {
  const { files, clock, onChange } = dependencies;
  // A cancelled task runs on to its next progress report, and must end before the next starts.
  const runSerially = createSerialExecutor();
  const temporaryUris = new Set<string>();
  let lastTaskId = 0;

  async function removeTemporaryFiles(): Promise<void> {
    const uris = [...temporaryUris];
    temporaryUris.clear();
    await Promise.all(uris.map((uri) => didResolve(files.removeFile(uri))));
  }

  return {
    temporaryUris,
    runSerially,
    runTask(task, work) {
      const taskId = ++lastTaskId;
      const isCancelled = (): boolean => taskId !== lastTaskId;

      function setTransfer(transfer: Transfer): void {
        if (!isCancelled()) onChange(transfer);
      }

      const reportProgress = createProgressReporter({
        clock,
        isCancelled,
        onProgress: (progress) => setTransfer({ step: "working", task, progress }),
      });
      setTransfer({ step: "working", task, progress: 0 });
      return runSerially(async () => {
        setTransfer(await work(reportProgress).catch((): Transfer => ({ step: "failed", task })));
      });
    },
    closeTransfer() {
      lastTaskId++;
      onChange(null);
      return runSerially(removeTemporaryFiles);
    },
  };
}
