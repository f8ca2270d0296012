/** Julian Day Number: consecutive days have consecutive integers in every calendar. */
export type DayNumber = number;

/** 0 is Sunday, 6 is Saturday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const SUNDAY = 0;
export const MONDAY = 1;
export const TUESDAY = 2;
export const WEDNESDAY = 3;
export const THURSDAY = 4;
export const FRIDAY = 5;
export const SATURDAY = 6;

export interface MonthDay {
  /** 1 to 12. */
  month: number;
  day: number;
}

export interface DateParts extends MonthDay {
  year: number;
}

// The arithmetic counts years from 1 March, so that a leap day is the last day of its year.
// Each epoch is the day number of 1 March of year 0 in that calendar.
const CIVIL_EPOCH = 1_721_120;
const JULIAN_EPOCH = 1_721_118;
const DAYS_PER_4_YEARS = 1461;
const DAYS_PER_400_CIVIL_YEARS = 146_097;

function getMarchBasedYear(year: number, month: number): number {
  return month <= 2 ? year - 1 : year;
}

/** Days since 1 March of year 0, with a leap day in every fourth year. */
function countJulianDays(year: number, month: number, day: number): number {
  const marchBasedYear = getMarchBasedYear(year, month);
  const daysBeforeMonth = Math.floor((153 * ((month + 9) % 12) + 2) / 5);
  return Math.floor((marchBasedYear * DAYS_PER_4_YEARS) / 4) + daysBeforeMonth + day - 1;
}

/** Inverse of `countJulianDays`. */
function splitJulianDays(dayCount: number): DateParts {
  const marchBasedYear = Math.floor((4 * dayCount + 3) / DAYS_PER_4_YEARS);
  const dayOfYear = dayCount - Math.floor((marchBasedYear * DAYS_PER_4_YEARS) / 4);
  const marchBasedMonth = Math.floor((5 * dayOfYear + 2) / 153);
  const month = ((marchBasedMonth + 2) % 12) + 1;
  return {
    year: month <= 2 ? marchBasedYear + 1 : marchBasedYear,
    month,
    day: dayOfYear - Math.floor((153 * marchBasedMonth + 2) / 5) + 1,
  };
}

/** The civil calendar omits the leap day in three of every four century years. */
function countOmittedLeapDays(centuryCount: number): number {
  return centuryCount - Math.floor(centuryCount / 4);
}

/** The civil calendar is the proleptic Gregorian one (new style). */
export function convertCivilToDayNumber(year: number, month: number, day: number): DayNumber {
  const centuryCount = Math.floor(getMarchBasedYear(year, month) / 100);
  return CIVIL_EPOCH + countJulianDays(year, month, day) - countOmittedLeapDays(centuryCount);
}

export function convertJulianToDayNumber(year: number, month: number, day: number): DayNumber {
  return JULIAN_EPOCH + countJulianDays(year, month, day);
}

export function getCivilDate(dayNumber: DayNumber): DateParts {
  const dayCount = dayNumber - CIVIL_EPOCH;
  const centuryCount = Math.floor((4 * dayCount + 3) / DAYS_PER_400_CIVIL_YEARS);
  return splitJulianDays(dayCount + countOmittedLeapDays(centuryCount));
}

export function getJulianDate(dayNumber: DayNumber): DateParts {
  return splitJulianDays(dayNumber - JULIAN_EPOCH);
}

export function getWeekday(dayNumber: DayNumber): Weekday {
  return ((dayNumber + 1) % 7) as Weekday;
}
