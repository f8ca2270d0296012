import { SATURDAY, SUNDAY } from '../../date/dayNumber';
import type { Weekday } from '../../date/dayNumber';
import type { FixedFeastId } from '../../calendar/dayFacts';
import { FEAST_SIGN } from '../../day/dayEntry';
import { hasRole } from '../cases/findCase';
import { GREAT_FEASTS } from '../greatFeasts';
import type { Ending, Hymn } from '../hymn';
import { listAllCelebrations, listPolyeleosCelebrations, resolveShares } from '../serviceDay';
import type { ServiceDay } from '../serviceDay';
import type { PlannedParagraph, PlannedService, Step, SticheraGroup } from '../servicePlan';
import { buildVespersPsalter } from './psalter';
import {
  createFixedHymn,
  createHymnStep,
  createParemiasStep,
  createRubrics,
  getWeekTone,
  selectByTone,
} from './steps';
import {
  createDailyEnding,
  createFestalEnding,
  createMenaionGroup,
  createOctoechosGroup,
  findSaintGlory,
  hasOwnStichera,
  listDailyApostichaGroups,
} from './stichera';
import { buildDismissalTroparia, buildVigilTroparia } from './troparia';

/** By the weekday that the evening begins. */
const PROKEIMENON_TONES: Record<Weekday, number> = { 0: 6, 1: 8, 2: 4, 3: 1, 4: 5, 5: 6, 6: 7 };
const GREAT_PROKEIMENON_TONE = 7;
/** The second days of the great feasts of the Lord. */
const DAYS_WITH_GREAT_PROKEIMENON = ['01-07', '08-07', '09-15', '12-26'];

/** `weekday` is the day that the evening begins; `feastId` is given when its great prokeimenon is due. */
export function createVespersProkeimenon(weekday: Weekday, feastId?: FixedFeastId | null): Hymn {
  const greatProkeimenon = feastId && GREAT_FEASTS[feastId].greatProkeimenon;
  if (greatProkeimenon) {
    return { kind: 'greatProkeimenon', tone: GREAT_PROKEIMENON_TONE, ...createFixedHymn(greatProkeimenon) };
  }
  const text = { table: 'weekday', id: 'vespersProkeimenon', weekday } as const;
  return { kind: 'prokeimenon', source: 'weekday', tone: PROKEIMENON_TONES[weekday], text };
}

/** Saturday evening keeps its own prokeimenon, so a feast on Saturday has the great one on its eve. */
function hasGreatProkeimenon({ facts, menaionDay, isGreatFeast }: ServiceDay): boolean {
  if (isGreatFeast) return facts.weekday === SATURDAY;
  return facts.weekday !== SUNDAY && DAYS_WITH_GREAT_PROKEIMENON.includes(menaionDay);
}

/** The dogmatikon of the week opens Sunday and closes Saturday, except on great feasts and around the Nativity. */
function hasDogmatikonOfWeek({ feast, isSunday, isSaturday, isGreatFeast }: ServiceDay): boolean {
  if (isGreatFeast) return false;
  const isNativity = feast?.greatFeastId === 'nativity';
  if (isSunday) return !isNativity || feast.phase === 'afterfeast';
  return isSaturday && !isNativity && feast?.greatFeastId !== 'theophany';
}

function createDogmatikon(tone: Hymn['tone']): Hymn {
  return { kind: 'dogmatikon', ...selectByTone('dogmatikon', tone) };
}

function buildLordIHaveCriedEnding(day: ServiceDay): Ending {
  const glory = findSaintGlory(day, 'lordIHaveCried');
  const festalEnding = day.feast && createFestalEnding(day.feast, 'lordIHaveCried', glory);
  if (hasDogmatikonOfWeek(day)) {
    const festalGlory = glory && !glory.isUncertain ? undefined : festalEnding?.bothNow;
    return { glory: festalGlory ?? glory, bothNow: createDogmatikon(getWeekTone(day)) };
  }
  if (festalEnding) return festalEnding;
  return day.hasGreatDoxology
    ? { glory, bothNow: createDogmatikon(glory?.tone) }
    : createDailyEnding(day, glory, 'menaion');
}

export function buildLordIHaveCried(day: ServiceDay): PlannedParagraph {
  const groups = resolveShares(day, day.typikonCase.stichera).map(
    ({ source, celebration, count }): SticheraGroup => {
      if (celebration) return createMenaionGroup(celebration, 'lordIHaveCried', count);
      return source === 'threeYouths'
        ? { source, tones: 'unknown', count }
        : createOctoechosGroup(day, source, count);
    },
  );
  return {
    steps: [{ type: 'stichera', slot: 'lordIHaveCried', groups, ...buildLordIHaveCriedEnding(day) }],
    citation: day.citation,
  };
}

function listParemias(day: ServiceDay): Step[] {
  if (!day.hasPolyeleos && !day.typikonCase.hasParemias) return [];
  const [celebration, ...others] = day.hasPolyeleos ? listPolyeleosCelebrations(day) : day.saints;
  const isShared = others.length > 0 || (day.feast?.subject === 'lord' && day.feast.phase === 'lesser');
  const source = celebration && !isShared ? celebration.source : 'menaion';
  return [createParemiasStep(day, source, 3)];
}

function createFestiveSticheraEnding(
  day: ServiceDay,
  slot: 'litia' | 'aposticha',
  glory: Hymn | undefined,
): Ending {
  if (day.feast) return createFestalEnding(day.feast, slot, glory);
  const tone = glory ? glory.tone : getWeekTone(day);
  return {
    glory,
    bothNow: { kind: 'theotokion', source: 'resurrection', ...selectByTone('apostichaTheotokion', tone) },
  };
}

export function buildLitia(day: ServiceDay): Step {
  const { feast } = day;
  const owners = listAllCelebrations(day).filter((celebration) => hasOwnStichera(celebration, 'litia'));
  const groups = owners.map((celebration) => createMenaionGroup(celebration, 'litia'));
  const glory = findSaintGlory(
    { ...day, saints: day.saints.filter((saint) => owners.includes(saint)) },
    'litia',
  );
  if (feast && feast.rank === FEAST_SIGN.none && !owners.includes(feast)) {
    // A day of a festal period has no litia of its own and reuses its aposticha.
    const borrowed: SticheraGroup = { ...createMenaionGroup(feast, 'aposticha'), printedAt: 'aposticha' };
    return {
      type: 'stichera',
      slot: 'litia',
      groups: [borrowed, ...groups],
      ...createFestalEnding(feast, 'matinsAposticha', glory),
    };
  }
  const opening: SticheraGroup[] =
    feast && owners.includes(feast) ? [] : [{ source: 'dedication', isSingle: true }];
  const ending: Ending =
    feast || glory
      ? createFestiveSticheraEnding(day, 'litia', glory)
      : { bothNow: { kind: 'theotokion', tone: 'preceding' } };
  return { type: 'stichera', slot: 'litia', groups: [...opening, ...groups], ...ending };
}

function listApostichaGroups(day: ServiceDay): SticheraGroup[] {
  if (hasRole(day.typikonCase, 'resurrection')) return [createOctoechosGroup(day, 'resurrection')];
  const festiveSaint = day.saints.find(
    (saint) => saint.rank >= FEAST_SIGN.doxology && hasOwnStichera(saint, 'aposticha'),
  );
  // In a festal period only a saint with a vigil displaces the aposticha of the feast.
  const owner =
    festiveSaint && festiveSaint.rank >= FEAST_SIGN.vigil ? festiveSaint : (day.feast ?? festiveSaint);
  return owner ? [createMenaionGroup(owner, 'aposticha')] : listDailyApostichaGroups(day, 'aposticha');
}

export function buildAposticha(day: ServiceDay): Step {
  const glory = findSaintGlory(day, 'aposticha');
  const ending =
    day.feast || day.hasGreatDoxology
      ? createFestiveSticheraEnding(day, 'aposticha', glory)
      : createDailyEnding(day, glory, 'octoechos');
  return { type: 'stichera', slot: 'aposticha', groups: listApostichaGroups(day), ...ending };
}

export function buildClosingTroparia(day: ServiceDay): PlannedParagraph {
  const sequence = day.hasVigil ? buildVigilTroparia(day) : buildDismissalTroparia(day, 'vespers');
  const blessing = day.hasVigil ? createRubrics('blessingOfLoaves') : [];
  return { steps: [{ type: 'hymns', slot: 'afterTrisagion', ...sequence }, ...blessing] };
}

export function buildVespers(day: ServiceDay, previousDay: ServiceDay | null): PlannedService {
  const paremias = listParemias(day);
  const isGreat = day.isSunday || paremias.length > 0 || hasGreatProkeimenon(day);
  const prokeimenon = createVespersProkeimenon(
    day.facts.weekday,
    hasGreatProkeimenon(day) ? day.feast?.greatFeastId : null,
  );
  return {
    id: isGreat ? 'greatVespers' : 'vespers',
    paragraphs: [
      { steps: [buildVespersPsalter(day, previousDay)] },
      buildLordIHaveCried(day),
      {
        steps: [
          ...createRubrics(isGreat ? 'entrance' : 'noEntrance'),
          createHymnStep(undefined, prokeimenon),
          ...paremias,
        ],
      },
      { steps: day.hasVigil ? [buildLitia(day)] : [] },
      { steps: [buildAposticha(day)] },
      buildClosingTroparia(day),
    ],
  };
}
