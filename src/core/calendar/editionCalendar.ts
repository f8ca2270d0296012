import type { IsoDate } from '../date/isoDate';
import type { DayEntry } from '../day/dayEntry';
import type { DayFacts } from './dayFacts';

/** What each edition implements. Both functions throw a RangeError when `date` is not an existing date. */
export interface EditionCalendar {
  computeDay: (date: IsoDate) => DayEntry;
  computeDayFacts: (date: IsoDate) => DayFacts;
}
