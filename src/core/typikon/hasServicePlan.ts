import { NEW_STYLE } from '../calendar/calendarStyle';
import { getLiturgicalDate } from '../calendar/liturgicalDate';
import { MOVABLE_DAY } from '../calendar/movableDays';
import { parseIsoDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import type { Edition } from '../day/dayEntry';

export function isInTriodionOrPentecostarion(paschaOffset: number): boolean {
  return paschaOffset >= MOVABLE_DAY.publicanSunday && paschaOffset <= MOVABLE_DAY.allSaintsSunday;
}

/** Whether `generateDay` has instructions for `date`. Both editions share the date of Pascha, and so the answer. */
export function hasServicePlan(_edition: Edition, date: IsoDate): boolean {
  return !isInTriodionOrPentecostarion(getLiturgicalDate(NEW_STYLE, parseIsoDate(date)).paschaOffset);
}
