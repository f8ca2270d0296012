import { FEAST_SIGN } from '../day/dayEntry';
import { groupByKey, listGroupItems } from '../utils/groupByKey';
import { isForefeastOrAfterfeast } from './commemoration';
import type { Commemoration, Subject } from './commemoration';
import { listExactDateRules } from './dateRule';
import type { FestalPeriod, FixedFeastId, SpecialDayId } from './dayFacts';
import { getFestalPeriod, isFestalServiceOmitted } from './festalPeriod';
import { isInMovableRange } from './liturgicalDate';
import type { LiturgicalDate } from './liturgicalDate';
import { isGreatCanonDay } from './liturgyType';
import { MOVABLE_DAY } from './movableDays';

/** A commemoration from the Triodion, the Pentecostarion or the days around a great feast. */
export interface TemporalCommemoration extends Commemoration {
  /** False when it is not sung; it can still add readings to the day. */
  hasService: boolean;
  /** The lowest sign with which a saint of the Menaion is sung together with it. */
  minMenaionSign: number;
}

export interface TemporalDay {
  festalPeriod: FestalPeriod | null;
  specialDays: SpecialDayId[];
  commemorations: TemporalCommemoration[];
}

/** `date` is a date rule without a weekday, the id of a special or memorial day, or `greatCanon`. */
export type TemporalRecord = Omit<TemporalCommemoration, 'gender' | 'isPlural' | 'personIds'> & {
  date: string;
};

type FeastId = FixedFeastId | 'midPentecost' | 'ascension' | 'pentecost';

type FestalPhase = Exclude<FestalPeriod['phase'], 'feast'>;

interface NameForms {
  name: string;
  shortName: string;
}

/** What an edition supplies to the temporal cycle. A title is a phase name followed by a feast name. */
interface TemporalCycleDefinition {
  records: TemporalRecord[];
  phaseNames: Record<FestalPhase, NameForms>;
  /** In the genitive. */
  feastNames: Record<FeastId, NameForms>;
  listSpecialDays: (date: LiturgicalDate) => SpecialDayId[];
  /** The `date` of the record of a memorial day that no date rule describes. */
  findMemorialDay: (date: LiturgicalDate) => string | null;
}

const FEAST_SUBJECTS: Record<FeastId, Subject> = {
  nativityOfTheotokos: 'theotokos',
  exaltation: 'cross',
  entryOfTheotokos: 'theotokos',
  nativity: 'lord',
  theophany: 'lord',
  meeting: 'lord',
  annunciation: 'theotokos',
  transfiguration: 'lord',
  dormition: 'theotokos',
  midPentecost: 'lord',
  ascension: 'lord',
  pentecost: 'lord',
};

function createFestalCommemoration(
  { phaseNames, feastNames }: TemporalCycleDefinition,
  feast: FeastId,
  phase: FestalPhase,
): TemporalCommemoration {
  const repeatsFeast = phase === 'leavetaking' && feast !== 'annunciation';
  return {
    id: `${feast.replace(/[A-Z]/g, '-$&').toLowerCase()}-${phase}`,
    title: `${phaseNames[phase].name} ${feastNames[feast].name}`,
    shortTitle: `${phaseNames[phase].shortName} ${feastNames[feast].shortName}`,
    kind: phase,
    subject: FEAST_SUBJECTS[feast],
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

function omitFestalService(commemoration: TemporalCommemoration): TemporalCommemoration {
  return isForefeastOrAfterfeast(commemoration) ? { ...commemoration, hasService: false } : commemoration;
}

export function createTemporalCycle(
  definition: TemporalCycleDefinition,
): (date: LiturgicalDate) => TemporalDay {
  const commemorationsByDate = groupByKey(
    definition.records.map((record) => ({ ...record, gender: null, isPlural: false, personIds: [] })),
    ({ date }) => date,
  );

  return (date) => {
    const festalPeriod = getFestalPeriod(date);
    const memorialDay = definition.findMemorialDay(date);
    const specialDays = definition.listSpecialDays(date);

    const keys = [...listExactDateRules(date), ...specialDays];
    if (memorialDay) keys.push(memorialDay);
    if (isGreatCanonDay(date)) keys.push('greatCanon');
    const commemorations: TemporalCommemoration[] = listGroupItems(commemorationsByDate, keys);

    if (festalPeriod && festalPeriod.phase !== 'feast') {
      commemorations.push(createFestalCommemoration(definition, festalPeriod.feast, festalPeriod.phase));
    }
    const movableAfterfeast = getMovableAfterfeast(date);
    if (movableAfterfeast)
      commemorations.push(createFestalCommemoration(definition, movableAfterfeast, 'afterfeast'));
    return {
      festalPeriod,
      specialDays,
      commemorations: isFestalServiceOmitted(date) ? commemorations.map(omitFestalService) : commemorations,
    };
  };
}
