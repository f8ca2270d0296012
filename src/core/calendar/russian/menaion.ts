import { getWeekday, MONDAY } from '../../date/dayNumber';
import type { DayNumber } from '../../date/dayNumber';
import { OLD_STYLE, resolveMenaionDay } from '../calendarStyle';
import { getRuleWeekday, listExactDateRules, resolveDateRule } from '../dateRule';
import { getMeetingDay } from '../festalPeriod';
import { groupByKey } from '../groupByKey';
import type { LiturgicalDate } from '../liturgicalDate';
import type { CommemorationRecord } from './commemorationRecord';
import { loadMonthCommemorations, loadMovableCommemorations } from './loadCommemorations';

const MEETING_ID = '02-02-meeting';
const KINSMEN_OF_THE_LORD_ID = 'iosif-david';

const movableRecords = loadMovableCommemorations();
const movableRecordsByWeekday = groupByKey(movableRecords, ({ date }) => getRuleWeekday(date));
/** By month: the records of that month and the movable ones, by date rule. */
const recordIndexes: Partial<Record<number, Map<string, CommemorationRecord[]>>> = {};

/** The day on which the calendar lists `record` in an old-style `year`. */
export function resolveCommemorationDay({ id, date }: CommemorationRecord, year: number): DayNumber {
  if (id === MEETING_ID) return getMeetingDay(OLD_STYLE, year);
  if (id === KINSMEN_OF_THE_LORD_ID) {
    // When the Nativity is a Sunday, they are commemorated on Monday.
    const dayAfterNativity = resolveMenaionDay(OLD_STYLE, year, '12-26');
    if (getWeekday(dayAfterNativity) === MONDAY) return dayAfterNativity;
  }
  return resolveDateRule(date, year, OLD_STYLE);
}

export function isMovableRecord(record: CommemorationRecord): boolean {
  return !/^\d/.test(record.date);
}

/** The saints, icons and feasts that the calendar lists on `date`, before any service is transferred. */
export function listMenaionRecords(date: LiturgicalDate): CommemorationRecord[] {
  const index = (recordIndexes[date.month] ??= groupByKey(
    [...loadMonthCommemorations(date.month), ...movableRecords],
    (record) => record.date,
  ));
  const fallsOnDate = (record: CommemorationRecord) =>
    resolveCommemorationDay(record, date.year) === date.dayNumber;
  const records = [
    ...listExactDateRules(date).flatMap((rule) => index.get(rule) ?? []),
    ...(movableRecordsByWeekday.get(date.weekday) ?? []).filter(fallsOnDate),
  ];
  // The Meeting can move to the day before its date.
  if (date.menaionDay === '02-01') return [...(index.get('02-02') ?? []).filter(fallsOnDate), ...records];
  return date.menaionDay === '02-02' ? records.filter(fallsOnDate) : records;
}
