import { SATURDAY, SUNDAY } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { Commemoration, Subject } from '../commemoration';
import type { FestalPeriod, FixedFeastId, SpecialDayId } from '../dayFacts';
import { isInMovableRange } from '../liturgicalDate';
import type { LiturgicalDate } from '../liturgicalDate';
import { isGreatCanonDay } from '../liturgyType';
import { MOVABLE_DAY } from '../movableDays';
import { COMMON_SPECIAL_DAY_RULES } from '../specialDays';
import type { SpecialDayRule } from '../specialDays';
import temporalRecords from './data/temporal.json';

/**
 * How a day of the temporal cycle combines with the Menaion:
 *
 * - `sole`: only a vigil of the Typikon's own, or a great feast, is sung with it
 * - `exclusive`: it displaces the saints below polyeleos rank
 * - `leading`: it is sung together with the day's saint
 * - `listed`: it adds readings but no hymns
 */
export type TemporalRole = 'sole' | 'exclusive' | 'leading' | 'listed';

export interface TemporalCommemoration extends Commemoration {
  role: TemporalRole;
}

/** `date` is a date rule without a weekday, or the id of a special day. */
type TemporalRecord = Omit<TemporalCommemoration, 'gender' | 'isPlural' | 'personIds'> & { date: string };

export const RUSSIAN_SPECIAL_DAY_RULES: SpecialDayRule[] = [
  ...COMMON_SPECIAL_DAY_RULES,
  { id: 'sundayOfSeventhCouncil', weekdays: [SUNDAY], firstDay: '10-08', lastDay: '10-14' },
  // The Saturday before St Demetrius (26 October), or a week earlier when that is the feast of the Kazan icon.
  { id: 'autumnMemorialSaturday', weekdays: [SATURDAY], firstDay: '10-15', lastDay: '10-15' },
  { id: 'autumnMemorialSaturday', weekdays: [SATURDAY], firstDay: '10-19', lastDay: '10-21' },
  { id: 'autumnMemorialSaturday', weekdays: [SATURDAY], firstDay: '10-23', lastDay: '10-25' },
];

type FeastId = FixedFeastId | 'midPentecost' | 'ascension' | 'pentecost';

/** The names are in the genitive. */
const FEASTS: Record<FeastId, { name: string; shortName: string; subject: Subject }> = {
  nativityOfTheotokos: {
    name: 'Рождества Пресвятой Богородицы',
    shortName: 'Рождества Богородицы',
    subject: 'theotokos',
  },
  exaltation: { name: 'Воздвижения Креста Господня', shortName: 'Воздвижения', subject: 'cross' },
  entryOfTheotokos: {
    name: 'Введения во храм Пресвятой Богородицы',
    shortName: 'Введения',
    subject: 'theotokos',
  },
  nativity: { name: 'Рождества Христова', shortName: 'Рождества', subject: 'lord' },
  theophany: { name: 'Богоявления', shortName: 'Богоявления', subject: 'lord' },
  meeting: { name: 'Сретения Господня', shortName: 'Сретения', subject: 'lord' },
  annunciation: {
    name: 'Благовещения Пресвятой Богородицы',
    shortName: 'Благовещения',
    subject: 'theotokos',
  },
  transfiguration: { name: 'Преображения Господня', shortName: 'Преображения', subject: 'lord' },
  dormition: { name: 'Успения Пресвятой Богородицы', shortName: 'Успения', subject: 'theotokos' },
  midPentecost: { name: 'Преполовения Пятидесятницы', shortName: 'Преполовения', subject: 'lord' },
  ascension: { name: 'Вознесения Господня', shortName: 'Вознесения', subject: 'lord' },
  pentecost: { name: 'Пятидесятницы', shortName: 'Пятидесятницы', subject: 'lord' },
};

const PHASE_NAMES = { forefeast: 'Предпразднство', afterfeast: 'Попразднство', leavetaking: 'Отдание' };

const commemorationsByDate = new Map<string, TemporalCommemoration[]>();
for (const { date, ...record } of temporalRecords as TemporalRecord[]) {
  const commemoration = { ...record, gender: null, isPlural: false, personIds: [] };
  commemorationsByDate.set(date, [...(commemorationsByDate.get(date) ?? []), commemoration]);
}

function createFestalCommemoration(feast: FeastId, phase: keyof typeof PHASE_NAMES): TemporalCommemoration {
  const { name, shortName, subject } = FEASTS[feast];
  const isLeavetaking = phase === 'leavetaking';
  const repeatsFeast = isLeavetaking && feast !== 'annunciation';
  return {
    id: `${feast.replace(/[A-Z]/g, '-$&').toLowerCase()}-${phase}`,
    role: repeatsFeast ? 'exclusive' : 'leading',
    title: `${PHASE_NAMES[phase]} ${isLeavetaking ? 'праздника ' : ''}${name}`,
    shortTitle: `${PHASE_NAMES[phase]} ${shortName}`,
    kind: phase,
    subject,
    feastSign: repeatsFeast ? FEAST_SIGN.doxology : FEAST_SIGN.none,
    gender: null,
    isPlural: false,
    personIds: [],
  };
}

function getMovableAfterfeast(date: LiturgicalDate): FeastId | null {
  if (isInMovableRange(date, MOVABLE_DAY.midPentecost + 1, MOVABLE_DAY.leavetakingOfMidPentecost - 1))
    return 'midPentecost';
  if (isInMovableRange(date, MOVABLE_DAY.ascension + 1, MOVABLE_DAY.leavetakingOfAscension - 1))
    return 'ascension';
  if (isInMovableRange(date, MOVABLE_DAY.holySpiritMonday + 1, MOVABLE_DAY.leavetakingOfPentecost - 1))
    return 'pentecost';
  return null;
}

/** The Triodion day whose service is sung on `date`, in days from Pascha; null when it has moved away. */
function getServedPaschaOffset(date: LiturgicalDate): number | null {
  const { paschaOffset, menaionDay } = date;
  if (isGreatCanonDay(date)) return MOVABLE_DAY.greatCanonThursday;
  if (paschaOffset === MOVABLE_DAY.greatCanonThursday) return null;
  // The Meeting moves the memorial of Meatfare Saturday a week earlier (Typikon, 2 February).
  if (paschaOffset === MOVABLE_DAY.meatfareSaturday - 7 && menaionDay === '01-26')
    return MOVABLE_DAY.meatfareSaturday;
  if (paschaOffset === MOVABLE_DAY.meatfareSaturday && menaionDay === '02-02') return null;
  return paschaOffset;
}

/** The commemorations that come from the Triodion, the Pentecostarion and the periods around great feasts. */
export function listTemporalCommemorations(
  date: LiturgicalDate,
  festalPeriod: FestalPeriod | null,
  specialDays: SpecialDayId[],
): TemporalCommemoration[] {
  const offset = getServedPaschaOffset(date);
  const movableKeys = offset === null ? [] : [`pascha${offset < 0 ? '' : '+'}${offset}`];
  const commemorations = [...movableKeys, ...specialDays, date.menaionDay].flatMap(
    (key) => commemorationsByDate.get(key) ?? [],
  );
  if (festalPeriod && festalPeriod.phase !== 'feast') {
    commemorations.push(createFestalCommemoration(festalPeriod.feast, festalPeriod.phase));
  }
  const movableAfterfeast = getMovableAfterfeast(date);
  if (movableAfterfeast) commemorations.push(createFestalCommemoration(movableAfterfeast, 'afterfeast'));
  return commemorations;
}
