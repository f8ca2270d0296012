export interface FileInfo {
  name: string;
  byteCount: number;
}

/** The app's private directory. Paths are relative to it and use `/`. No operation is atomic. */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  readText: (path: string) => Promise<string | null>;
  /** Creates missing parent directories. An interruption can leave a truncated file. */
  writeText: (path: string, text: string) => Promise<void>;
  hasFile: (path: string) => Promise<boolean>;
  /** Two steps: deletes `destinationPath` if it exists, then renames. Rejects when `sourcePath` is missing. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Resolves when the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
  /** Recursive. Resolves when the directory does not exist. */
  deleteDirectory: (path: string) => Promise<void>;
  /** The files directly inside `path`; empty when the directory does not exist. */
  listFiles: (path: string) => Promise<FileInfo[]>;
}
