import { Mutex } from 'async-mutex';

import type { FileStore } from '../../core/dependencies/fileStore';

// Keyed by file store, because a background task can run beside the app with services of its own.
const mutexesByFileStore = new WeakMap<FileStore, Map<string, Mutex>>();

/** Runs the tasks of one `path` one at a time, in call order. */
export function runWithFileLock<Result>(
  fileStore: FileStore,
  path: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const mutexesByPath = mutexesByFileStore.get(fileStore) ?? new Map<string, Mutex>();
  mutexesByFileStore.set(fileStore, mutexesByPath);
  const mutex = mutexesByPath.get(path) ?? new Mutex();
  mutexesByPath.set(path, mutex);
  return mutex.runExclusive(task);
}
