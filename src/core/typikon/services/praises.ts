import { FEAST_SIGN } from '../../day/dayEntry';
import type { Celebration } from '../celebration';
import type { Hymn } from '../hymn';
import { listAllCelebrations, listSaintsWithHymn } from '../serviceDay';
import type { ServiceDay } from '../serviceDay';
import type { Step, SticheraGroup } from '../servicePlan';
import { createFixedHymn, createRubrics } from './steps';
import {
  createFestalEnding,
  createMenaionGroup,
  createOctoechosGroup,
  createPrintedTheotokion,
  findSaintGlory,
  hasOwnStichera,
} from './stichera';

export function createGospelSticheron({ facts }: ServiceDay): Hymn {
  return { kind: 'gospelSticheron', gospelNumber: facts.resurrectionGospel ?? undefined };
}

/** A day of a festal period has no Praises of its own and reuses its Matins aposticha. */
function createPraisesGroup(day: ServiceDay, celebration: Celebration, count: number): SticheraGroup {
  const reusesAposticha = celebration === day.feast && !hasOwnStichera(celebration, 'praises');
  if (!reusesAposticha) return createMenaionGroup(celebration, 'praises', count);
  return { ...createMenaionGroup(celebration, 'matinsAposticha', count), printedAt: 'matinsAposticha' };
}

/** A six-stichera saint has Praises in some services only. */
function mayHavePraises({ saints }: ServiceDay): boolean {
  return saints.some(
    (saint) => saint.rank === FEAST_SIGN.sixStichera && hasOwnStichera(saint, 'praises') === undefined,
  );
}

function buildSundayPraises(day: ServiceDay): Step[] {
  const { feast, saints, typikonCase } = day;
  const candidates = feast?.phase === 'forefeast' ? saints : listAllCelebrations(day);
  const owner = candidates.find((celebration) => hasOwnStichera(celebration, 'praises')) ?? feast;
  const groups = owner
    ? [createOctoechosGroup(day, 'resurrection', 4), createPraisesGroup(day, owner, 4)]
    : [createOctoechosGroup(day, 'resurrection', 8)];
  const ownGlory =
    findSaintGlory(day, 'praises') ?? (feast ? createFestalEnding(feast, 'praises').bothNow : undefined);
  const glory = typikonCase.principal ? ownGlory : createGospelSticheron(day);
  return [
    { type: 'stichera', slot: 'praises', groups, glory, bothNow: createFixedHymn('mostBlessed') },
    ...(!owner && mayHavePraises(day) ? createRubrics('sundayPraisesIfPrinted') : []),
  ];
}

function buildWeekdayPraises(day: ServiceDay): Step[] {
  const { feast } = day;
  const saints = listSaintsWithHymn(day, (saint) => hasOwnStichera(saint, 'praises'));
  const hasFestalPraises =
    feast &&
    (day.hasPolyeleos || hasOwnStichera(feast, 'praises') || (day.hasGreatDoxology && saints.length === 0));
  const owners = (hasFestalPraises ? [feast, ...saints] : saints).slice(0, day.hasGreatDoxology ? 2 : 1);
  if (owners.length === 0)
    return createRubrics(mayHavePraises(day) ? 'weekdayPraisesIfPrinted' : 'psalmsOfPraise');

  const sharedCount = feast?.phase === 'forefeast' && hasOwnStichera(feast, 'praises') ? 4 : 3;
  const groups = owners.map((owner) =>
    createPraisesGroup(day, owner, owners.length === 1 ? (owner.book.praises?.count ?? 4) : sharedCount),
  );
  const glory = findSaintGlory({ ...day, saints }, 'praises');
  const ending = feast
    ? createFestalEnding(feast, 'praises', glory)
    : { glory, bothNow: createPrintedTheotokion(day, 'menaion') };
  return [{ type: 'stichera', slot: 'praises', groups, ...ending }];
}

export function buildPraises(day: ServiceDay): Step[] {
  return day.isSunday ? buildSundayPraises(day) : buildWeekdayPraises(day);
}
