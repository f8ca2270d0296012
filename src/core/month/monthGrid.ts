import {
  FRIDAY,
  getWeekday,
  MONDAY,
  SATURDAY,
  SUNDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../date/dayNumber';
import type { Weekday } from '../date/dayNumber';
import { parseIsoDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';

/** The weekday of each column. */
export const GRID_WEEKDAYS: readonly Weekday[] = [
  MONDAY,
  TUESDAY,
  WEDNESDAY,
  THURSDAY,
  FRIDAY,
  SATURDAY,
  SUNDAY,
];

/** Arranges consecutive days in rows of seven. Null fills the cells of the adjacent months. */
export function buildMonthGrid<Day extends { date: IsoDate }>(days: readonly Day[]): (Day | null)[][] {
  const [firstDay] = days;
  if (!firstDay) return [];
  const columnCount = GRID_WEEKDAYS.length;
  const leadingCellCount = GRID_WEEKDAYS.indexOf(getWeekday(parseIsoDate(firstDay.date)));
  return Array.from({ length: Math.ceil((leadingCellCount + days.length) / columnCount) }, (_, rowIndex) =>
    GRID_WEEKDAYS.map(
      (_weekday, columnIndex) => days[rowIndex * columnCount + columnIndex - leadingCellCount] ?? null,
    ),
  );
}
