import type { FileStore } from '../../src/core/dependencies/fileStore';

/** Runs `operation` in a later microtask and reports an exception as a rejection, as the phone's store does. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

function listPaths(directory: string): string[] {
  return Object.keys(localStorage).filter((path) => path.startsWith(`${directory}/`));
}

/** One `localStorage` item for each file, keyed by its path. */
export const localStorageFileStore: FileStore = {
  readText: (path) => runAsync(() => localStorage.getItem(path)),
  writeText: (path, text) => runAsync(() => localStorage.setItem(path, text)),
  hasFile: (path) => runAsync(() => localStorage.getItem(path) !== null),
  moveFile: (sourcePath, destinationPath) =>
    runAsync(() => {
      const text = localStorage.getItem(sourcePath);
      if (text === null) throw new Error(`sourcePath "${sourcePath}" does not exist`);
      localStorage.removeItem(sourcePath);
      localStorage.setItem(destinationPath, text);
    }),
  deleteFile: (path) => runAsync(() => localStorage.removeItem(path)),
  deleteDirectory: (directory) =>
    runAsync(() => listPaths(directory).forEach((path) => localStorage.removeItem(path))),
  listFiles: (directory) =>
    runAsync(() =>
      listPaths(directory)
        .map((path) => ({
          name: path.slice(directory.length + 1),
          byteCount: new Blob([localStorage.getItem(path) ?? '']).size,
        }))
        .filter(({ name }) => !name.includes('/')),
    ),
};
