import { NEW_STYLE } from '../calendar/calendarStyle';
import { getLiturgicalDate } from '../calendar/liturgicalDate';
import { MOVABLE_DAY } from '../calendar/movableDays';
import { parseIsoDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';

export function isInTriodionOrPentecostarion(paschaOffset: number): boolean {
  return paschaOffset >= MOVABLE_DAY.publicanSunday && paschaOffset <= MOVABLE_DAY.allSaintsSunday;
}

/** Whether `generateDay` has instructions for `date`, in either edition. */
export function hasServicePlan(date: IsoDate): boolean {
  return !isInTriodionOrPentecostarion(getLiturgicalDate(NEW_STYLE, parseIsoDate(date)).paschaOffset);
}
