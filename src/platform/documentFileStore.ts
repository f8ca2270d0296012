/* eslint-disable @typescript-eslint/require-await -- `async` turns the exception of a synchronous native call into a rejection. */
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../core/dependencies/fileStore';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Downloaded days are in the document directory too, because the system may empty the cache directory. */
export const documentFileStore: FileStore = {
  readText: async (path) => {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },
  writeText: async (path, text) => {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await file.write(text);
  },
  hasFile: async (path) => getFile(path).exists,
  moveFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).move(getFile(destinationPath), { overwrite: true }),
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteDirectory: async (path) => deleteIfExists(getDirectory(path)),
  listFiles: async (path) => {
    const directory = getDirectory(path);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, byteCount: file.size }));
  },
};
