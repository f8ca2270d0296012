import { z } from 'zod';

import { editionSchema, isoDateSchema, orderIdSchema, SERVICE_KINDS } from './dayEntry';

/** A point in the text. Unlike an offset or a page, it survives a reflow. */
const textAnchorSchema = z.object({
  paragraphIndex: z.int().nonnegative(),
  characterOffset: z.int().nonnegative(),
});

export const readingPositionSchema = z.object({
  edition: editionSchema,
  dayDate: isoDateSchema,
  /** Which of the day's texts: `instructions`, `provisional`, or an id of one read-aloud reading. */
  documentId: z.string(),
  /** The order whose text `anchor` points into; null on a day without orders. */
  orderId: orderIdSchema.nullable(),
  section: z.enum(SERVICE_KINDS).nullable(),
  scrollOffset: z.number(),
  /** Zero-based. */
  lecternPage: z.int().nonnegative(),
  /** Null when the position is above the text. */
  anchor: textAnchorSchema.nullable(),
  /** From `getAnchorContext`; it locates `anchor` in a corrected text. Empty for Scripture. */
  anchorContext: z.array(z.string()).default([]),
  /** An ISO 8601 instant. */
  updatedAt: z.string(),
});

export type TextAnchor = z.infer<typeof textAnchorSchema>;
export type ReadingPosition = z.infer<typeof readingPositionSchema>;
export type ReadingPositionId = Pick<ReadingPosition, 'edition' | 'dayDate' | 'documentId'>;

export function getReadingPositionKey({ edition, dayDate, documentId }: ReadingPositionId): string {
  return `${edition}/${dayDate}/${documentId}`;
}
