import type { IsoDate } from '../date/isoDate';
import type { DayDescription } from './buildDayEntry';
import type { DayFacts } from './dayFacts';

/** What each edition implements. */
export interface EditionCalendar {
  computeDayFacts: (date: IsoDate) => DayFacts;
  describeDay: (facts: DayFacts) => DayDescription;
}
