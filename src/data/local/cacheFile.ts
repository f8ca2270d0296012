import type { z } from 'zod';

import type { FileStore } from '../../core/dependencies/fileStore';
import { createJsonFile } from './jsonFile';
import type { JsonFile } from './jsonFile';

/** Holds everything that can be downloaded again, and no user file. */
export const CACHE_DIRECTORY = 'cache';

/** A file of downloaded data. A corrupt copy is deleted, so that it is downloaded again. */
export function createCacheFile<Data>(
  fileStore: FileStore,
  path: string,
  schema: z.ZodType<Data>,
): JsonFile<Data> {
  return createJsonFile({
    fileStore,
    path,
    schema,
    retainsBackup: false,
    removeCorruptFile: (corruptPath) => fileStore.deleteFile(corruptPath),
  });
}
