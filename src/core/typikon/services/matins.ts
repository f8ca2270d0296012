import type { MenaionDay } from '../../calendar/calendarStyle';
import { FEAST_SIGN } from '../../day/dayEntry';
import { hasRole } from '../cases/findCase';
import type { Source } from '../hymn';
import { listAllCelebrations } from '../serviceDay';
import type { ServiceDay } from '../serviceDay';
import type { PlannedParagraph, PlannedService, RubricId, Step } from '../servicePlan';
import { buildCanon } from './canon';
import { listMatinsGospelSteps, listPolyeleosSteps } from './matinsGospel';
import { buildPraises, createGospelSticheron } from './praises';
import { listMatinsKathismata } from './psalter';
import { createFixedHymn, createHymnStep, createRubrics } from './steps';
import {
  createDailyEnding,
  createFestalEnding,
  createMenaionGroup,
  findSaintGlory,
  listDailyApostichaGroups,
} from './stichera';
import { buildDismissalTroparia, buildGodIsTheLordTroparia } from './troparia';

const RITES_AFTER_DOXOLOGY: Record<MenaionDay, RubricId[]> = {
  '08-01': ['procession'],
  '09-14': ['procession', 'elevationOfTheCross'],
};

function listSessionalHymnSources(day: ServiceDay): Source[] {
  if (hasRole(day.typikonCase, 'resurrection')) return ['resurrection'];
  const owners = listAllCelebrations(day).filter(
    (celebration) =>
      celebration === day.feast ||
      celebration.rank >= (day.feast ? FEAST_SIGN.polyeleos : FEAST_SIGN.doxology),
  );
  return owners.length > 0 ? owners.map(({ source }) => source) : ['octoechos'];
}

function buildKathismata(day: ServiceDay): PlannedParagraph {
  const hasLitanies = day.feast !== null || day.hasGreatDoxology || day.isSaturday;
  return {
    steps: [
      { type: 'kathismata', numbers: listMatinsKathismata(day) },
      ...createRubrics(hasLitanies ? 'littleLitanies' : 'noLittleLitanies'),
      { type: 'sources', id: 'sessionalHymns', sources: listSessionalHymnSources(day) },
      ...(day.isSunday || day.hasPolyeleos ? [] : createRubrics('psalm50')),
    ],
    citation: { chapter: 17 },
  };
}

function listSundayEndingSteps(day: ServiceDay): Step[] {
  const isTodaySalvation = day.usage.todaySalvationTones.some((tone) => tone === day.facts.tone);
  const text = createFixedHymn(isTodaySalvation ? 'todaySalvation' : 'havingRisenFromTheTomb');
  const troparion = createHymnStep('afterDoxology', { kind: 'troparion', source: 'resurrection', ...text });
  // A doxastikon of the feast or of the fathers at the Praises defers the Gospel sticheron.
  return day.typikonCase.principal
    ? [troparion, createHymnStep('beforeFirstHour', createGospelSticheron(day))]
    : [troparion];
}

function listGreatDoxologyParagraphs(day: ServiceDay): PlannedParagraph[] {
  const troparia: Step[] = day.isSunday
    ? listSundayEndingSteps(day)
    : [{ type: 'hymns', slot: 'afterDoxology', ...buildDismissalTroparia(day, 'endOfMatins') }];
  return [
    { steps: [...createRubrics('greatDoxology'), ...troparia] },
    { steps: createRubrics(...(RITES_AFTER_DOXOLOGY[day.menaionDay] ?? [])) },
  ];
}

function listDailyDoxologyParagraphs(day: ServiceDay): PlannedParagraph[] {
  const slot = 'matinsAposticha';
  const glory = findSaintGlory(day, slot);
  const groups = day.feast ? [createMenaionGroup(day.feast, slot)] : listDailyApostichaGroups(day, slot);
  const ending = day.feast
    ? createFestalEnding(day.feast, slot, glory)
    : createDailyEnding(day, glory, 'octoechos');
  return [
    { steps: createRubrics('dailyDoxology') },
    { steps: [{ type: 'stichera', slot, groups, ...ending }] },
    { steps: [{ type: 'hymns', slot: 'afterTrisagion', ...buildDismissalTroparia(day, 'endOfMatins') }] },
  ];
}

export function buildMatins(day: ServiceDay): PlannedService {
  return {
    id: day.hasVigil && day.usage.servesVigil ? 'matinsAtVigil' : 'matins',
    paragraphs: [
      { steps: [{ type: 'hymns', slot: 'godIsTheLord', ...buildGodIsTheLordTroparia(day) }] },
      buildKathismata(day),
      { steps: listPolyeleosSteps(day) },
      { steps: listMatinsGospelSteps(day) },
      ...buildCanon(day),
      { steps: buildPraises(day) },
      ...(day.hasGreatDoxology ? listGreatDoxologyParagraphs(day) : listDailyDoxologyParagraphs(day)),
    ],
  };
}
