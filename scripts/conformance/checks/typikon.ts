import { listDates } from '../../../src/core/date/isoDate';
import type { IsoDate } from '../../../src/core/date/isoDate';
import { applyOrder } from '../../../src/core/day/orders';
import { generateDay } from '../../../src/core/typikon/generateDay';
import { hasServicePlan } from '../../../src/core/typikon/hasServicePlan';
import { readReferenceText } from '../../referenceData';
import { readRealDays } from '../instructions/readRealDays';
import type { Score } from '../score';
import { createScore } from '../score';
import { convertHtmlToText, readStatedValues } from '../typikon/readStatedValues';
import type { Feature, StatedValues } from '../typikon/readStatedValues';

interface Comparison {
  date: IsoDate;
  official: StatedValues;
  generated: StatedValues;
}

const FEATURES: { feature: Feature; name: string; threshold: number }[] = [
  { feature: 'sticheronCount', name: 'number of stichera at "Lord, I have cried"', threshold: 0.95 },
  { feature: 'kathismata', name: 'Matins kathismata', threshold: 0.95 },
  { feature: 'katavasia', name: 'katavasia', threshold: 0.95 },
  { feature: 'resurrectionGospel', name: 'Sunday Matins Gospel', threshold: 0.95 },
  { feature: 'sticheraSplit', name: 'split of stichera', threshold: 0.9 },
  { feature: 'canonSplit', name: 'split of canons', threshold: 0.9 },
];

/** 2025 without its Triodion and Pentecostarion. The dates are literal, so a day without a plan is a miss. */
const SCORED_DATES = [...listDates('2025-01-01', '2025-02-08'), ...listDates('2025-06-16', '2025-12-31')];

function compareDay(date: IsoDate, officialText: string): Comparison {
  const day = generateDay('ru', date);
  const sections = day ? applyOrder(day, null).sections : [];
  const generatedText = convertHtmlToText(sections.map(({ html }) => html).join(''));
  return { date, official: readStatedValues(officialText), generated: readStatedValues(generatedText) };
}

/** A day matches when every value of our default order is stated by some official order. */
function scoreFeature(
  name: string,
  comparisons: Comparison[],
  feature: Feature,
  threshold: number | null,
): Score {
  const stated = comparisons.filter(({ official }) => official[feature].length > 0);
  const differences = stated
    .filter(
      ({ official, generated }) =>
        generated[feature].length === 0 ||
        generated[feature].some((value) => !official[feature].includes(value)),
    )
    .map(
      ({ date, official, generated }) =>
        `${date}: ${generated[feature].join(' | ')}; official: ${official[feature].join(' | ')}`,
    );
  return createScore({ name, totalCount: stated.length, threshold, differences });
}

export default function checkTypikon(): Score[] {
  const scoredDays = SCORED_DATES.map((date) =>
    compareDay(date, readReferenceText(`instructions-ru/text-2025/${date}.txt`)),
  );
  const heldOutDays = readRealDays()
    .filter(({ date }) => !date.startsWith('2025') && hasServicePlan(date))
    .map(({ date, content }) => compareDay(date, convertHtmlToText(content)));
  return [
    ...FEATURES.map(({ feature, name, threshold }) =>
      scoreFeature(`Typikon, 2025: ${name}`, scoredDays, feature, threshold),
    ),
    ...FEATURES.map(({ feature, name }) =>
      scoreFeature(`Typikon, held-out days: ${name}`, heldOutDays, feature, null),
    ),
  ];
}
