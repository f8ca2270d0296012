import type { IsoDate } from '../date/isoDate';
import type { DayEntry, Edition } from '../day/dayEntry';
import type { DayFacts } from './dayFacts';
import type { EditionCalendar } from './editionCalendar';

const CALENDAR_LOADERS: Record<Edition, () => EditionCalendar> = {
  ru: () =>
    (require('./russian/russianCalendar') as typeof import('./russian/russianCalendar')).russianCalendar,
  ro: () => {
    throw new RangeError('edition "ro" has no calendar');
  },
};

const loadedCalendars: Partial<Record<Edition, EditionCalendar>> = {};

function getCalendar(edition: Edition): EditionCalendar {
  return (loadedCalendars[edition] ??= CALENDAR_LOADERS[edition]());
}

/** The essentials, saints and readings of a civil date, without instructions. */
export function computeDay(edition: Edition, date: IsoDate): DayEntry {
  return getCalendar(edition).computeDay(date);
}

export function computeDayFacts(edition: Edition, date: IsoDate): DayFacts {
  return getCalendar(edition).computeDayFacts(date);
}
