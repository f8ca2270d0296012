import type { MenaionDay } from '../../calendar/calendarStyle';
import type { SpecialDayId } from '../../calendar/dayFacts';
import { GREAT_FEAST_DAY } from '../../calendar/greatFeastDays';
import { getWeekday, SATURDAY, SUNDAY } from '../../date/dayNumber';
import { addDays, parseIsoDate } from '../../date/isoDate';
import { FEAST_SIGN } from '../../day/dayEntry';
import { parseVerseRanges } from '../../scripture/parseVerseRanges';
import type { Celebration } from '../celebration';
import type { FixedTextId } from '../hymn';
import { findMenaionService } from '../menaion';
import { citeMenaionDay } from '../serviceDay';
import type { ServiceDay } from '../serviceDay';
import type { PlannedParagraph, PlannedReading, PlannedService, Step } from '../servicePlan';
import { createKontakion } from './kontakia';
import { listReadingSteps } from './liturgy';
import { buildPsalterOnFeastOfLord } from './psalter';
import {
  createFixedHymn,
  createHymnStep,
  createMenaionHymn,
  createParemiasStep,
  createRubrics,
} from './steps';
import { createFestalEnding, createMenaionGroup } from './stichera';
import { createTroparion } from './troparia';
import { buildAposticha, buildClosingTroparia, buildLitia, createVespersProkeimenon } from './vespers';

/** The eve of the Nativity or of Theophany: Typikon, chapter 48, 24 December and 5 January. */
export interface Eve {
  feastId: 'nativity' | 'theophany';
  menaionDay: MenaionDay;
  royalHoursId: SpecialDayId;
  /** Each Hour has a prophecy, an Epistle and a Gospel. */
  royalHours: { hour: number; psalms: number[]; readings: string[] }[];
  paremiaCount: number;
  prokeimenon: { tone: number; id: FixedTextId };
}

const EVES: Eve[] = [
  {
    feastId: 'nativity',
    menaionDay: '12-24',
    royalHoursId: 'royalHoursOfNativity',
    royalHours: [
      { hour: 1, psalms: [5, 44, 45], readings: ['MIC 5:2-4', 'HEB 1:1-12', 'MAT 1:18-25'] },
      { hour: 3, psalms: [66, 86, 50], readings: ['BAR 3:36-4:4', 'GAL 3:23-29', 'LUK 2:1-20'] },
      { hour: 6, psalms: [71, 131, 90], readings: ['ISA 7:10-16;8:1-4,9-10', 'HEB 1:10-2:3', 'MAT 2:1-12'] },
      { hour: 9, psalms: [109, 110, 85], readings: ['ISA 9:6-7', 'HEB 2:11-18', 'MAT 2:13-23'] },
    ],
    paremiaCount: 8,
    prokeimenon: { tone: 1, id: 'theLordSaidToMe' },
  },
  {
    feastId: 'theophany',
    menaionDay: '01-05',
    royalHoursId: 'royalHoursOfTheophany',
    royalHours: [
      { hour: 1, psalms: [5, 22, 26], readings: ['ISA 35:1-10', 'ACT 13:25-32', 'MAT 3:1-11'] },
      { hour: 3, psalms: [28, 41, 50], readings: ['ISA 1:16-20', 'ACT 19:1-8', 'MRK 1:1-8'] },
      { hour: 6, psalms: [73, 76, 90], readings: ['ISA 12:3-6', 'ROM 6:3-11', 'MRK 1:9-15'] },
      { hour: 9, psalms: [92, 113, 85], readings: ['ISA 49:8-15', 'TIT 2:11-14;3:4-7', 'MAT 3:13-17'] },
    ],
    paremiaCount: 13,
    prokeimenon: { tone: 3, id: 'theLordIsMyLight' },
  },
];

/** The eve that belongs to the day's festal period. */
export function findEve({ feast }: ServiceDay): Eve | undefined {
  return EVES.find(({ feastId }) => feastId === feast?.greatFeastId);
}

function createReading(notation: string): PlannedReading {
  return { verseRanges: parseVerseRanges(notation), pericopeNumber: null, label: null };
}

export function buildRoyalHours(day: ServiceDay, forefeast: Celebration, eve: Eve): PlannedService {
  const hymns = createHymnStep('atEachHour', createTroparion(forefeast), createKontakion(day, forefeast));
  return {
    id: 'royalHours',
    paragraphs: [
      { steps: [...createRubrics('royalHours'), hymns], citation: citeMenaionDay(eve.menaionDay) },
      ...eve.royalHours.map(({ hour, psalms, readings }): PlannedParagraph => ({
        steps: [{ type: 'royalHour', hour, psalms, readings: readings.map(createReading) }],
      })),
      { steps: createRubrics('typika') },
    ],
  };
}

/** Vespers of the feast, served on the day of the eve: with the Liturgy of Saint Basil, or alone at a weekend. */
export function buildVespersOfFeast(day: ServiceDay, eve: Eve): PlannedService {
  const { facts, usage } = day;
  const menaionDay = GREAT_FEAST_DAY[eve.feastId];
  const book = findMenaionService(usage.menaion, facts.menaionDate.month, menaionDay) ?? {};
  const feast: Celebration = { source: 'feast', rank: FEAST_SIGN.twelveGreat, book };
  const feastWeekday = getWeekday(parseIsoDate(facts.date) + 1);
  const hasLiturgy = facts.liturgyType === 'basil';
  const readingsService = hasLiturgy ? 'liturgy' : 'vespers';

  const slot = 'lordIHaveCried';
  const stichera: Step = {
    type: 'stichera',
    slot,
    groups: [createMenaionGroup(feast, slot, 8)],
    ...createFestalEnding(feast, slot),
  };
  const eveningProkeimenon = createVespersProkeimenon(
    feastWeekday,
    feastWeekday === SATURDAY ? eve.feastId : null,
  );
  const liturgySteps = [
    ...createRubrics('liturgyAfterVespers'),
    createHymnStep('insteadOfItIsTrulyMeet', createFixedHymn('allCreationRejoices')),
    createHymnStep(undefined, {
      kind: 'communionHymn',
      text: { table: 'weekday', id: 'communionHymn', weekday: SUNDAY },
    }),
  ];
  return {
    id: hasLiturgy ? 'vesperalLiturgy' : 'vespersOfFeast',
    paragraphs: [
      {
        steps: [buildPsalterOnFeastOfLord(feastWeekday)],
        citation: citeMenaionDay(menaionDay),
      },
      { steps: [stichera] },
      {
        steps: [
          ...createRubrics('entranceWithGospel'),
          createHymnStep(undefined, eveningProkeimenon),
          createParemiasStep(day, 'feast', eve.paremiaCount),
        ],
      },
      {
        steps: [
          ...(hasLiturgy ? createRubrics('trisagion') : []),
          createHymnStep(undefined, {
            kind: 'prokeimenon',
            tone: eve.prokeimenon.tone,
            ...createFixedHymn(eve.prokeimenon.id),
          }),
          ...listReadingSteps(day, readingsService, 'apostle'),
          ...listReadingSteps(day, readingsService, 'gospel'),
        ],
      },
      { steps: hasLiturgy ? liturgySteps : [] },
      { steps: eve.feastId === 'theophany' ? createRubrics('greatBlessingOfWater') : [] },
      {
        steps: [
          {
            type: 'hymns',
            slot: 'afterDismissal',
            hymns: [createTroparion(feast)],
            bothNow: createMenaionHymn('kontakion', feast, book.kontakion),
          },
        ],
      },
    ],
  };
}

/** On the feast itself Vespers has already been served, and the vigil begins with Great Compline. */
export function buildEveningOfFeast(day: ServiceDay, feast: Celebration): PlannedService[] {
  const { date, menaionDate } = day.facts;
  const reference: Step = {
    type: 'vespersOnEve',
    date: addDays(date, -1),
    menaionDate: { ...menaionDate, day: menaionDate.day - 1 },
  };
  return [
    { id: 'anticipatedVespers', paragraphs: [{ steps: [reference] }] },
    {
      id: 'greatCompline',
      paragraphs: [
        { steps: createRubrics('greatCompline'), citation: day.citation },
        { steps: [createHymnStep('afterFirstTrisagion', createTroparion(feast))] },
        { steps: [createHymnStep('afterSecondTrisagion', createKontakion(day, feast))] },
        { steps: [buildLitia(day)] },
        { steps: [buildAposticha(day)] },
        buildClosingTroparia(day),
      ],
    },
  ];
}
