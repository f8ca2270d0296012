import { SUNDAY } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { Commemoration, Subject } from '../commemoration';
import { listExactDateRules } from '../dateRule';
import type { FestalPeriod, FixedFeastId, SpecialDayId } from '../dayFacts';
import { getFestalPeriod } from '../festalPeriod';
import { groupByKey, listGroupItems } from '../groupByKey';
import { isInMovableRange } from '../liturgicalDate';
import type { LiturgicalDate } from '../liturgicalDate';
import { isGreatCanonDay } from '../liturgyType';
import { MOVABLE_DAY } from '../movableDays';
import { COMMON_SPECIAL_DAY_RULES, listSpecialDays } from '../specialDays';
import type { SpecialDayRule } from '../specialDays';
import temporalRecords from './data/temporal.json';
import { findMemorialDay } from './memorialDays';

/** A commemoration from the Triodion, the Pentecostarion or the days around a great feast. */
export interface TemporalCommemoration extends Commemoration {
  /** False when it only adds readings to the day. */
  hasService: boolean;
  /** The lowest sign with which a saint of the Menaion is sung together with it. */
  minMenaionSign: number;
}

interface TemporalDay {
  festalPeriod: FestalPeriod | null;
  specialDays: SpecialDayId[];
  commemorations: TemporalCommemoration[];
}

/** `date` is a date rule without a weekday, the id of a special or memorial day, or `greatCanon`. */
type TemporalRecord = Omit<TemporalCommemoration, 'gender' | 'isPlural' | 'personIds'> & { date: string };

const SPECIAL_DAY_RULES: SpecialDayRule[] = [
  ...COMMON_SPECIAL_DAY_RULES,
  { id: 'sundayOfSeventhCouncil', weekdays: [SUNDAY], firstDay: '10-08', lastDay: '10-14' },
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

const commemorationsByDate = groupByKey(
  (temporalRecords as TemporalRecord[]).map((record) => ({
    ...record,
    gender: null,
    isPlural: false,
    personIds: [],
  })),
  ({ date }) => date,
);

function createFestalCommemoration(feast: FeastId, phase: keyof typeof PHASE_NAMES): TemporalCommemoration {
  const { name, shortName, subject } = FEASTS[feast];
  const isLeavetaking = phase === 'leavetaking';
  const repeatsFeast = isLeavetaking && feast !== 'annunciation';
  return {
    id: `${feast.replace(/[A-Z]/g, '-$&').toLowerCase()}-${phase}`,
    title: `${PHASE_NAMES[phase]} ${isLeavetaking ? 'праздника ' : ''}${name}`,
    shortTitle: `${PHASE_NAMES[phase]} ${shortName}`,
    kind: phase,
    subject,
    feastSign: repeatsFeast ? FEAST_SIGN.doxology : FEAST_SIGN.none,
    gender: null,
    isPlural: false,
    personIds: [],
    hasService: true,
    // The leavetaking of the Entry is the only one whose service includes the saints of its day.
    minMenaionSign: repeatsFeast && feast !== 'entryOfTheotokos' ? FEAST_SIGN.polyeleos : FEAST_SIGN.none,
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

export function getTemporalDay(date: LiturgicalDate): TemporalDay {
  const festalPeriod = getFestalPeriod(date);
  const memorialDay = findMemorialDay(date);
  const specialDays = listSpecialDays(date, SPECIAL_DAY_RULES);
  if (memorialDay === 'demetriusSaturday') specialDays.push('autumnMemorialSaturday');

  const keys = [...listExactDateRules(date), ...specialDays];
  if (memorialDay) keys.push(memorialDay);
  if (isGreatCanonDay(date)) keys.push('greatCanon');
  const commemorations: TemporalCommemoration[] = listGroupItems(commemorationsByDate, keys);

  if (festalPeriod && festalPeriod.phase !== 'feast') {
    commemorations.push(createFestalCommemoration(festalPeriod.feast, festalPeriod.phase));
  }
  const movableAfterfeast = getMovableAfterfeast(date);
  if (movableAfterfeast) commemorations.push(createFestalCommemoration(movableAfterfeast, 'afterfeast'));
  return { festalPeriod, specialDays, commemorations };
}
