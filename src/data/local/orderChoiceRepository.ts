import { z } from 'zod';

import { orderIdSchema } from '../../core/day/dayEntry';
import type { OrderId } from '../../core/day/dayEntry';
import { createRecordRepository } from './recordRepository';
import type { RecordRepository } from './recordRepository';
import { createUserFile } from './userFile';
import type { StorageContext } from './userFile';

/** Keyed by `getDayKey`. */
export type OrderChoices = Record<string, OrderId>;

export function createOrderChoiceRepository(storage: StorageContext): RecordRepository<OrderChoices> {
  const schema = z.record(z.string(), orderIdSchema);
  const file = createUserFile<Partial<OrderChoices>>(storage, 'orderChoices.json', schema);
  return createRecordRepository<OrderChoices>(file, {});
}
