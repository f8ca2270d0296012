import type { IsoDate } from '../date/isoDate';
import type { DayEntry, Edition } from '../day/dayEntry';
import { buildDayEntry } from './buildDayEntry';
import type { DayDescription } from './buildDayEntry';
import type { Commemoration } from './commemoration';
import type { DayFacts } from './dayFacts';
import type { EditionCalendar } from './editionCalendar';

const CALENDAR_LOADERS: Record<Edition, () => EditionCalendar> = {
  ru: () =>
    (require('./russian/russianCalendar') as typeof import('./russian/russianCalendar')).russianCalendar,
  ro: () =>
    (require('./romanian/romanianCalendar') as typeof import('./romanian/romanianCalendar')).romanianCalendar,
};

const loadedCalendars: Partial<Record<Edition, EditionCalendar>> = {};

function getCalendar(edition: Edition): EditionCalendar {
  return (loadedCalendars[edition] ??= CALENDAR_LOADERS[edition]());
}

/** Throws a RangeError when `date` is not an existing civil date. */
export function computeDayFacts(edition: Edition, date: IsoDate): DayFacts {
  return getCalendar(edition).computeDayFacts(date);
}

/** Titles, rank, colour and fast of the service to `facts.servedIds`. */
export function describeDay(facts: DayFacts): DayDescription {
  return getCalendar(facts.edition).describeDay(facts);
}

/** Describes the order that sings `served`, which replace the commemorations of `facts` with the same ids. */
export function describeOrder(facts: DayFacts, served: Commemoration[]): DayDescription {
  const servedIds = served.map(({ id }) => id);
  const unserved = facts.commemorations.filter(({ id }) => !servedIds.includes(id));
  return describeDay({ ...facts, commemorations: [...served, ...unserved], servedIds });
}

/** The essentials, saints and readings of a civil date, without instructions. */
export function computeDay(edition: Edition, date: IsoDate): DayEntry {
  const facts = computeDayFacts(edition, date);
  return buildDayEntry(facts, describeDay(facts));
}
