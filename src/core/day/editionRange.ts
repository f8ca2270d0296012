import type { DateRange } from '../date/dateRange';
import type { Edition } from './dayEntry';
import { FIRST_ARCHIVE_DATE } from './manifest';

/** What the publisher generates by default, and what the app assumes until it has a manifest. */
export const ROMANIAN_EDITION_RANGE: DateRange = { firstDate: '2026-09-01', lastDate: '2026-12-31' };

/** The dates that Day opens. From `lastDate`, the sync window and the next feasts still end within year 9999. */
export const NAVIGABLE_RANGE: DateRange = { firstDate: FIRST_ARCHIVE_DATE, lastDate: '9998-12-31' };

/** The dates that an edition covers. The Russian edition is open-ended. */
export function getEditionRange(edition: Edition, manifestRange: DateRange | null): DateRange {
  return edition === 'ro' ? (manifestRange ?? ROMANIAN_EDITION_RANGE) : NAVIGABLE_RANGE;
}
