import type { DayId } from './dayKey';
import { FIRST_ARCHIVE_DATE } from './manifest';

export const ROMANIAN_EDITION_RANGE = { firstDate: '2026-09-01', lastDate: '2026-12-31' } as const;

/** Whether the edition can have instructions for the date. The Russian edition has no fixed last date. */
export function isInEditionRange({ edition, date }: DayId): boolean {
  return edition === 'ro'
    ? date >= ROMANIAN_EDITION_RANGE.firstDate && date <= ROMANIAN_EDITION_RANGE.lastDate
    : date >= FIRST_ARCHIVE_DATE;
}
