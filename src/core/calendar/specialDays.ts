import { FRIDAY, MONDAY, SATURDAY, SUNDAY, THURSDAY, TUESDAY, WEDNESDAY } from '../date/dayNumber';
import type { Weekday } from '../date/dayNumber';
import type { MenaionDay } from './calendarStyle';
import type { SpecialDayId } from './dayFacts';
import { isInMenaionRange } from './liturgicalDate';
import type { LiturgicalDate } from './liturgicalDate';

/** `id` falls on any of `weekdays` within the inclusive range. One id can have several rules. */
export interface SpecialDayRule {
  id: SpecialDayId;
  weekdays: Weekday[];
  firstDay: MenaionDay;
  lastDay: MenaionDay;
}

const MONDAY_TO_THURSDAY: Weekday[] = [MONDAY, TUESDAY, WEDNESDAY, THURSDAY];

/** The rules that both editions share. Each adds its Sunday of the Seventh Council and autumn memorial Saturday. */
export const COMMON_SPECIAL_DAY_RULES: SpecialDayRule[] = [
  { id: 'sundayOfSixCouncils', weekdays: [SUNDAY], firstDay: '07-13', lastDay: '07-19' },
  { id: 'saturdayBeforeExaltation', weekdays: [SATURDAY], firstDay: '09-07', lastDay: '09-13' },
  { id: 'sundayBeforeExaltation', weekdays: [SUNDAY], firstDay: '09-07', lastDay: '09-13' },
  { id: 'saturdayAfterExaltation', weekdays: [SATURDAY], firstDay: '09-15', lastDay: '09-21' },
  { id: 'sundayAfterExaltation', weekdays: [SUNDAY], firstDay: '09-15', lastDay: '09-21' },
  { id: 'sundayOfForefathers', weekdays: [SUNDAY], firstDay: '12-11', lastDay: '12-17' },
  { id: 'saturdayBeforeNativity', weekdays: [SATURDAY], firstDay: '12-18', lastDay: '12-24' },
  { id: 'sundayBeforeNativity', weekdays: [SUNDAY], firstDay: '12-18', lastDay: '12-24' },
  // When an eve falls on Saturday or Sunday, its Royal Hours are read on the Friday before.
  { id: 'royalHoursOfNativity', weekdays: MONDAY_TO_THURSDAY, firstDay: '12-24', lastDay: '12-24' },
  { id: 'royalHoursOfNativity', weekdays: [FRIDAY], firstDay: '12-22', lastDay: '12-24' },
  { id: 'saturdayAfterNativity', weekdays: [SATURDAY], firstDay: '12-26', lastDay: '12-31' },
  { id: 'sundayAfterNativity', weekdays: [SUNDAY], firstDay: '12-26', lastDay: '12-31' },
  // When the Nativity is a Sunday, the service of the Sunday after it is sung on Monday.
  { id: 'sundayAfterNativity', weekdays: [MONDAY], firstDay: '12-26', lastDay: '12-26' },
  { id: 'saturdayBeforeTheophany', weekdays: [SATURDAY], firstDay: '12-30', lastDay: '01-05' },
  { id: 'sundayBeforeTheophany', weekdays: [SUNDAY], firstDay: '01-01', lastDay: '01-05' },
  { id: 'royalHoursOfTheophany', weekdays: MONDAY_TO_THURSDAY, firstDay: '01-05', lastDay: '01-05' },
  { id: 'royalHoursOfTheophany', weekdays: [FRIDAY], firstDay: '01-03', lastDay: '01-05' },
  { id: 'saturdayAfterTheophany', weekdays: [SATURDAY], firstDay: '01-07', lastDay: '01-13' },
  { id: 'sundayAfterTheophany', weekdays: [SUNDAY], firstDay: '01-07', lastDay: '01-13' },
];

export function listSpecialDays(date: LiturgicalDate, rules: SpecialDayRule[]): SpecialDayId[] {
  return rules
    .filter(
      (rule) => rule.weekdays.includes(date.weekday) && isInMenaionRange(date, rule.firstDay, rule.lastDay),
    )
    .map(({ id }) => id);
}
