import { convertCivilToDayNumber, getCivilDate, getJulianDate } from './dayNumber';
import type { DateParts, DayNumber } from './dayNumber';

/** `YYYY-MM-DD`, civil unless the name says otherwise. String order equals date order. */
export type IsoDate = string;

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Reads the three fields without validation, so it also splits an old-style date. */
export function splitIsoDate(date: IsoDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function formatDateParts({ year, month, day }: DateParts): IsoDate {
  return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** True for an existing civil date of years 1 to 9999. */
export function isIsoDate(text: string): boolean {
  if (!ISO_DATE_PATTERN.test(text)) return false;
  const { year, month, day } = splitIsoDate(text);
  const normalized = getCivilDate(convertCivilToDayNumber(year, month, day));
  return year >= 1 && normalized.month === month && normalized.day === day;
}

export function parseIsoDate(date: IsoDate): DayNumber {
  if (!isIsoDate(date)) {
    throw new RangeError(`date must be an existing civil date as YYYY-MM-DD, received "${date}"`);
  }
  const { year, month, day } = splitIsoDate(date);
  return convertCivilToDayNumber(year, month, day);
}

export function formatIsoDate(dayNumber: DayNumber): IsoDate {
  return formatDateParts(getCivilDate(dayNumber));
}

export function getOldStyleDate(date: IsoDate): IsoDate {
  return formatDateParts(getJulianDate(parseIsoDate(date)));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatIsoDate(parseIsoDate(date) + dayCount);
}

/** Both ends are included. The list is empty when `lastDate` precedes `firstDate`. */
export function listDates(firstDate: IsoDate, lastDate: IsoDate): IsoDate[] {
  const firstDay = parseIsoDate(firstDate);
  const length = Math.max(0, parseIsoDate(lastDate) - firstDay + 1);
  return Array.from({ length }, (_, index) => formatIsoDate(firstDay + index));
}

/** The civil date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): IsoDate {
  return formatDateParts({
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
  });
}

/** The instant at which the device's wall clock shows `hour`:00 on `date`. */
export function getLocalInstant(date: IsoDate, hour: number): Date {
  return new Date(`${date}T${String(hour).padStart(2, '0')}:00:00`);
}
