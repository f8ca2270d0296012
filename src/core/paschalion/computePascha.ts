import { convertJulianToDayNumber } from '../date/dayNumber';
import type { DayNumber } from '../date/dayNumber';

/** Pascha of `year` by the Julian computus (Meeus). */
export function computePascha(year: number): DayNumber {
  const daysToFullMoon = (19 * (year % 19) + 15) % 30;
  const daysToSunday = (2 * (year % 4) + 4 * (year % 7) - daysToFullMoon + 34) % 7;
  return convertJulianToDayNumber(year, 3, 22) + daysToFullMoon + daysToSunday;
}
