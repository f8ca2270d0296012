import type { JsonFile } from './jsonFile';

/** Neither method rejects: the user file reports its own failures. */
export interface RecordRepository<Data> {
  /** Resolves to the defaults when the file is missing or unreadable. */
  load: () => Promise<Data>;
  /** Changes that fail to be written are written with the next call. */
  saveChanges: (changes: Partial<Data>) => Promise<void>;
}

/**
 * Stores an object by merging changed keys into the file's content. Defaults that were
 * loaded after a failed read therefore never replace stored values.
 */
export function createRecordRepository<Data extends object>(
  file: JsonFile<Partial<Data>>,
  defaults: Data,
  pruneData: (data: Data) => Data = (data) => data,
): RecordRepository<Data> {
  let unsavedChanges: Partial<Data> = {};

  return {
    load: async () => ({ ...defaults, ...(await file.read().catch(() => null)) }),
    saveChanges: async (changes) => {
      const batch = { ...unsavedChanges, ...changes };
      unsavedChanges = batch;
      const savedData = await file
        .update((storedData) => pruneData({ ...defaults, ...storedData, ...batch }))
        .catch(() => null);
      if (savedData && unsavedChanges === batch) unsavedChanges = {};
    },
  };
}
