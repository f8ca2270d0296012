import { SATURDAY } from '../../date/dayNumber';
import type { Hymn, HymnSequence } from '../hymn';
import type { ServiceDay } from '../serviceDay';
import type { PlannedParagraph, PlannedService, Step } from '../servicePlan';
import { buildAfterThirdOde, listCanonParagraphs } from './canon';
import { createDayPropers, listParagraphsAfterEntrance } from './liturgy';
import type { Propers } from './liturgy';
import { buildVespersPsalter, listMatinsKathismata } from './psalter';
import { createFixedHymn, createHymnStep, createRubrics } from './steps';
import { createOctoechosGroup } from './stichera';
import { buildLordIHaveCried, createVespersProkeimenon } from './vespers';

const ALL_SAINTS_TROPARION: Hymn = {
  kind: 'troparion',
  tone: 2,
  text: { table: 'weekday', id: 'troparion', weekday: SATURDAY },
};
const TROPARIA: HymnSequence = {
  hymns: [ALL_SAINTS_TROPARION],
  glory: createFixedHymn('rememberLord'),
  bothNow: createFixedHymn('holyMother'),
};
const KONTAKION: Hymn = { kind: 'kontakion', tone: 8, ...createFixedHymn('withTheSaints') };
const OCTOECHOS_THEOTOKION: Hymn = { kind: 'theotokion', source: 'octoechos' };
const PROPERS_OF_THE_DEPARTED: Propers = {
  source: 'departed',
  prokeimenon: { tone: 6, ...createFixedHymn('theirSoulsShallDwell') },
  communionHymn: createFixedHymn('blessedAreTheChosen'),
};

function listClosingParagraphs(day: ServiceDay, slot: 'aposticha' | 'matinsAposticha'): PlannedParagraph[] {
  return [
    {
      steps: [
        {
          type: 'stichera',
          slot,
          groups: [createOctoechosGroup(day, 'octoechos')],
          bothNow: OCTOECHOS_THEOTOKION,
        },
      ],
    },
    { steps: [{ type: 'hymns', slot: 'afterTrisagion', ...TROPARIA }] },
  ];
}

function buildMemorialVespers(day: ServiceDay, previousDay: ServiceDay | null): PlannedService {
  return {
    id: 'vespers',
    paragraphs: [
      { steps: [buildVespersPsalter(day, previousDay)] },
      buildLordIHaveCried(day),
      {
        steps: [
          ...createRubrics('noEntrance'),
          createHymnStep(undefined, createVespersProkeimenon(SATURDAY)),
        ],
      },
      ...listClosingParagraphs(day, 'aposticha'),
    ],
  };
}

function buildMemorialMatins(day: ServiceDay): PlannedService {
  const praises: Step = {
    type: 'stichera',
    slot: 'praises',
    groups: [createOctoechosGroup(day, 'octoechosMartyrs', 4)],
    glory: { kind: 'sticheron', source: 'departed' },
    bothNow: OCTOECHOS_THEOTOKION,
  };
  const exapostilarion: Step = {
    type: 'hymns',
    hymns: [{ kind: 'exapostilarion', source: 'octoechos' }],
    bothNow: OCTOECHOS_THEOTOKION,
  };
  return {
    id: 'matins',
    paragraphs: [
      {
        steps: [
          {
            type: 'hymns',
            slot: 'alleluia',
            ...TROPARIA,
            hymns: [{ ...ALL_SAINTS_TROPARION, repeatCount: 2 }],
          },
        ],
      },
      {
        steps: [
          { type: 'kathismata', numbers: listMatinsKathismata(day) },
          ...createRubrics('memorialKathisma', 'psalm50'),
        ],
      },
      ...listCanonParagraphs(day),
      { steps: createRubrics('dailyKatavasia') },
      { steps: [buildAfterThirdOde(day, [])] },
      {
        steps: [
          ...createRubrics('memorialLitany'),
          createHymnStep(undefined, { ...KONTAKION, kind: 'kontakionAndIkos' }),
        ],
      },
      { steps: createRubrics('magnificat') },
      { steps: [...createRubrics('itIsTrulyMeetAfterCanon'), exapostilarion] },
      { steps: [praises] },
      { steps: createRubrics('dailyDoxology') },
      ...listClosingParagraphs(day, 'matinsAposticha'),
    ],
  };
}

function buildMemorialLiturgy(day: ServiceDay): PlannedService {
  const entranceHymns: Step = {
    type: 'hymns',
    slot: 'afterEntrance',
    hymns: [ALL_SAINTS_TROPARION, { kind: 'troparion', ...createFixedHymn('rememberLord') }],
    glory: KONTAKION,
    bothNow: createFixedHymn('wallAndHaven'),
  };
  return {
    id: 'liturgyOfChrysostom',
    paragraphs: [
      { steps: [{ type: 'beatitudes', groups: [{ source: 'octoechos', count: 6 }] }] },
      { steps: [entranceHymns] },
      ...listParagraphsAfterEntrance(day, [createDayPropers(day), PROPERS_OF_THE_DEPARTED]),
      { steps: createRubrics('memorialService') },
    ],
  };
}

/** The Saturday service with "Alleluia": Typikon, chapter 13. */
export function buildMemorialServices(day: ServiceDay, previousDay: ServiceDay | null): PlannedService[] {
  const hoursSteps: Step[] = [
    { type: 'hymns', ...TROPARIA, bothNow: undefined },
    createHymnStep(undefined, KONTAKION),
  ];
  return [
    buildMemorialVespers(day, previousDay),
    buildMemorialMatins(day),
    { id: 'hours', paragraphs: [{ steps: hoursSteps }] },
    buildMemorialLiturgy(day),
  ];
}
