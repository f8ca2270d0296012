import type { DayNumber } from '../date/dayNumber';
import { computePascha } from '../paschalion/computePascha';
import { getMenaionDay } from './calendarStyle';
import type { CalendarStyle, MenaionDay } from './calendarStyle';
import { GREAT_FEAST_DAY } from './greatFeastDays';
import { MOVABLE_DAY } from './movableDays';

const LENTEN_SATURDAY_IDS = ['secondLentenSaturday', 'thirdLentenSaturday', 'fourthLentenSaturday'] as const;

export type TriodionMemorialId = 'meatfareSaturday' | (typeof LENTEN_SATURDAY_IDS)[number];

/** These cancel a Lenten memorial: the Forerunner's Head, the Forty Martyrs and the days of the Annunciation. */
const LENTEN_FEAST_DAYS: MenaionDay[] = ['02-24', '03-09', '03-24', '03-25', '03-26'];

/** `saturday`, or the Saturday before it when it is `feastDay`. */
export function avoidFeast(style: CalendarStyle, saturday: DayNumber, feastDay: MenaionDay): DayNumber {
  return getMenaionDay(style, saturday) === feastDay ? saturday - 7 : saturday;
}

/** The memorial Saturdays of the Triodion in `year` of the calendar `style`, in date order. */
export function listTriodionMemorials(
  style: CalendarStyle,
  year: number,
): { id: TriodionMemorialId; day: DayNumber }[] {
  const pascha = computePascha(year);
  const lentenSaturdays = LENTEN_SATURDAY_IDS.map((id) => ({ id, day: pascha + MOVABLE_DAY[id] }));
  return [
    {
      id: 'meatfareSaturday',
      day: avoidFeast(style, pascha + MOVABLE_DAY.meatfareSaturday, GREAT_FEAST_DAY.meeting),
    },
    ...lentenSaturdays.filter(({ day }) => !LENTEN_FEAST_DAYS.includes(getMenaionDay(style, day))),
  ];
}
