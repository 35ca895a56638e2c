import type { SharedFile, Sharing } from "@/services/sharing/sharing";

type SharedItem =
  | { kind: "image"; title: string }
  | { kind: "text"; text: string }
  | ({ kind: "file" } & SharedFile);

export interface FakeSharing extends Sharing {
  readonly sharedItems: SharedItem[];
  isFailing(): boolean;
  setFailing(isFailing: boolean): void;
}

export function createFakeSharing(): FakeSharing {
  const sharedItems: SharedItem[] = [];
  let isFailing = false;

  async function shareItem(item: SharedItem): Promise<void> {
    if (isFailing) throw new Error("The share sheet failed to open");
    sharedItems.push(item);
  }

  return {
    sharedItems,
    isFailing: () => isFailing,
    setFailing(value) {
      isFailing = value;
    },
    async shareImage(viewRef, title) {
      if (viewRef.current === null) throw new Error("viewRef.current is null");
      await shareItem({ kind: "image", title });
    },
    shareText: (text) => shareItem({ kind: "text", text }),
    shareFile: (file) => shareItem({ kind: "file", ...file }),
  };
}
