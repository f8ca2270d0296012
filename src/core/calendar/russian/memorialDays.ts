import { SATURDAY, TUESDAY } from '../../date/dayNumber';
import type { DayNumber } from '../../date/dayNumber';
import { computePascha } from '../../paschalion/computePascha';
import { OLD_STYLE, resolveMenaionDay } from '../calendarStyle';
import type { MenaionDay } from '../calendarStyle';
import { findWeekdayOnOrAfter } from '../dateRule';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';

const LENTEN_SATURDAY_IDS = ['secondLentenSaturday', 'thirdLentenSaturday', 'fourthLentenSaturday'] as const;

export type MemorialDayId =
  | (typeof LENTEN_SATURDAY_IDS)[number]
  | 'meatfareSaturday'
  | 'radonitsa'
  | 'trinitySaturday'
  | 'demetriusSaturday';

/** The Finding of the Forerunner's Head, the Forty Martyrs, and the three days of the Annunciation. */
const LENTEN_FEAST_DAYS: MenaionDay[] = ['02-24', '03-09', '03-24', '03-25', '03-26'];
const MEETING = '02-02';
const KAZAN_ICON = '10-22';
const SAINT_DEMETRIUS = '10-26';

/** The days of general commemoration of the departed in an old-style year, in date order. */
export function listMemorialDays(year: number): { id: MemorialDayId; day: DayNumber }[] {
  const pascha = computePascha(year);
  const getFixedDay = (menaionDay: MenaionDay) => resolveMenaionDay(OLD_STYLE, year, menaionDay);
  const avoidFeast = (day: DayNumber, feastDay: MenaionDay) =>
    day === getFixedDay(feastDay) ? day - 7 : day;

  // A feast cancels a Lenten memorial, and moves the Meatfare and Demetrius memorials a week earlier.
  const lentenFeastDays = LENTEN_FEAST_DAYS.map(getFixedDay);
  const lentenSaturdays = LENTEN_SATURDAY_IDS.map((id) => ({ id, day: pascha + MOVABLE_DAY[id] }));
  const saturdayBeforeDemetrius = findWeekdayOnOrAfter(getFixedDay(SAINT_DEMETRIUS) - 7, SATURDAY);
  return [
    { id: 'meatfareSaturday', day: avoidFeast(pascha + MOVABLE_DAY.meatfareSaturday, MEETING) },
    ...lentenSaturdays.filter(({ day }) => !lentenFeastDays.includes(day)),
    { id: 'radonitsa', day: pascha + MOVABLE_DAY.radonitsa },
    { id: 'trinitySaturday', day: pascha + MOVABLE_DAY.trinitySaturday },
    { id: 'demetriusSaturday', day: avoidFeast(saturdayBeforeDemetrius, KAZAN_ICON) },
  ];
}

export function findMemorialDay({ year, weekday, dayNumber }: LiturgicalDate): MemorialDayId | null {
  if (weekday !== SATURDAY && weekday !== TUESDAY) return null;
  return listMemorialDays(year).find(({ day }) => day === dayNumber)?.id ?? null;
}
