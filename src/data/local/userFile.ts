import type { z } from 'zod';

import type { FileStore } from '../../core/dependencies/fileStore';
import { createJsonFile, NewerSchemaError } from './jsonFile';
import type { JsonFile } from './jsonFile';
import type { StorageProblem } from './storageProblem';

export interface StorageContext {
  fileStore: FileStore;
  getCurrentTime: () => Date;
  onStorageProblem: (problem: StorageProblem) => void;
}

/**
 * A file of data that the user created. A corrupt copy is renamed, never deleted.
 * Every rejection of `read` and `update` is also reported to `onStorageProblem`.
 */
export function createUserFile<Data>(
  { fileStore, getCurrentTime, onStorageProblem }: StorageContext,
  path: string,
  schema: z.ZodType<Data>,
): JsonFile<Data> {
  async function preserveCorruptFile(corruptPath: string): Promise<void> {
    let suffix = getCurrentTime().getTime();
    while (await fileStore.hasFile(`${corruptPath}.corrupt-${suffix}`)) suffix += 1;
    await fileStore.moveFile(corruptPath, `${corruptPath}.corrupt-${suffix}`);
    onStorageProblem('corruptFilePreserved');
  }

  function reportAndRethrow(error: unknown, problem: StorageProblem): never {
    onStorageProblem(error instanceof NewerSchemaError ? 'newerFormat' : problem);
    throw error;
  }

  const file = createJsonFile({
    fileStore,
    path,
    schema,
    retainsBackup: true,
    removeCorruptFile: preserveCorruptFile,
  });
  return {
    read: () => file.read().catch((error) => reportAndRethrow(error, 'readFailed')),
    update: (transform) => file.update(transform).catch((error) => reportAndRethrow(error, 'saveFailed')),
  };
}
