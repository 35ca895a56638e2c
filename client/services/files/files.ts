export interface LocalFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** Temporary files: copies of what the athlete picks, and exports. Any call can reject. */
export interface Files {
  /** Opens the system's picker. Resolves to no files when it is cancelled. */
  pickFiles(options: { multiple: boolean }): Promise<LocalFile[]>;
  /** Gives fewer than `length` bytes at the end of the file. */
  readBytes(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates an empty file, in place of an earlier one with this name, and returns its URI. */
  createFile(name: string): Promise<string>;
  /** Text is written as UTF-8. */
  appendToFile(uri: string, content: string | Uint8Array): Promise<void>;
  getSizeBytes(uri: string): Promise<number>;
  removeFile(uri: string): Promise<void>;
  removeAllFiles(): Promise<void>;
}
