import type { DayEntry, Reading } from '../day/dayEntry';
import type { DayId } from '../day/dayKey';
import type { ReadingPositionId } from '../day/readingPosition';

/** Shared by the Day screen and the lectern. A provisional order is another text, with its own position. */
export function getInstructionPositionId({ edition, date, version }: DayEntry): ReadingPositionId {
  return { edition, dayDate: date, documentId: version === 0 ? 'provisional' : 'instructions' };
}

export function getReadAloudPositionId({ edition, date }: DayId, reading: Reading): ReadingPositionId {
  return { edition, dayDate: date, documentId: `${reading.service} ${reading.ref}` };
}
