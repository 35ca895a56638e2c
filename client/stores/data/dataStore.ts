import { createStore, type StoreApi } from "zustand/vanilla";

import type { Session } from "@/domain/session/session";
import { i18n } from "@/locales/i18n";
import type { LocalFile } from "@/services/files/files";
import { didResolve } from "@/utils/didResolve";

import { restoreBackup, reviewBackup, writeBackup, type BackupDependencies } from "./backup";
import { deleteAllData, isSessionRunning, type DeletionDependencies } from "./deleteAllData";
import {
  shareHistory,
  shareSession,
  type ExportDependencies,
  type SessionFileType,
} from "./fileExport";
import { getDatedFileName } from "./fileNames";
import { importSessions, reviewLogbook } from "./logbookImport";
import type { Transfer } from "./transfer";
import { createTransferRunner } from "./transferRunner";
import type { ToastStore } from "../toastStore";

/** No action rejects. A failure becomes `transfer` or a toast. */
interface DataState {
  /** The open import, backup or restore. */
  transfer: Transfer | null;
  /** The export that is being written or shared. */
  activeExport: SessionFileType | "history" | "backup" | null;
  /** Removes the files of the previous run, which a receiving app no longer reads. */
  load(): Promise<void>;
  pickLogbook(): Promise<void>;
  confirmImport(): Promise<void>;
  createBackup(): Promise<void>;
  shareBackup(): Promise<void>;
  pickBackup(): Promise<void>;
  confirmRestore(options: { includesSettings: boolean }): Promise<void>;
  /** Cancels a running task. The sessions that it has added stay. */
  closeTransfer(): Promise<void>;
  exportSession(session: Session, type: SessionFileType): Promise<void>;
  exportHistory(): Promise<void>;
  /** Refuses during a session. Resolves to whether everything was deleted. */
  deleteAllData(): Promise<boolean>;
}

export type DataStore = StoreApi<DataState>;

export function createDataStore(
  dependencies: BackupDependencies &
    DeletionDependencies &
    ExportDependencies & { toast: ToastStore },
): DataStore {
  const { files, sharing, clock, recording, toast } = dependencies;
  const { temporaryUris, runTask, runSerially, closeTransfer } = createTransferRunner({
    files,
    clock,
    onChange: (transfer) => store.setState({ transfer }),
  });
  let isPicking = false;

  const store: DataStore = createStore<DataState>((_set, get) => ({
    transfer: null,
    activeExport: null,
    load: async () => void (await didResolve(files.removeAllFiles())),
    async pickLogbook() {
      const pickedFiles = await pickFiles({ multiple: true });
      if (pickedFiles.length === 0) return;
      await runTask("readLogbook", (report) => reviewLogbook(dependencies, pickedFiles, report));
    },
    async confirmImport() {
      const { transfer } = get();
      if (transfer?.step !== "importReview") return;
      await runTask("import", (report) => importSessions(dependencies, transfer.plan, report));
    },
    createBackup: () =>
      runTask("backup", async (report) => {
        const name = getDatedFileName(clock, "backup", "jsonl");
        const uri = await files.createFile(name);
        temporaryUris.add(uri);
        return writeBackup(dependencies, { uri, name }, report);
      }),
    async shareBackup() {
      const { transfer } = get();
      if (transfer?.step !== "backupReady") return;
      const { uri, name } = transfer.file;
      // The receiving app can read the file after the sheet has closed, so it stays until `load`.
      temporaryUris.delete(uri);
      await runExport("backup", () => sharing.shareFile({ uri, name, type: "backup" }));
    },
    async pickBackup() {
      const [file] = await pickFiles({ multiple: false });
      if (file) await runTask("checkBackup", (report) => reviewBackup(dependencies, file, report));
    },
    async confirmRestore(options) {
      const { transfer } = get();
      if (transfer?.step !== "restoreReview") return;
      const review = { ...transfer, ...options };
      await runTask("restore", (report) => restoreBackup(dependencies, review, report));
    },
    closeTransfer() {
      const { transfer } = get();
      const task = transfer?.step === "working" ? transfer.task : null;
      if (task === "import" || task === "restore") {
        toast.getState().showToast("info", i18n.t(`data:cancelled.${task}`));
      }
      return closeTransfer();
    },
    exportSession: (session, type) =>
      runExport(type, () => shareSession(dependencies, session, type)),
    exportHistory: () => runExport("history", () => shareHistory(dependencies)),
    deleteAllData: () =>
      runSerially(async () => {
        if (isSessionRunning(recording.getState())) return showError("delete.unavailable");
        if (!(await deleteAllData(dependencies))) return showError("delete.failed");
        toast.getState().showToast("success", i18n.t("data:delete.done"));
        return true;
      }),
  }));

  function showError(
    key: "pickFailed" | "export.failed" | "delete.unavailable" | "delete.failed",
  ): false {
    toast.getState().showToast("error", i18n.t(`data:${key}`));
    return false;
  }

  async function pickFiles(options: { multiple: boolean }): Promise<LocalFile[]> {
    if (isPicking) return [];
    isPicking = true;
    const pickedFiles = await files.pickFiles(options).catch(() => null);
    isPicking = false;
    if (!pickedFiles) showError("pickFailed");
    pickedFiles?.forEach(({ uri }) => temporaryUris.add(uri));
    return pickedFiles ?? [];
  }

  async function runExport(
    activeExport: DataState["activeExport"],
    share: () => Promise<void>,
  ): Promise<void> {
    if (store.getState().activeExport !== null) return;
    store.setState({ activeExport });
    if (!(await didResolve(share()))) showError("export.failed");
    store.setState({ activeExport: null });
  }

  return store;
}
