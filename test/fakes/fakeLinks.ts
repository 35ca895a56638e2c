import type { SystemLinks } from "@/services/links/systemLinks";
import { createEmitter } from "@/utils/emitter";

export interface FakeLinks extends SystemLinks {
  /** URLs, and "appSettings", "bluetoothSettings" or "locationSettings". */
  readonly openedPages: string[];
  /** Sets the link that the next launch receives. */
  setInitialUrl(url: string | null): void;
  /** Delivers a link to the running app. */
  receiveUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const openedPages: string[] = [];
  const receivedUrls = createEmitter<string>();
  let initialUrl: string | null = null;

  async function openPage(page: string): Promise<void> {
    openedPages.push(page);
  }

  return {
    openedPages,
    openAppSettings: () => openPage("appSettings"),
    openBluetoothSettings: () => openPage("bluetoothSettings"),
    openLocationSettings: () => openPage("locationSettings"),
    openUrl: openPage,
    getInitialUrl: async () => initialUrl,
    onUrl: receivedUrls.subscribe,
    setInitialUrl(url) {
      initialUrl = url;
    },
    receiveUrl: receivedUrls.emit,
  };
}
