import { getWeekday, MONDAY, SUNDAY } from '../date/dayNumber';
import type { DayNumber } from '../date/dayNumber';
import { groupByKey, listGroupItems } from '../utils/groupByKey';
import { resolveMenaionDay } from './calendarStyle';
import type { CalendarStyle } from './calendarStyle';
import { getRuleWeekday, listExactDateRules, resolveDateRule } from './dateRule';
import { getMeetingDay } from './festalPeriod';
import type { LiturgicalDate } from './liturgicalDate';
import type { CommemorationRecord } from './commemorationRecord';

const MEETING_ID = '02-02-meeting';
const KINSMEN_OF_THE_LORD_ID = 'iosif-david';

/** The day on which the calendar lists `record` in `year` of the calendar `style`. */
export function resolveRecordDay(
  { id, date }: CommemorationRecord,
  year: number,
  style: CalendarStyle,
): DayNumber {
  if (id === MEETING_ID) return getMeetingDay(style, year);
  if (id === KINSMEN_OF_THE_LORD_ID) {
    // When the Nativity is a Sunday, they are commemorated on Monday.
    const dayAfterNativity = resolveMenaionDay(style, year, '12-26');
    if (getWeekday(dayAfterNativity) === MONDAY) return dayAfterNativity;
  }
  return resolveDateRule(date, year, style);
}

/** Whether its date depends on Pascha or on the weekday. */
export function isMovableRecord({ date }: CommemorationRecord): boolean {
  return date.length > 'MM-DD'.length;
}

function selectRecordsOfDay(records: CommemorationRecord[], date: LiturgicalDate): CommemorationRecord[] {
  return records.filter((record) => resolveRecordDay(record, date.year, date.style) === date.dayNumber);
}

/** Returns the saints, icons and feasts that the calendar lists on `date`, before any service is transferred. */
export type RecordLister = (date: LiturgicalDate) => CommemorationRecord[];

export function createRecordLister(
  loadMonthRecords: (month: number) => CommemorationRecord[],
  movableRecords: CommemorationRecord[],
): RecordLister {
  const movableRecordsByWeekday = groupByKey(movableRecords, ({ date }) => getRuleWeekday(date));
  /** By month: the records of that month and the movable ones, by date rule. */
  const recordIndexes: Partial<Record<number, Map<string, CommemorationRecord[]>>> = {};

  return (date) => {
    const { month, menaionDay, weekday } = date;
    const index = (recordIndexes[month] ??= groupByKey(
      [...loadMonthRecords(month), ...movableRecords],
      (record) => record.date,
    ));
    const exactRules = listExactDateRules(date);
    // The two exceptions of `resolveRecordDay` can fall on a day that their rule does not name.
    const exactRecords =
      menaionDay === '02-01' || menaionDay === '02-02'
        ? selectRecordsOfDay(listGroupItems(index, [...new Set(['02-02', ...exactRules])]), date)
        : listGroupItems(index, exactRules);
    const ruleWeekday = menaionDay === '12-26' ? SUNDAY : weekday;
    return exactRecords.concat(selectRecordsOfDay(movableRecordsByWeekday.get(ruleWeekday) ?? [], date));
  };
}
