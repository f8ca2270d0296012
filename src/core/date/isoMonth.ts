import { formatDateParts, isIsoDate, splitIsoDate } from './isoDate';
import type { IsoDate } from './isoDate';

/** A civil month as `YYYY-MM`. String order equals month order. */
export type IsoMonth = string;

const MAX_MONTH_LENGTH = 31;

export function getIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function formatIsoMonth(year: number, month: number): IsoMonth {
  return getIsoMonth(formatDateParts({ year, month, day: 1 }));
}

export function splitIsoMonth(isoMonth: IsoMonth): { year: number; month: number } {
  const { year, month } = splitIsoDate(`${isoMonth}-01`);
  return { year, month };
}

export function addMonths(isoMonth: IsoMonth, monthCount: number): IsoMonth {
  const { year, month } = splitIsoMonth(isoMonth);
  const monthIndex = year * 12 + month - 1 + monthCount;
  return formatIsoMonth(Math.floor(monthIndex / 12), (monthIndex % 12) + 1);
}

export function listMonthDates(isoMonth: IsoMonth): IsoDate[] {
  const { year, month } = splitIsoMonth(isoMonth);
  return Array.from({ length: MAX_MONTH_LENGTH }, (_, index) =>
    formatDateParts({ year, month, day: index + 1 }),
  ).filter(isIsoDate);
}
