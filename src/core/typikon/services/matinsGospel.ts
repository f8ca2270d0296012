import type { Celebration } from '../celebration';
import { listPolyeleosCelebrations } from '../serviceDay';
import type { ServiceDay } from '../serviceDay';
import type { Step } from '../servicePlan';
import { isWinterPsalter } from './psalter';
import {
  createFixedHymn,
  createHymnStep,
  createMenaionHymn,
  createRubrics,
  getWeekTone,
  listReadings,
  selectByTone,
} from './steps';

const RESURRECTION_STICHERON_TONE = 6;

function listResurrectionGospelSteps(day: ServiceDay, number: number): Step[] {
  return [
    createHymnStep(undefined, {
      kind: 'prokeimenon',
      source: 'resurrection',
      ...selectByTone('matinsProkeimenon', getWeekTone(day)),
    }),
    { type: 'resurrectionGospel', number, readings: listReadings(day, 'matins').slice(0, 1) },
    ...createRubrics('havingBeheldTheResurrection'),
    createHymnStep('afterPsalm50', {
      kind: 'sticheron',
      source: 'resurrection',
      tone: RESURRECTION_STICHERON_TONE,
      ...createFixedHymn('jesusHavingRisen'),
    }),
  ];
}

function listFestalGospelSteps(day: ServiceDay, celebration: Celebration): Step[] {
  const readings = listReadings(day, 'matins').slice(0, 1);
  const isExaltation = day.isGreatFeast && day.feast?.greatFeastId === 'exaltation';
  return [
    createHymnStep(
      undefined,
      createMenaionHymn('prokeimenon', celebration, celebration.book.matinsProkeimenon),
    ),
    readings.length > 0
      ? { type: 'readings', kind: 'gospel', readings }
      : { type: 'sources', id: 'matinsGospel', sources: [celebration.source] },
    ...(day.isSunday || isExaltation ? createRubrics('havingBeheldTheResurrection') : []),
    createHymnStep(
      'afterPsalm50',
      createMenaionHymn('sticheron', celebration, celebration.book.gospelSticheron),
    ),
  ];
}

/** From the polyeleos to the graduals; empty on a weekday without a polyeleos. */
export function listPolyeleosSteps(day: ServiceDay): Step[] {
  const sources = listPolyeleosCelebrations(day).map(({ source }) => source);
  if (sources.length === 0) {
    const psalm = isWinterPsalter(day) ? 'polyeleos' : 'psalm118';
    return day.isSunday ? createRubrics(psalm, 'evlogitaria', 'hypakoeOfTone', 'gradualsOfTone') : [];
  }
  return [
    ...createRubrics('polyeleos'),
    createHymnStep(undefined, ...sources.map((source) => ({ kind: 'megalynarion', source }) as const)),
    ...(day.isSunday ? createRubrics('evlogitaria', 'hypakoeOfTone') : []),
    { type: 'sources', id: 'polyeleosSessionalHymns', sources },
    ...createRubrics(day.isSunday ? 'gradualsOfTone' : 'festalGradual'),
  ];
}

/** From the prokeimenon to the sticheron after Psalm 50. Only a great feast displaces the resurrection Gospel. */
export function listMatinsGospelSteps(day: ServiceDay): Step[] {
  const { resurrectionGospel } = day.facts;
  if (day.isSunday && !day.isGreatFeast && resurrectionGospel !== null) {
    return listResurrectionGospelSteps(day, resurrectionGospel);
  }
  const [celebration] = listPolyeleosCelebrations(day);
  return celebration ? listFestalGospelSteps(day, celebration) : [];
}
