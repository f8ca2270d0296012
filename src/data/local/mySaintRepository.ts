import { z } from 'zod';

import { mySaintSchema, upsertMySaint } from '../../core/saints/mySaint';
import type { MySaint, MySaintDraft } from '../../core/saints/mySaint';
import { createUserFile } from './userFile';
import type { StorageContext } from './userFile';

/** Each method resolves to all stored entries. It rejects, and reports a storage problem, when it fails. */
export interface MySaintRepository {
  load: () => Promise<MySaint[]>;
  saveEntry: (draft: MySaintDraft) => Promise<MySaint[]>;
  deleteEntry: (entryId: string) => Promise<MySaint[]>;
}

export function createMySaintRepository(storage: StorageContext): MySaintRepository {
  const file = createUserFile(storage, 'mySaints.json', z.array(mySaintSchema));
  return {
    load: async () => (await file.read()) ?? [],
    saveEntry: (draft) =>
      file.update((entries) => upsertMySaint(entries ?? [], draft, storage.getCurrentTime())),
    deleteEntry: (entryId) => file.update((entries) => (entries ?? []).filter(({ id }) => id !== entryId)),
  };
}
