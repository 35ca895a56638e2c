import { createStore, type StoreApi } from "zustand/vanilla";

import type { AppStorage, StorageProblem } from "@/services/storage/appStorage";

export interface StorageProblemState {
  /** Each kind at most once, oldest first. "writeFailed" clears when a later write succeeds. */
  problems: StorageProblem[];
  dismissProblem(problem: StorageProblem): void;
}

export type StorageProblemStore = StoreApi<StorageProblemState>;

export function createStorageProblemStore(dependencies: {
  storage: AppStorage;
}): StorageProblemStore {
  const { storage } = dependencies;

  return createStore<StorageProblemState>((set, get) => {
    function addProblem(problem: StorageProblem): void {
      const { problems } = get();
      if (!problems.includes(problem)) set({ problems: [...problems, problem] });
    }

    function dismissProblem(problem: StorageProblem): void {
      const { problems } = get();
      if (problems.includes(problem)) {
        set({ problems: problems.filter((kind) => kind !== problem) });
      }
    }

    storage.onProblem(addProblem);
    storage.onWriteSuccess(() => dismissProblem("writeFailed"));
    return { problems: [], dismissProblem };
  });
}
