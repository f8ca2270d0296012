import { isWednesdayOrFriday } from '../../calendar/liturgicalDate';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { Celebration } from '../celebration';
import type { Ending, FixedSource, Hymn, Source } from '../hymn';
import type { SticheraSlot } from '../menaion';
import type { ServiceDay } from '../serviceDay';
import type { SticheraGroup } from '../servicePlan';
import { createMenaionHymn } from './steps';

export function createOctoechosGroup({ facts }: ServiceDay, source: Source, count?: number): SticheraGroup {
  return { source, tones: facts.tone === null ? 'unknown' : [facts.tone], count };
}

export function createMenaionGroup(
  { source, book }: Celebration,
  slot: SticheraSlot,
  count?: number,
): SticheraGroup {
  const tones = book[slot]?.tones;
  return { source, tones: tones?.length ? tones : 'unknown', count };
}

/** The weekday aposticha, followed by the stichera that some saints add to them. */
export function listDailyApostichaGroups(day: ServiceDay, slot: SticheraSlot): SticheraGroup[] {
  const additions = day.saints.flatMap(({ source, book }): SticheraGroup[] => {
    const sticheron = book[slot]?.addedSticheron;
    return sticheron
      ? [{ source, tones: sticheron.tone ? [sticheron.tone] : 'unknown', isSingle: true }]
      : [];
  });
  return [createOctoechosGroup(day, day.isSaturday ? 'octoechosMartyrs' : 'octoechos'), ...additions];
}

/** Undefined when it is not known. A service with the Great Doxology has its own aposticha and Praises. */
export function hasOwnStichera({ book, rank }: Celebration, slot: SticheraSlot): boolean | undefined {
  const tones = book[slot]?.tones;
  if (tones) return tones.length > 0;
  return rank >= (slot === 'litia' ? FEAST_SIGN.vigil : FEAST_SIGN.doxology) || undefined;
}

/** The doxastikon of the first saint who has one. A ranked saint always has one at "Lord, I have cried". */
export function findSaintGlory({ saints }: ServiceDay, slot: SticheraSlot): Hymn | undefined {
  const certainRank = slot === 'lordIHaveCried' ? FEAST_SIGN.sixStichera : FEAST_SIGN.doxology;
  const candidates = saints.filter(({ book }) => book[slot]?.glory !== null);
  const certainSaint = candidates.find(({ book, rank }) => book[slot]?.glory ?? rank >= certainRank);
  const saint = certainSaint ?? candidates[0];
  return (
    saint && { ...createMenaionHymn('sticheron', saint, saint.book[slot]?.glory), isUncertain: !certainSaint }
  );
}

export function createFestalEnding(feast: Celebration, slot: SticheraSlot, saintGlory?: Hymn): Ending {
  const { glory, bothNow } = feast.book[slot] ?? {};
  return {
    glory: saintGlory ?? (glory ? createMenaionHymn('sticheron', feast, glory) : undefined),
    bothNow: createMenaionHymn('sticheron', feast, bothNow),
  };
}

/** On Wednesday and Friday a service without the Great Doxology has stavrotheotokia. */
export function isDayOfTheCross({ facts, hasGreatDoxology }: ServiceDay): boolean {
  return !hasGreatDoxology && isWednesdayOrFriday(facts);
}

/** The theotokion that `source` prints after the hymns. */
export function createPrintedTheotokion(day: ServiceDay, source: FixedSource): Hymn {
  return { kind: isDayOfTheCross(day) ? 'stavrotheotokion' : 'theotokion', source };
}

/** After a doxastikon the theotokion takes its tone; without one it comes from `source`, as do the stichera. */
export function createDailyEnding(day: ServiceDay, glory: Hymn | undefined, source: FixedSource): Ending {
  if (!glory) return { bothNow: createPrintedTheotokion(day, source) };
  return {
    glory,
    bothNow: { kind: isDayOfTheCross(day) ? 'dailyStavrotheotokion' : 'dailyTheotokion', tone: 'preceding' },
  };
}
