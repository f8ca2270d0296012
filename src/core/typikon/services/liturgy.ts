import type { MenaionDay } from '../../calendar/calendarStyle';
import type { SpecialDayId } from '../../calendar/dayFacts';
import type { Weekday } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { Celebration } from '../celebration';
import { GREAT_FEASTS } from '../greatFeasts';
import type { FeastTextId, Hymn, Source } from '../hymn';
import { listAllCelebrations, listPolyeleosCelebrations } from '../serviceDay';
import type { ServiceDay } from '../serviceDay';
import type { PlannedParagraph, PlannedService, RubricId, Step } from '../servicePlan';
import { buildAntiphons } from './antiphons';
import { buildEntranceHymns } from './entranceHymns';
import {
  createFixedHymn,
  createHymnStep,
  createMenaionHymn,
  createRubrics,
  getWeekTone,
  listReadings,
  selectByTone,
} from './steps';

/** The prokeimenon, Alleluia verses and communion hymn of one source. */
export interface Propers {
  source: Source;
  prokeimenon: Hymn;
  communionHymn: Hymn;
}

/** Typikon, chapter 55. */
const WEEKDAY_PROKEIMENON_TONES: Partial<Record<Weekday, number>> = { 1: 4, 2: 7, 3: 3, 4: 8, 5: 7, 6: 8 };

/** These Sundays take the prokeimenon of a fixed tone, whatever the tone of the week (chapter 48). */
const SPECIAL_SUNDAY_PROKEIMENON_TONES: Partial<Record<SpecialDayId, number>> = {
  sundayBeforeExaltation: 6,
  sundayBeforeTheophany: 6,
  sundayAfterTheophany: 1,
};

const RITES_AFTER_LITURGY: Record<MenaionDay, RubricId[]> = {
  '01-06': ['greatBlessingOfWater'],
  '08-01': ['lesserBlessingOfWater'],
  '08-06': ['blessingOfFruit'],
};

/** A text of the great feast, from the feast itself to its leavetaking. */
function findFestalText({ feast }: ServiceDay, id: FeastTextId): Hymn | undefined {
  if (!feast?.greatFeastId || feast.phase === 'forefeast') return undefined;
  return { text: { table: 'feast', id, feast: feast.greatFeastId } };
}

export function createDayPropers(day: ServiceDay): Propers {
  const { weekday } = day.facts;
  const communionHymn: Hymn = { text: { table: 'weekday', id: 'communionHymn', weekday } };
  if (day.isSunday) {
    const [fixedTone] = day.facts.specialDays.flatMap((id) => SPECIAL_SUNDAY_PROKEIMENON_TONES[id] ?? []);
    return {
      source: fixedTone ? 'weekday' : 'resurrection',
      prokeimenon: selectByTone('liturgyProkeimenon', fixedTone ?? getWeekTone(day)),
      communionHymn,
    };
  }
  const prokeimenon: Hymn = {
    tone: WEEKDAY_PROKEIMENON_TONES[weekday],
    text: { table: 'weekday', id: 'liturgyProkeimenon', weekday },
  };
  return { source: 'weekday', prokeimenon, communionHymn };
}

function hasPropers(day: ServiceDay, celebration: Celebration): boolean {
  const { prokeimenon } = celebration.book;
  if (prokeimenon !== undefined) return prokeimenon !== null;
  return celebration === day.feast || celebration.rank >= FEAST_SIGN.sixStichera;
}

/** Two at most. A feast or a polyeleos displaces the weekday's, which on Saturday follow the saint's (chapter 12). */
function listPropers(day: ServiceDay): Propers[] {
  const owners = listAllCelebrations(day).filter((celebration) => hasPropers(day, celebration));
  const menaionPropers = owners.map((owner): Propers => {
    const festalText = owner === day.feast ? findFestalText(day, 'communionHymn') : undefined;
    return {
      source: owner.source,
      prokeimenon: createMenaionHymn('prokeimenon', owner, owner.book.prokeimenon),
      communionHymn: festalText ?? { incipit: owner.book.communionHymn?.incipit },
    };
  });
  const hasSundayPropers = day.isSunday && !day.facts.specialDays.includes('sundayAfterExaltation');
  const isWeekdayOmitted =
    !hasSundayPropers && owners.some((owner) => owner === day.feast || day.hasPolyeleos);
  const principal = menaionPropers.find(
    ({ source }) => day.typikonCase.principal === 'saint' && source === day.saints[0]?.source,
  );
  if (isWeekdayOmitted) return principal ? [principal] : menaionPropers.slice(0, 2);
  const second = principal ? [principal] : menaionPropers.slice(0, 1);
  return day.isSaturday ? [...second, createDayPropers(day)] : [createDayPropers(day), ...second];
}

function listEntranceSteps(day: ServiceDay): Step[] {
  const isMeeting = day.isGreatFeast && day.feast?.greatFeastId === 'meeting';
  const hasFestalEntrance = isMeeting || (day.feast?.subject === 'lord' && !day.isSunday);
  const slot = day.isGreatFeast ? 'entranceVerse' : 'entranceRefrain';
  const hymn = findFestalText(day, slot);
  return hasFestalEntrance && hymn ? [createHymnStep(slot, hymn)] : [];
}

function createTrisagionStep({ feast, isGreatFeast }: ServiceDay): Step {
  const replacement =
    isGreatFeast && feast?.greatFeastId && GREAT_FEASTS[feast.greatFeastId].trisagionReplacement;
  return replacement
    ? createHymnStep('insteadOfTrisagion', createFixedHymn(replacement))
    : { type: 'rubric', id: 'trisagion' };
}

function createHymnToTheotokos(day: ServiceDay): Step {
  const irmos = findFestalText(day, 'ninthIrmos');
  if (irmos) return createHymnStep('insteadOfItIsTrulyMeet', { kind: 'irmos', source: 'feast', ...irmos });
  if (day.facts.liturgyType === 'basil')
    return createHymnStep('insteadOfItIsTrulyMeet', createFixedHymn('allCreationRejoices'));
  return createHymnStep('hymnToTheotokos', createFixedHymn('itIsTrulyMeet'));
}

export function listReadingSteps(
  day: ServiceDay,
  service: 'vespers' | 'liturgy',
  kind: 'apostle' | 'gospel',
): Step[] {
  const readings = listReadings(day, service).filter((reading) => reading.kind === kind);
  return readings.length > 0 ? [{ type: 'readings', kind, readings }] : [];
}

/** A polyeleos saint has proper readings even where the calendar does not list them. */
function listMissingReadingSteps(day: ServiceDay, propers: Propers[]): Step[] {
  const listedIds = listReadings(day, 'liturgy').map(({ commemorationId }) => commemorationId);
  const sources = listPolyeleosCelebrations(day)
    .filter(({ commemorationId }) => commemorationId !== undefined && !listedIds.includes(commemorationId))
    .map(({ source }) => source)
    .filter((source) => propers.some((proper) => proper.source === source));
  return sources.length > 0 ? [{ type: 'sources', id: 'apostleAndGospel', sources }] : [];
}

/** From the Trisagion to the communion hymn. */
export function listParagraphsAfterEntrance(day: ServiceDay, propers: Propers[]): PlannedParagraph[] {
  const createStep = (kind: 'prokeimenon' | 'communionHymn') =>
    createHymnStep(undefined, ...propers.map((proper) => ({ ...proper[kind], kind, source: proper.source })));
  return [
    { steps: [createTrisagionStep(day)] },
    { steps: [createStep('prokeimenon')] },
    { steps: listReadingSteps(day, 'liturgy', 'apostle') },
    { steps: [{ type: 'sources', id: 'alleluiaVerses', sources: propers.map(({ source }) => source) }] },
    { steps: [...listReadingSteps(day, 'liturgy', 'gospel'), ...listMissingReadingSteps(day, propers)] },
    { steps: [createHymnToTheotokos(day)] },
    { steps: [createStep('communionHymn')] },
  ];
}

export function buildLiturgy(day: ServiceDay): PlannedService {
  return {
    id: day.facts.liturgyType === 'basil' ? 'liturgyOfBasil' : 'liturgyOfChrysostom',
    paragraphs: [
      { steps: [buildAntiphons(day)], citation: { chapter: 21 } },
      { steps: listEntranceSteps(day) },
      ...buildEntranceHymns(day),
      ...listParagraphsAfterEntrance(day, listPropers(day)),
      { steps: createRubrics(...(RITES_AFTER_LITURGY[day.menaionDay] ?? [])) },
    ],
  };
}
