import { z } from 'zod';

import { FEAST_SIGN, printedSignSchema } from '../day/dayEntry';
import { COMMEMORATION_KINDS, SUBJECTS } from './commemoration';
import { DATE_RULE_PATTERN } from './dateRule';

export const recordIdSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

/** One line of an edition's `data/commemorations/`. Tests validate the files; the app imports the type only. */
export const commemorationRecordSchema = z.strictObject({
  id: recordIdSchema,
  date: z.string().regex(DATE_RULE_PATTERN),
  title: z.string().min(1),
  shortTitle: z.string().min(1).nullable(),
  kind: z.enum(COMMEMORATION_KINDS),
  subject: z.enum(SUBJECTS),
  feastSign: z.enum(FEAST_SIGN),
  gender: z.enum(['male', 'female']).nullable(),
  isPlural: z.boolean(),
  personIds: z.array(recordIdSchema),
  /** The Menaion has a service for it; without the field it is only listed. */
  hasService: z.literal(true).optional(),
  /** It belongs to the day's regular service; other services are sung at the rector's choice. */
  isRegular: z.literal(true).optional(),
  /** The higher rank that the official instructions recommend. */
  recommendedSign: z.enum(FEAST_SIGN).optional(),
  printedSign: printedSignSchema.optional(),
  /** The first year in which the published calendar is known to list it. */
  firstYear: z.int().optional(),
});

export type CommemorationRecord = z.infer<typeof commemorationRecordSchema>;
