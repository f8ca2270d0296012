import { FRIDAY, getCivilDate, getWeekday, SATURDAY, SUNDAY, WEDNESDAY } from '../date/dayNumber';
import type { DateParts, DayNumber, Weekday } from '../date/dayNumber';
import { computePascha } from '../paschalion/computePascha';
import { formatMenaionDay } from './calendarStyle';
import type { CalendarStyle, MenaionDay } from './calendarStyle';
import { MOVABLE_DAY } from './movableDays';

/** A day's position in the weekly, fixed and movable cycles. `year`, `month` and `day` are in `style`. */
export interface LiturgicalDate extends DateParts {
  style: CalendarStyle;
  dayNumber: DayNumber;
  weekday: Weekday;
  menaionDay: MenaionDay;
  /** Days from Pascha of the same civil year; negative before it. */
  paschaOffset: number;
  /** Days from the latest Pascha; 0 on Pascha itself. */
  daysSincePascha: number;
}

export function getLiturgicalDate(style: CalendarStyle, dayNumber: DayNumber): LiturgicalDate {
  const { year, month, day } = style.getDate(dayNumber);
  const civilYear = getCivilDate(dayNumber).year;
  const paschaOffset = dayNumber - computePascha(civilYear);
  return {
    style,
    dayNumber,
    year,
    month,
    day,
    weekday: getWeekday(dayNumber),
    menaionDay: formatMenaionDay({ month, day }),
    paschaOffset,
    daysSincePascha: paschaOffset >= 0 ? paschaOffset : dayNumber - computePascha(civilYear - 1),
  };
}

export function shiftLiturgicalDate(date: LiturgicalDate, dayCount: number): LiturgicalDate {
  return getLiturgicalDate(date.style, date.dayNumber + dayCount);
}

/** Both ends are included. The range wraps over the new year when `lastDay` precedes `firstDay`. */
export function isInMenaionRange(date: LiturgicalDate, firstDay: MenaionDay, lastDay: MenaionDay): boolean {
  const { menaionDay } = date;
  return firstDay <= lastDay
    ? menaionDay >= firstDay && menaionDay <= lastDay
    : menaionDay >= firstDay || menaionDay <= lastDay;
}

/** Both ends are included. */
export function isInMovableRange(date: LiturgicalDate, firstOffset: number, lastOffset: number): boolean {
  return date.paschaOffset >= firstOffset && date.paschaOffset <= lastOffset;
}

export function isWeekend({ weekday }: LiturgicalDate): boolean {
  return weekday === SATURDAY || weekday === SUNDAY;
}

export function isWednesdayOrFriday({ weekday }: Pick<LiturgicalDate, 'weekday'>): boolean {
  return weekday === WEDNESDAY || weekday === FRIDAY;
}

/** Monday to Friday of Great Lent and Holy Week. */
export function isLentenWeekday(date: LiturgicalDate): boolean {
  return isInMovableRange(date, MOVABLE_DAY.cleanMonday, MOVABLE_DAY.greatFriday) && !isWeekend(date);
}

/** A week after Pentecost runs from Monday to the Sunday of the same number. */
export function getWeekAfterPentecost({ daysSincePascha }: LiturgicalDate): number {
  return Math.ceil((daysSincePascha - MOVABLE_DAY.pentecost) / 7);
}

/** A week of Great Lent runs from Monday to the Sunday of the same number. */
export function getLentenWeek({ paschaOffset }: LiturgicalDate): number {
  return Math.ceil((paschaOffset - MOVABLE_DAY.cheesefareSunday) / 7);
}

/** A week after Pascha starts on Sunday; Bright Week is the first. */
export function getWeekAfterPascha({ daysSincePascha }: LiturgicalDate): number {
  return Math.floor(daysSincePascha / 7) + 1;
}
