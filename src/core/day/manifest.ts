import { z } from 'zod';

import { editionSchema, isoDateSchema } from './dayEntry';

/** The first date of the Russian archive, and the first date that the app opens. */
export const FIRST_ARCHIVE_DATE = '2009-01-01';

export const MANIFEST_DAY_COUNT = 120;

export const manifestSchema = z.object({
  edition: editionSchema,
  firstDate: isoDateSchema,
  lastDate: isoDateSchema,
  version: z.int(),
  /** The version of each of the last `MANIFEST_DAY_COUNT` published dates. */
  dayVersions: z.record(z.string(), z.int()),
});

export type Manifest = z.infer<typeof manifestSchema>;
