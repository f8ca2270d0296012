import { computeDay } from '../../../src/core/calendar/computeDay';
import type { DayEntry, Fast, Reading } from '../../../src/core/day/dayEntry';
import { matchCommemoration } from '../../../src/core/saints/matchCommemoration';
import { parsePublishedReadings } from '../../../src/core/scripture/published/parsePublishedReadings';
import { listPublishedCommemorations } from './publishedCommemorations';
import type { PublishedRussianDay } from './publishedYears';

/** One compared item: null when it agrees, else a description of the difference. */
type Outcome = string | null;

export type DayOutcomes = Record<
  'recall' | 'precision' | 'wording' | 'oldTestamentRecall' | 'tones' | 'fasts' | 'saints',
  Outcome[]
>;

const PUBLISHED_FASTS: [RegExp, Fast][] = [
  [/Поста нет/, 'none'],
  [/исключается мясо/, 'dairy'],
  [/рыба/, 'fish'],
  [/с растительным маслом|икра/, 'fast'],
  [/ухоядение|без масла|воздержание/, 'strict'],
];

/** Readings match by book, chapter and first verse. A misprinted one has no verses and no key. */
function indexReadings(readings: Reading[]): Map<string, Reading> {
  return new Map(
    readings.flatMap((reading) =>
      reading.verseRanges
        .slice(0, 1)
        .map(
          ({ book, startChapter, startVerse }) => [`${book} ${startChapter}:${startVerse}`, reading] as const,
        ),
    ),
  );
}

function compareReadings(publishedText: string, computedDay: DayEntry) {
  const { readings } = parsePublishedReadings(publishedText);
  const published = indexReadings(readings.filter(({ isConditional }) => !isConditional));
  const footnoted = indexReadings(readings.filter(({ isConditional }) => isConditional));
  const computed = indexReadings(computedDay.readings);

  const isNewTestament = ([, { kind }]: [string, Reading]) => kind !== 'oldTestament';
  const formatReading = ({ ref, pericopeNumber }: Reading) => `${ref} #${pericopeNumber}`;
  const checkComputed = ([key, reading]: [string, Reading]) =>
    computed.has(key) ? null : `missing ${formatReading(reading)} (${reading.label})`;
  const publishedPericopes = [...published].filter(isNewTestament);
  return {
    recall: publishedPericopes.map(checkComputed),
    precision: [...computed]
      .filter(isNewTestament)
      .filter(([key]) => publishedText !== '' && (published.has(key) || !footnoted.has(key)))
      .map(([key, reading]) =>
        published.has(key) ? null : `extra ${formatReading(reading)} (${reading.label})`,
      ),
    wording: publishedPericopes.flatMap(([key, reading]) => {
      const computedReading = computed.get(key);
      if (!computedReading) return [];
      const [expected, actual] = [formatReading(reading), formatReading(computedReading)];
      return expected === actual ? null : `expected ${expected}, computed ${actual}`;
    }),
    oldTestamentRecall: [...published].filter((entry) => !isNewTestament(entry)).map(checkComputed),
  };
}

function compareValue<Value extends string | number>(
  expected: Value | undefined,
  actual: Value | null,
): Outcome[] {
  if (expected === undefined) return [];
  return [expected === actual ? null : `expected ${expected}, computed ${actual}`];
}

export function compareDay(publishedDay: PublishedRussianDay): DayOutcomes {
  const computedDay = computeDay('ru', publishedDay.date);
  const [, tone] = /Глас (\d)/.exec(publishedDay.title) ?? [];
  const [, fast] = PUBLISHED_FASTS.find(([pattern]) => pattern.test(publishedDay.fast ?? '')) ?? [];
  const candidates = computedDay.saints.map(({ name }) => ({ title: name }));
  return {
    ...compareReadings(publishedDay.readings, computedDay),
    tones: compareValue(tone === undefined ? undefined : Number(tone), computedDay.tone),
    fasts: compareValue(fast, computedDay.fast),
    saints: listPublishedCommemorations(publishedDay).map((text) =>
      matchCommemoration(text, candidates) ? null : `missing ${text.slice(0, 100)}`,
    ),
  };
}
