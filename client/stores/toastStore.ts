import { createStore, type StoreApi } from "zustand/vanilla";

export interface Toast {
  id: number;
  tone: "success" | "info" | "error";
  message: string;
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the visible toast. `message` is translated text. */
  showToast(tone: Toast["tone"], message: string): void;
  dismissToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let nextId = 1;
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (tone, message) => set({ toast: { id: nextId++, tone, message } }),
    dismissToast: () => set({ toast: null }),
  }));
}
