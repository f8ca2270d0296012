import { getWeekday, MONDAY, SUNDAY } from '../../date/dayNumber';
import type { DayNumber } from '../../date/dayNumber';
import { OLD_STYLE, resolveMenaionDay } from '../calendarStyle';
import { getRuleWeekday, listExactDateRules, resolveDateRule } from '../dateRule';
import { getMeetingDay } from '../festalPeriod';
import { groupByKey, listGroupItems } from '../groupByKey';
import type { LiturgicalDate } from '../liturgicalDate';
import type { CommemorationRecord } from './commemorationRecord';
import { loadMonthCommemorations, loadMovableCommemorations } from './loadCommemorations';

const MEETING_ID = '02-02-meeting';
const KINSMEN_OF_THE_LORD_ID = 'iosif-david';

const movableRecords = loadMovableCommemorations();
const movableRecordSet = new Set(movableRecords);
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
  return movableRecordSet.has(record);
}

function selectRecordsOfDay(records: CommemorationRecord[], date: LiturgicalDate): CommemorationRecord[] {
  return records.filter((record) => resolveCommemorationDay(record, date.year) === date.dayNumber);
}

/** The saints, icons and feasts that the calendar lists on `date`, before any service is transferred. */
export function listMenaionRecords(date: LiturgicalDate): CommemorationRecord[] {
  const { month, menaionDay, weekday } = date;
  const index = (recordIndexes[month] ??= groupByKey(
    [...loadMonthCommemorations(month), ...movableRecords],
    (record) => record.date,
  ));
  const exactRules = listExactDateRules(date);
  // The two exceptions of `resolveCommemorationDay` can fall on a day that their rule does not name.
  const exactRecords =
    menaionDay === '02-01' || menaionDay === '02-02'
      ? selectRecordsOfDay(listGroupItems(index, [...new Set(['02-02', ...exactRules])]), date)
      : listGroupItems(index, exactRules);
  const ruleWeekday = menaionDay === '12-26' ? SUNDAY : weekday;
  return exactRecords.concat(selectRecordsOfDay(movableRecordsByWeekday.get(ruleWeekday) ?? [], date));
}
