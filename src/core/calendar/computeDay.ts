import type { IsoDate } from '../date/isoDate';
import type { DayEntry, Edition } from '../day/dayEntry';
import { buildDayEntry } from './buildDayEntry';
import type { DayDescription } from './buildDayEntry';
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

/** Titles, rank, colour and fast. They follow `facts.servedIds`, so other ids describe another order. */
export function describeDay(facts: DayFacts): DayDescription {
  return getCalendar(facts.edition).describeDay(facts);
}

/** The essentials, saints and readings of a civil date, without instructions. */
export function computeDay(edition: Edition, date: IsoDate): DayEntry {
  const facts = computeDayFacts(edition, date);
  return buildDayEntry(facts, describeDay(facts));
}
