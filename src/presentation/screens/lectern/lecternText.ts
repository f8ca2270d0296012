import type { OrderedDay } from '../../../core/day/orders';
import type { ReadingPositionId } from '../../../core/day/readingPosition';
import type { DocumentContent } from '../../../core/document/documentContent';

/** What the lectern shows: a day's instructions or one reading. */
export interface LecternText {
  /** Null while there is no text. */
  content: DocumentContent | null;
  title: string;
  /** Stays in view on every page of a text that is not official. */
  notice: string | null;
  /** The day whose instructions `content` holds; null for a reading. */
  day: OrderedDay | null;
  positionId: ReadingPositionId;
}
