import type { MenaionDay } from '../calendar/calendarStyle';
import { formatMenaionDay } from '../calendar/calendarStyle';
import type { Commemoration, CommemorationKind } from '../calendar/commemoration';
import { listServedCommemorations } from '../calendar/dayFacts';
import type { DayFacts, FestalPeriod, FixedFeastId, SpecialDayId } from '../calendar/dayFacts';
import { GREAT_FEAST_DAY } from '../calendar/greatFeastDays';
import { FEAST_SIGN } from '../day/dayEntry';
import { GREAT_FEASTS } from './greatFeasts';
import type { FixedSource, Source } from './hymn';
import { findMenaionService } from './menaion';
import type { MenaionService } from './menaion';
import type { Usage } from './usage';

/** One of the Menaion services that are combined on a day. */
export interface Celebration {
  source: Source;
  /** A value of `FEAST_SIGN`. */
  rank: number;
  book: MenaionService;
  /** Absent for a festal period and for the fathers of a special Sunday. */
  commemorationId?: string;
}

export interface FeastCelebration extends Celebration {
  /** `lesser` is a feast of the Lord or the Theotokos outside the periods of the great feasts. */
  phase: FestalPeriod['phase'] | 'lesser';
  subject: 'lord' | 'theotokos';
  greatFeastId: FixedFeastId | null;
}

export interface Celebrations {
  /** Its hymns take the position of the theotokia. */
  feast: FeastCelebration | null;
  saints: Celebration[];
}

/** The other kinds name the day itself, which `festalPeriod` and `specialDays` describe. */
const KINDS_WITH_OWN_SERVICE: CommemorationKind[] = ['feast', 'saint', 'synaxis', 'icon', 'event'];

const SPECIAL_SUNDAY_SOURCES: Partial<Record<SpecialDayId, FixedSource>> = {
  sundayOfSixCouncils: 'fathers',
  sundayOfSeventhCouncil: 'fathers',
  sundayOfForefathers: 'forefathers',
  sundayBeforeNativity: 'fathers',
  sundayAfterNativity: 'kinsmenOfTheLord',
};

/** The one-day forefeasts and afterfeasts of lesser feasts. Their hymns precede the saint's like another saint's. */
const ONE_DAY_PERIOD_SOURCES: Record<MenaionDay, FixedSource> = {
  '06-25': 'forerunner',
  '06-30': 'peterAndPaul',
  '07-31': 'cross',
};

const PHASE_RANKS: Record<FestalPeriod['phase'], number> = {
  forefeast: FEAST_SIGN.none,
  feast: FEAST_SIGN.twelveGreat,
  afterfeast: FEAST_SIGN.none,
  leavetaking: FEAST_SIGN.doxology,
};

/** The fallback when the calendar names no served saint; the instructions then refer to the Menaion. */
const SAINT_OF_THE_DAY: Celebration = {
  source: { subject: 'other', gender: 'male', isPlural: false, label: null, position: null },
  rank: FEAST_SIGN.none,
  book: {},
};

export function hasOwnService({ kind, subject, feastSign }: Commemoration): boolean {
  // A commemoration of the Lord without a sign, such as the eve of a feast, only names the day.
  if (subject === 'lord' && feastSign === FEAST_SIGN.none) return false;
  const isSundayOfLocalSaints = kind === 'sunday' && feastSign >= FEAST_SIGN.polyeleos;
  return (
    (isSundayOfLocalSaints || KINDS_WITH_OWN_SERVICE.includes(kind)) && feastSign < FEAST_SIGN.twelveGreat
  );
}

function getMenaionService(facts: DayFacts, usage: Usage, key: string): MenaionService {
  return findMenaionService(usage.menaion, facts.menaionDate.month, key) ?? {};
}

function getPeriodFeast(facts: DayFacts, usage: Usage): FeastCelebration | null {
  if (!facts.festalPeriod) return null;
  const { feast: greatFeastId, phase } = facts.festalPeriod;
  const { subject, canonCounts } = GREAT_FEASTS[greatFeastId];
  const feastBook = getMenaionService(facts, usage, GREAT_FEAST_DAY[greatFeastId]);
  const dayBook = getMenaionService(facts, usage, formatMenaionDay(facts.menaionDate));
  const { troparion, kontakion, prokeimenon } = feastBook;
  const books: Record<FestalPeriod['phase'], MenaionService> = {
    forefeast: { ...dayBook, prokeimenon: null },
    feast: { ...feastBook, canonCounts },
    afterfeast: facts.specialDays.includes('sundayAfterNativity')
      ? { ...dayBook, ...feastBook, sessionalHymn: dayBook.sessionalHymn, hasHypakoe: false }
      : { ...dayBook, troparion, kontakion, prokeimenon },
    leavetaking: feastBook,
  };
  return {
    source: phase === 'forefeast' ? 'forefeast' : 'feast',
    rank: PHASE_RANKS[phase],
    book: { ...books[phase], hasTwoCanons: canonCounts.length === 2 },
    phase,
    subject,
    greatFeastId,
  };
}

function listSpecialSundayFathers(facts: DayFacts, usage: Usage): Celebration[] {
  return facts.specialDays.flatMap((id) => {
    const source = SPECIAL_SUNDAY_SOURCES[id];
    if (!source) return [];
    // A calendar may list Joseph, David and James as a commemoration beside their Sunday.
    const kinsmen = listServedCommemorations(facts).find(
      ({ subject }) => source === 'kinsmenOfTheLord' && subject === 'righteous',
    );
    return [
      {
        source,
        rank: FEAST_SIGN.doxology,
        book: getMenaionService(facts, usage, id),
        commemorationId: kinsmen?.id,
      },
    ];
  });
}

function listOneDayPeriods(facts: DayFacts, usage: Usage, served: Commemoration[]): Celebration[] {
  const menaionDay = formatMenaionDay(facts.menaionDate);
  const source = ONE_DAY_PERIOD_SOURCES[menaionDay];
  if (!source || served.some(({ feastSign }) => feastSign >= FEAST_SIGN.polyeleos)) return [];
  return [{ source, rank: FEAST_SIGN.none, book: getMenaionService(facts, usage, menaionDay) }];
}

function isFeastOfLordOrTheotokos({ subject }: Commemoration): boolean {
  return subject === 'lord' || subject === 'cross' || subject === 'theotokos';
}

function createCelebration(
  commemoration: Commemoration,
  book: MenaionService,
  served: Commemoration[],
): Celebration {
  const { id, subject, gender, isPlural, feastSign } = commemoration;
  const sameClass = served.filter(
    (other) => other.subject === subject && other.gender === gender && other.isPlural === isPlural,
  );
  const isAmbiguous = sameClass.length > 1;
  const label = (served.length > 1 ? book.name : undefined) ?? book.label ?? null;
  const position = sameClass[0] === commemoration ? 'first' : 'second';
  return {
    source: { subject, gender, isPlural, label, position: isAmbiguous && label === null ? position : null },
    rank: feastSign,
    book,
    commemorationId: id,
  };
}

/** Sorts the served commemorations into the `feast` and `saints` roles of the case tables. */
export function listCelebrations(facts: DayFacts, usage: Usage): Celebrations {
  const commemorations = listServedCommemorations(facts).filter(hasOwnService);
  const convertToCelebration = (commemoration: Commemoration) =>
    createCelebration(commemoration, getMenaionService(facts, usage, commemoration.id), commemorations);

  const periodFeast = getPeriodFeast(facts, usage);
  const lesserFeast = periodFeast ? undefined : commemorations.find(isFeastOfLordOrTheotokos);
  const saints = [
    ...listSpecialSundayFathers(facts, usage),
    ...listOneDayPeriods(facts, usage, commemorations),
    ...commemorations.filter((commemoration) => commemoration !== lesserFeast).map(convertToCelebration),
  ];
  if (!lesserFeast) return { feast: periodFeast, saints: saints.length > 0 ? saints : [SAINT_OF_THE_DAY] };
  const subject = lesserFeast.subject === 'theotokos' ? 'theotokos' : 'lord';
  return {
    feast: { ...convertToCelebration(lesserFeast), phase: 'lesser', subject, greatFeastId: null },
    saints,
  };
}
