import type { z } from 'zod';

import { dayEntrySchema } from './dayEntry';
import type { DayEntry } from './dayEntry';
import { applyOrder } from './orders';

/** The fields of a day that the month grid uses. */
export const daySummarySchema = dayEntrySchema.pick({
  date: true,
  feastTitle: true,
  shortTitle: true,
  serviceRank: true,
  feastSign: true,
  printedSign: true,
  colour: true,
  fast: true,
  hasOrders: true,
  version: true,
});

export type DaySummary = z.infer<typeof daySummarySchema>;

/** Summarizes the day's default order. Parsing drops the fields that the schema does not list. */
export function summarizeDay(day: DayEntry): DaySummary {
  return daySummarySchema.parse(applyOrder(day, null));
}
