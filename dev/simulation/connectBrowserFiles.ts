import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

import type { FakePhone } from "@test/fakePhone";
import type { FileContent } from "@test/fakes/fakeFiles";

async function chooseFiles({ multiple }: { multiple: boolean }): Promise<FileContent[]> {
  const { output } = await getDocumentAsync({ multiple, base64: false });
  return Promise.all(
    Array.from(output ?? [], async (file) => ({
      name: file.name,
      content: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

function downloadFile(name: string, content: Uint8Array<ArrayBuffer>): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** In a browser, the picker is the real file chooser and a shared file is downloaded. */
export function connectBrowserFiles({ files, sharing }: FakePhone): void {
  if (Platform.OS !== "web") return;
  const { shareFile } = sharing;
  files.setPicker(chooseFiles);
  sharing.shareFile = async (file) => {
    await shareFile(file);
    downloadFile(file.name, files.getContent(file.uri));
  };
}
