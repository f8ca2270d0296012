import { z } from 'zod';

import type { Edition } from '../../core/day/dayEntry';
import { manifestSchema } from '../../core/day/manifest';
import type { FileStore } from '../../core/dependencies/fileStore';
import { CACHE_DIRECTORY, createCacheFile } from './cacheFile';
import type { JsonFile } from './jsonFile';

const cachedManifestSchema = manifestSchema.extend({ fetchedAt: z.string() });

export type CachedManifest = z.infer<typeof cachedManifestSchema>;

export function createManifestFile(fileStore: FileStore, edition: Edition): JsonFile<CachedManifest> {
  return createCacheFile(fileStore, `${CACHE_DIRECTORY}/manifests/${edition}.json`, cachedManifestSchema);
}
