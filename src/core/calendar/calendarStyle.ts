import {
  convertCivilToDayNumber,
  convertJulianToDayNumber,
  getCivilDate,
  getJulianDate,
} from '../date/dayNumber';
import type { DateParts, DayNumber } from '../date/dayNumber';

/** A day of the Menaion as `MM-DD`. String order equals date order within a year. */
export type MenaionDay = string;

/** The calendar in which an edition observes its fixed feasts. Pascha is the same in both. */
export interface CalendarStyle {
  getDate: (dayNumber: DayNumber) => DateParts;
  getDayNumber: (year: number, month: number, day: number) => DayNumber;
}

export const OLD_STYLE: CalendarStyle = { getDate: getJulianDate, getDayNumber: convertJulianToDayNumber };
export const NEW_STYLE: CalendarStyle = { getDate: getCivilDate, getDayNumber: convertCivilToDayNumber };

export function resolveMenaionDay(style: CalendarStyle, year: number, menaionDay: MenaionDay): DayNumber {
  return style.getDayNumber(year, Number(menaionDay.slice(0, 2)), Number(menaionDay.slice(3)));
}

/** Rules use a Menaion day as a key many times, and a lookup is fastest with the same string instance. */
const menaionDays: MenaionDay[] = [];

export function formatMenaionDay(month: number, day: number): MenaionDay {
  return (menaionDays[month * 32 + day] ??=
    `${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`);
}

export function getMenaionDay(style: CalendarStyle, dayNumber: DayNumber): MenaionDay {
  const { month, day } = style.getDate(dayNumber);
  return formatMenaionDay(month, day);
}
