import { SATURDAY, SUNDAY } from '../date/dayNumber';
import { FEAST_SIGN } from '../day/dayEntry';
import type { DayFacts } from './dayFacts';
import { MOVABLE_DAY } from './movableDays';

export interface RankNames {
  /** By value of `FEAST_SIGN`. */
  signs: Partial<Record<number, string>>;
  sunday: string;
  brightWeek: string;
  holyWeek: string;
  lentenWeekday: string;
  pascha: string;
  unranked: string;
}

type CyclePosition = Pick<DayFacts, 'paschaOffset' | 'weekday'>;

function getCycleServiceName({ paschaOffset, weekday }: CyclePosition, names: RankNames): string | null {
  if (weekday === SUNDAY) return names.sunday;
  if (paschaOffset < MOVABLE_DAY.cleanMonday || paschaOffset > MOVABLE_DAY.brightSaturday) return null;
  if (paschaOffset > MOVABLE_DAY.pascha) return names.brightWeek;
  if (paschaOffset >= MOVABLE_DAY.greatMonday) return names.holyWeek;
  return weekday === SATURDAY ? null : names.lentenWeekday;
}

/** The badge text. Below polyeleos rank the name of a Sunday or seasonal service replaces that of the sign. */
export function getServiceRank(day: CyclePosition, feastSign: number, names: RankNames): string {
  if (day.paschaOffset === MOVABLE_DAY.pascha) return names.pascha;
  const cycleServiceName = feastSign < FEAST_SIGN.polyeleos ? getCycleServiceName(day, names) : null;
  return cycleServiceName ?? names.signs[feastSign] ?? names.unranked;
}
