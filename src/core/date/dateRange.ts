import type { IsoDate } from './isoDate';

/** Both ends are included. */
export interface DateRange {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

export function isDateInRange(date: IsoDate, { firstDate, lastDate }: DateRange): boolean {
  return date >= firstDate && date <= lastDate;
}
