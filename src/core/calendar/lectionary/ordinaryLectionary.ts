import type { Weekday } from '../../date/dayNumber';
import movableDays from './data/movableDays.json';
import weeksAfterPentecost from './data/weeksAfterPentecost.json';
import type { ReadingSet } from './readingSet';

/** The last week of the cycle after Pentecost ends with the Sunday of the Publican. */
export const LAST_ORDINARY_WEEK = 33;

const RESURRECTION_GOSPELS = [
  'MAT 28:16-20 #116',
  'MRK 16:1-8 #70',
  'MRK 16:9-20 #71',
  'LUK 24:1-12 #112',
  'LUK 24:12-35 #113',
  'LUK 24:36-53 #114',
  'JHN 20:1-10 #63',
  'JHN 20:11-18 #64',
  'JHN 20:19-31 #65',
  'JHN 21:1-14 #66',
  'JHN 21:15-25 #67',
];

const readingsByPaschaOffset = new Map<number, ReadingSet>(
  movableDays.map(({ paschaOffset, readings }) => [paschaOffset, readings]),
);
const readingsByWeekAndWeekday = new Map(
  weeksAfterPentecost.map((row) => [`${row.week}:${row.weekday}`, row]),
);

/** The readings from the Monday after the Publican to Pentecost; null outside that season. */
export function findMovableDayReadings(paschaOffset: number): ReadingSet | null {
  return readingsByPaschaOffset.get(paschaOffset) ?? null;
}

/** The citations of a day in a week after Pentecost. Which week is read on a date is the edition's rule. */
export function getWeekReadings(week: number, weekday: Weekday): { epistle: string; gospel: string } {
  const row = readingsByWeekAndWeekday.get(`${week}:${weekday}`);
  if (!row) throw new RangeError(`week must be an integer from 1 to ${LAST_ORDINARY_WEEK}, received ${week}`);
  return row;
}

export function getResurrectionGospelReadings(gospelNumber: number): ReadingSet {
  return { matins: RESURRECTION_GOSPELS.slice(gospelNumber - 1, gospelNumber) };
}
