import { SATURDAY, SUNDAY } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { DayFacts } from '../dayFacts';
import { MOVABLE_DAY } from '../movableDays';

const SIGN_NAMES: Partial<Record<number, string>> = {
  [FEAST_SIGN.sixStichera]: 'Шестеричная',
  [FEAST_SIGN.doxology]: 'Славословие',
  [FEAST_SIGN.polyeleos]: 'Полиелей',
  [FEAST_SIGN.vigil]: 'Бдение',
  [FEAST_SIGN.great]: 'Великий праздник',
  [FEAST_SIGN.twelveGreat]: 'Двунадесятый праздник',
};

type CyclePosition = Pick<DayFacts, 'paschaOffset' | 'weekday'>;

function getCycleServiceName({ paschaOffset, weekday }: CyclePosition): string | null {
  if (weekday === SUNDAY) return 'Воскресная служба';
  if (paschaOffset < MOVABLE_DAY.cleanMonday || paschaOffset > MOVABLE_DAY.brightSaturday) return null;
  if (paschaOffset > MOVABLE_DAY.pascha) return 'Пасхальная служба';
  if (paschaOffset >= MOVABLE_DAY.greatMonday) return 'Страстная служба';
  return weekday === SATURDAY ? null : 'Великопостная служба';
}

/** The badge text. Below polyeleos rank a Sunday or a season shapes the service more than the sign does. */
export function getRussianServiceRank(day: CyclePosition, feastSign: number): string {
  if (day.paschaOffset === MOVABLE_DAY.pascha) return 'Праздников праздник';
  const cycleServiceName = feastSign < FEAST_SIGN.polyeleos ? getCycleServiceName(day) : null;
  return cycleServiceName ?? SIGN_NAMES[feastSign] ?? 'Без знака';
}
