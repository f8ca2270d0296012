import { SATURDAY, TUESDAY } from '../../date/dayNumber';
import type { DayNumber } from '../../date/dayNumber';
import { computePascha } from '../../paschalion/computePascha';
import { getMenaionDay, OLD_STYLE } from '../calendarStyle';
import type { MenaionDay } from '../calendarStyle';
import { resolveDateRule } from '../dateRule';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';

const LENTEN_SATURDAY_IDS = ['secondLentenSaturday', 'thirdLentenSaturday', 'fourthLentenSaturday'] as const;

export type MemorialDayId =
  | (typeof LENTEN_SATURDAY_IDS)[number]
  | 'meatfareSaturday'
  | 'radonitsa'
  | 'trinitySaturday'
  | 'demetriusSaturday';

/** These cancel a Lenten memorial: the Forerunner's Head, the Forty Martyrs and the days of the Annunciation. */
const LENTEN_FEAST_DAYS: MenaionDay[] = ['02-24', '03-09', '03-24', '03-25', '03-26'];
const MEETING = '02-02';
const KAZAN_ICON = '10-22';
const SATURDAY_BEFORE_DEMETRIUS = 'saturday:10-19';

/** `saturday`, or the Saturday before it when it is `feastDay`. */
function avoidFeast(saturday: DayNumber, feastDay: MenaionDay): DayNumber {
  return getMenaionDay(OLD_STYLE, saturday) === feastDay ? saturday - 7 : saturday;
}

/** The days of general commemoration of the departed in an old-style year, in date order. */
export function listMemorialDays(year: number): { id: MemorialDayId; day: DayNumber }[] {
  const pascha = computePascha(year);
  const lentenSaturdays = LENTEN_SATURDAY_IDS.map((id) => ({ id, day: pascha + MOVABLE_DAY[id] }));
  const saturdayBeforeDemetrius = resolveDateRule(SATURDAY_BEFORE_DEMETRIUS, year, OLD_STYLE);
  return [
    { id: 'meatfareSaturday', day: avoidFeast(pascha + MOVABLE_DAY.meatfareSaturday, MEETING) },
    ...lentenSaturdays.filter(({ day }) => !LENTEN_FEAST_DAYS.includes(getMenaionDay(OLD_STYLE, day))),
    { id: 'radonitsa', day: pascha + MOVABLE_DAY.radonitsa },
    { id: 'trinitySaturday', day: pascha + MOVABLE_DAY.trinitySaturday },
    { id: 'demetriusSaturday', day: avoidFeast(saturdayBeforeDemetrius, KAZAN_ICON) },
  ];
}

export function findMemorialDay({ year, weekday, dayNumber }: LiturgicalDate): MemorialDayId | null {
  if (weekday !== SATURDAY && weekday !== TUESDAY) return null;
  return listMemorialDays(year).find(({ day }) => day === dayNumber)?.id ?? null;
}
