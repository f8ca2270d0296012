import { SATURDAY, TUESDAY } from '../../date/dayNumber';
import type { DayNumber } from '../../date/dayNumber';
import { computePascha } from '../../paschalion/computePascha';
import { OLD_STYLE } from '../calendarStyle';
import { resolveDateRule } from '../dateRule';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';
import { SAINT_NICHOLAS_RELICS_DAY } from '../transfers';
import { avoidFeast, listTriodionMemorials } from '../triodionMemorials';
import type { TriodionMemorialId } from '../triodionMemorials';

export type MemorialDayId = TriodionMemorialId | 'radonitsa' | 'trinitySaturday' | 'demetriusSaturday';

const KAZAN_ICON = '10-22';
const SATURDAY_BEFORE_DEMETRIUS = 'saturday:10-19';

/** The days of general commemoration of the departed in an old-style year, in date order. */
export function listMemorialDays(year: number): { id: MemorialDayId; day: DayNumber }[] {
  const pascha = computePascha(year);
  const saturdayBeforeDemetrius = resolveDateRule(SATURDAY_BEFORE_DEMETRIUS, year, OLD_STYLE);
  return [
    ...listTriodionMemorials(OLD_STYLE, year),
    { id: 'radonitsa', day: pascha + MOVABLE_DAY.radonitsa },
    {
      id: 'trinitySaturday',
      day: avoidFeast(OLD_STYLE, pascha + MOVABLE_DAY.trinitySaturday, SAINT_NICHOLAS_RELICS_DAY),
    },
    { id: 'demetriusSaturday', day: avoidFeast(OLD_STYLE, saturdayBeforeDemetrius, KAZAN_ICON) },
  ];
}

export function findMemorialDay({ year, weekday, dayNumber }: LiturgicalDate): MemorialDayId | null {
  if (weekday !== SATURDAY && weekday !== TUESDAY) return null;
  return listMemorialDays(year).find(({ day }) => day === dayNumber)?.id ?? null;
}
