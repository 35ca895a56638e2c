import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { Files } from "./files";

const EXPORT_DIRECTORY_NAME = "exports";
/** Where expo-document-picker puts its copies on both platforms. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";

function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeFiles: Files = {
  async pickFiles({ multiple }) {
    // Providers disagree on the media type of a CSV file and know none for a backup, so the picker
    // has no filter. A copy can be read twice and at any offset, which a provider's stream cannot.
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name, sizeBytes: new File(uri).size }));
  },
  async readBytes(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async createFile(name) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    return file.uri;
  },
  appendToFile: async (uri, content) => new File(uri).write(content, { append: true }),
  getSizeBytes: async (uri) => new File(uri).size,
  removeFile: async (uri) => removeIfPresent(new File(uri)),
  async removeAllFiles() {
    removeIfPresent(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    removeIfPresent(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
  },
};
