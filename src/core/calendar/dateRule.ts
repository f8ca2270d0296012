import { getWeekday } from '../date/dayNumber';
import type { DayNumber } from '../date/dayNumber';
import { computePascha } from '../paschalion/computePascha';
import type { CalendarStyle } from './calendarStyle';
import type { LiturgicalDate } from './liturgicalDate';

const WEEKDAY_NAMES = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const LEAP_DAY = '02-29';

/**
 * The `date` of a commemoration in the data files:
 *
 * - `12-06`: a day of the Menaion; `02-29` is the last day of February in every year
 * - `pascha+39`, `pascha-7`: days from Pascha
 * - `sunday:07-13`: the first such weekday on or after that day of the Menaion
 */
export const DATE_RULE_PATTERN = new RegExp(
  `^(?:pascha([+-]\\d+)|(?:(${WEEKDAY_NAMES.join('|')}):)?(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01]))$`,
);

/** The first day on or after `dayNumber` that is a `weekday`. */
export function findWeekdayOnOrAfter(dayNumber: DayNumber, weekday: number): DayNumber {
  return dayNumber + ((weekday - getWeekday(dayNumber) + 7) % 7);
}

type DateResolver = (year: number, style: CalendarStyle) => DayNumber;

function compileDateRule(rule: string): DateResolver {
  const [, paschaOffset, weekdayName, monthText, dayText] = DATE_RULE_PATTERN.exec(rule) ?? [];
  if (paschaOffset !== undefined) return (year) => computePascha(year) + Number(paschaOffset);
  if (monthText === undefined) {
    throw new RangeError(`rule must be "MM-DD", "pascha±N" or "weekday:MM-DD", received "${rule}"`);
  }
  if (rule === LEAP_DAY) return (year, style) => style.getDayNumber(year, 3, 1) - 1;

  const [month, day, weekday] = [Number(monthText), Number(dayText), getRuleWeekday(rule)];
  return weekdayName === undefined
    ? (year, style) => style.getDayNumber(year, month, day)
    : (year, style) => findWeekdayOnOrAfter(style.getDayNumber(year, month, day), weekday);
}

const compiledRules: Partial<Record<string, DateResolver>> = {};

/** The day on which `rule` falls in `year` of the calendar `style`. */
export function resolveDateRule(rule: string, year: number, style: CalendarStyle): DayNumber {
  return (compiledRules[rule] ??= compileDateRule(rule))(year, style);
}

/** The rules without a weekday that fall on `date`. */
export function listExactDateRules({
  style,
  year,
  dayNumber,
  menaionDay,
  paschaOffset,
}: LiturgicalDate): string[] {
  const rules = [menaionDay, `pascha${paschaOffset < 0 ? '' : '+'}${paschaOffset}`];
  const endsCommonFebruary = menaionDay === '02-28' && resolveDateRule(LEAP_DAY, year, style) === dayNumber;
  return endsCommonFebruary ? [...rules, LEAP_DAY] : rules;
}

/** The weekday that `rule` names, or -1. */
export function getRuleWeekday(rule: string): number {
  return WEEKDAY_NAMES.findIndex((name) => rule.startsWith(name));
}
