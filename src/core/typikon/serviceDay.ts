import type { MenaionDay } from '../calendar/calendarStyle';
import { formatMenaionDay, splitMenaionDay } from '../calendar/calendarStyle';
import type { DayFacts } from '../calendar/dayFacts';
import { SATURDAY, SUNDAY } from '../date/dayNumber';
import { FEAST_SIGN } from '../day/dayEntry';
import { countSaints, findCase } from './cases/findCase';
import type { Role, Shares, TypikonCase } from './cases/typikonCase';
import { listCelebrations } from './celebration';
import type { Celebration, Celebrations } from './celebration';
import type { Source } from './hymn';
import type { Citation } from './servicePlan';
import type { Usage } from './usage';

/** One order of one day after its case is found: the input of each service's builder. */
export interface ServiceDay extends Celebrations {
  facts: DayFacts;
  usage: Usage;
  menaionDay: MenaionDay;
  /** With the Menaion's own counts applied. */
  typikonCase: TypikonCase;
  citation: Citation;
  /** A value of `FEAST_SIGN`. */
  rank: number;
  /** Whether the resurrection service is sung; a great feast of the Lord displaces it. */
  isSunday: boolean;
  isSaturday: boolean;
  isGreatFeast: boolean;
  hasGreatDoxology: boolean;
  /** Of a feast or a saint; the seasonal polyeleos of Sundays does not count. */
  hasPolyeleos: boolean;
  hasVigil: boolean;
}

export interface Share {
  source: Source;
  celebration: Celebration | null;
  count: number;
}

function applyMenaionCounts(
  typikonCase: TypikonCase,
  { feast, saints }: Celebrations,
  usage: Usage,
): TypikonCase {
  const celebration = feast ?? saints[0];
  if (!typikonCase.usesMenaionCounts || !celebration) return typikonCase;
  const role: Role = feast ? 'feast' : 'saint';
  const usualCount = celebration.rank === FEAST_SIGN.polyeleos ? usage.polyeleosSticheronCount : undefined;
  const { sticheronCount = usualCount, canonCounts } = celebration.book;
  const ownCanons = canonCounts?.map((count): Shares[number] => [role, count]);
  return {
    ...typikonCase,
    stichera: sticheronCount ? [[role, sticheronCount]] : typikonCase.stichera,
    canons: ownCanons ?? typikonCase.canons,
    canonsWithDedication: ownCanons ?? typikonCase.canonsWithDedication,
  };
}

function reduceToKontakion(saint: Celebration): Celebration {
  const noStichera = { tones: [], glory: null };
  return {
    ...saint,
    rank: FEAST_SIGN.doxology,
    book: {
      ...saint.book,
      lordIHaveCried: noStichera,
      aposticha: noStichera,
      praises: noStichera,
      troparion: null,
      hasExapostilarion: false,
      hasBeatitudes: false,
    },
  };
}

export function citeMenaionDay(menaionDay: MenaionDay): Citation {
  return { chapter: 48, menaionDate: splitMenaionDay(menaionDay) };
}

/** Saints for whom the case has no role are left out: the Typikon moves them to Compline or to another day. */
export function createServiceDay(facts: DayFacts, usage: Usage): ServiceDay {
  const candidates = listCelebrations(facts, usage);
  const typikonCase = findCase(facts, candidates);
  const { chapter, printedUnder, isAnalogy } = typikonCase;
  const menaionDay = formatMenaionDay(facts.menaionDate);
  const { feast } = candidates;
  const saints = candidates.saints
    .slice(0, countSaints(typikonCase))
    .map((saint) => (typikonCase.isSaintKontakionOnly ? reduceToKontakion(saint) : saint));
  const rank = typikonCase.rank ?? Math.max(feast?.rank ?? 0, ...saints.map((saint) => saint.rank));
  const isGreatFeast = feast?.phase === 'feast';
  const isSunday = facts.weekday === SUNDAY && !(isGreatFeast && feast.subject === 'lord');
  return {
    facts,
    usage,
    feast,
    saints,
    menaionDay,
    typikonCase: applyMenaionCounts(typikonCase, candidates, usage),
    citation: { ...(chapter === 48 ? citeMenaionDay(printedUnder ?? menaionDay) : { chapter }), isAnalogy },
    rank,
    isSunday,
    isSaturday: facts.weekday === SATURDAY,
    isGreatFeast,
    hasGreatDoxology: isSunday || rank >= FEAST_SIGN.doxology,
    hasPolyeleos: rank >= FEAST_SIGN.polyeleos,
    hasVigil: rank >= FEAST_SIGN.vigil || (isSunday && usage.servesVigil),
  };
}

export function resolveShares({ feast, saints }: ServiceDay, shares: Shares): Share[] {
  return shares.flatMap(([role, count]): Share[] => {
    if (role !== 'feast' && role !== 'saint' && role !== 'secondSaint')
      return [{ source: role, celebration: null, count }];
    const celebration = { feast, saint: saints[0], secondSaint: saints[1] }[role];
    return celebration ? [{ source: celebration.source, celebration, count }] : [];
  });
}

/** The feast, if there is one, and then the saints. */
export function listAllCelebrations({ feast, saints }: ServiceDay): Celebration[] {
  return feast ? [feast, ...saints] : saints;
}

/** The saints for whom `hasHymn` holds. A festive weekday has no other source, so its first saint always counts. */
export function listSaintsWithHymn(
  day: ServiceDay,
  hasHymn: (saint: Celebration) => boolean | undefined,
): Celebration[] {
  const isOnlySource = day.hasGreatDoxology && !day.isSunday && !day.feast;
  const saints = day.saints.filter(hasHymn);
  return isOnlySource && saints.length === 0 ? day.saints.slice(0, 1) : saints;
}

export function listPolyeleosCelebrations(day: ServiceDay): Celebration[] {
  const celebrations = listAllCelebrations(day).filter(
    ({ rank }) => day.hasPolyeleos && rank >= FEAST_SIGN.polyeleos,
  );
  const principal = celebrations.find(
    (celebration) => day.typikonCase.principal === 'saint' && celebration === day.saints[0],
  );
  return principal ? [principal] : celebrations;
}
