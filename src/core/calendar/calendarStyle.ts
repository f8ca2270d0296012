import {
  convertCivilToDayNumber,
  convertJulianToDayNumber,
  getCivilDate,
  getJulianDate,
} from '../date/dayNumber';
import type { DateParts, DayNumber, MonthDay } from '../date/dayNumber';

/** A day of the Menaion as `MM-DD`. String order equals date order within a year. */
export type MenaionDay = string;

/** The calendar in which an edition observes its fixed feasts. Pascha is the same in both. */
export interface CalendarStyle {
  getDate: (dayNumber: DayNumber) => DateParts;
  getDayNumber: (year: number, month: number, day: number) => DayNumber;
}

export const OLD_STYLE: CalendarStyle = { getDate: getJulianDate, getDayNumber: convertJulianToDayNumber };
export const NEW_STYLE: CalendarStyle = { getDate: getCivilDate, getDayNumber: convertCivilToDayNumber };

export function splitMenaionDay(menaionDay: MenaionDay): MonthDay {
  return { month: Number(menaionDay.slice(0, 2)), day: Number(menaionDay.slice(3)) };
}

export function resolveMenaionDay(style: CalendarStyle, year: number, menaionDay: MenaionDay): DayNumber {
  const { month, day } = splitMenaionDay(menaionDay);
  return style.getDayNumber(year, month, day);
}

/** Rules use a Menaion day as a key many times, and a lookup is fastest with the same string instance. */
const menaionDays: MenaionDay[] = [];

export function formatMenaionDay({ month, day }: MonthDay): MenaionDay {
  return (menaionDays[month * 32 + day] ??=
    `${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`);
}

export function getMenaionDay(style: CalendarStyle, dayNumber: DayNumber): MenaionDay {
  return formatMenaionDay(style.getDate(dayNumber));
}
