import { z } from 'zod';

import { orderIdSchema } from '../../core/day/dayEntry';
import type { DayEntry, OrderId } from '../../core/day/dayEntry';
import { getDayKey } from '../../core/day/dayKey';
import { createRecordRepository } from './recordRepository';
import type { RecordRepository } from './recordRepository';
import { createUserFile } from './userFile';
import type { StorageContext } from './userFile';

/** Keyed by `getOrderChoiceKey`. */
export type OrderChoices = Record<string, OrderId>;

/** A provisional day has its own choice, because its letters need not mean the same in the published day. */
export function getOrderChoiceKey(day: DayEntry): string {
  return day.version === 0 ? `${getDayKey(day)}/provisional` : getDayKey(day);
}

export function createOrderChoiceRepository(storage: StorageContext): RecordRepository<OrderChoices> {
  const schema = z.record(z.string(), orderIdSchema);
  const file = createUserFile<Partial<OrderChoices>>(storage, 'orderChoices.json', schema);
  return createRecordRepository<OrderChoices>(file, {});
}
