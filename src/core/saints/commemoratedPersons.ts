import { OLD_STYLE } from '../calendar/calendarStyle';
import { getLiturgicalDate } from '../calendar/liturgicalDate';
import { listMenaionRecords } from '../calendar/russian/menaion';
import { parseIsoDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import { findPersons } from './loadPersons';
import type { Person } from './person';

/** The persons whom the calendar lists on a civil date, wherever their service is sung. Loads no person record. */
export function listCommemoratedPersonIds(date: IsoDate): string[] {
  const records = listMenaionRecords(getLiturgicalDate(OLD_STYLE, parseIsoDate(date)));
  return [...new Set(records.flatMap(({ personIds }) => personIds))];
}

export function listCommemoratedPersons(date: IsoDate): Person[] {
  return findPersons(listCommemoratedPersonIds(date));
}
