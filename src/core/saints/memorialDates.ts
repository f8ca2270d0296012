import type { CommemorationRecord } from '../calendar/commemorationRecord';
import { resolveCommemorationDay } from '../calendar/russian/menaion';
import { getJulianDate } from '../date/dayNumber';
import { formatIsoDate, parseIsoDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import { listPersonCommemorations } from './loadPersons';
import type { Person } from './person';

/** One occurrence of a commemoration that names `person`. */
export interface Memorial {
  person: Person;
  commemoration: CommemorationRecord;
  date: IsoDate;
}

/** The first day on or after `firstDate` on which the calendar lists `commemoration`. */
function findNextDate(commemoration: CommemorationRecord, firstDate: IsoDate): IsoDate {
  const firstDay = parseIsoDate(firstDate);
  // A weekday rule of late December can fall in the following year.
  for (let year = getJulianDate(firstDay).year - 1; ; year += 1) {
    const dayNumber = resolveCommemorationDay(commemoration, year);
    if (dayNumber >= firstDay) return formatIsoDate(dayNumber);
  }
}

export function compareByDate(first: { date: IsoDate }, second: { date: IsoDate }): number {
  return Number(first.date > second.date) - Number(first.date < second.date);
}

/** The first occurrence on or after `firstDate` of each of the person's memorials, the nearest first. */
export function listNextMemorials(person: Person, firstDate: IsoDate): Memorial[] {
  return listPersonCommemorations(person)
    .map((commemoration) => ({
      person,
      commemoration,
      date: findNextDate(commemoration, firstDate),
    }))
    .sort(compareByDate);
}

export function findPrincipalMemorialDate(person: Person, firstDate: IsoDate): IsoDate | undefined {
  const [commemoration] = listPersonCommemorations(person);
  return commemoration && findNextDate(commemoration, firstDate);
}
