import { addDays, getLocalDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';

const ROLLOVER_HOUR = 18;
const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 6;

/** The local hours at which each style of widget changes. */
export const BOUNDARY_HOURS = {
  standard: [0, ROLLOVER_HOUR],
  bedside: [0, NIGHT_END_HOUR, ROLLOVER_HOUR, NIGHT_START_HOUR],
};

export type WidgetStyle = keyof typeof BOUNDARY_HOURS;

/** Today, and from 18:00 tomorrow. */
export function getWidgetDate(time: Date): IsoDate {
  return addDays(getLocalDate(time), time.getHours() >= ROLLOVER_HOUR ? 1 : 0);
}

export function isNightTime(time: Date): boolean {
  return time.getHours() >= NIGHT_START_HOUR || time.getHours() < NIGHT_END_HOUR;
}
