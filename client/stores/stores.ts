import type { Services } from "@/services/services";

import { createToastStore, type ToastStore } from "./toastStore";

export interface Stores {
  toast: ToastStore;
}

export function createStores(services: Services): Stores {
  const toast = createToastStore();
  return { toast };
}

/** Reads the stored state that the first screen needs. */
export async function loadStores(stores: Stores): Promise<void> {}
