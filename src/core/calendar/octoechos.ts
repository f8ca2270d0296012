import { SUNDAY } from '../date/dayNumber';
import { getWeekAfterPascha, getWeekAfterPentecost, isInMovableRange } from './liturgicalDate';
import type { LiturgicalDate } from './liturgicalDate';
import { MOVABLE_DAY } from './movableDays';

const TONE_COUNT = 8;
const RESURRECTION_GOSPEL_COUNT = 11;

/** Each day of Bright Week has its own tone; the seventh tone is omitted. */
const BRIGHT_WEEK_TONES = [1, 2, 3, 4, 5, 6, 8];

/** The tone of the week, which starts on Sunday. Null in Holy Week and in the week of Pentecost. */
export function getTone(date: LiturgicalDate): number | null {
  if (
    isInMovableRange(date, MOVABLE_DAY.palmSunday, MOVABLE_DAY.greatSaturday) ||
    isInMovableRange(date, MOVABLE_DAY.pentecost, MOVABLE_DAY.leavetakingOfPentecost)
  ) {
    return null;
  }
  return BRIGHT_WEEK_TONES[date.daysSincePascha] ?? ((getWeekAfterPascha(date) - 2) % TONE_COUNT) + 1;
}

/**
 * The number of the Sunday Matins Gospel, or null on a day outside the cycle. `paschalGospels` holds the
 * numbers for the 2nd to the 7th Sunday after Pascha, in which the editions differ.
 */
export function getResurrectionGospel(date: LiturgicalDate, paschalGospels: number[]): number | null {
  if (date.weekday !== SUNDAY || date.paschaOffset === MOVABLE_DAY.palmSunday) return null;
  if (date.daysSincePascha <= MOVABLE_DAY.pentecost) {
    return paschalGospels[getWeekAfterPascha(date) - 2] ?? null;
  }
  return ((getWeekAfterPentecost(date) - 1) % RESURRECTION_GOSPEL_COUNT) + 1;
}
