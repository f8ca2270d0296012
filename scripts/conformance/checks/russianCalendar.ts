import { compareDay } from '../russianCalendar/compareDay';
import type { DayOutcomes } from '../russianCalendar/compareDay';
import { readPublishedYears } from '../russianCalendar/publishedYears';
import type { Score } from '../score';
import { createScore } from '../score';

/** No rule or data file was adjusted to these years, so they estimate the accuracy in other years. */
const HELD_OUT_YEARS = [2013, 2022];
const RECENT_YEARS = [2024, 2025, 2026];

const MEASURE_NAMES: Record<keyof DayOutcomes, string> = {
  recall: 'readings, recall',
  precision: 'readings, precision',
  wording: 'matched readings with the same verses and pericope number',
  oldTestamentRecall: 'Old Testament readings, recall',
  tones: 'tones',
  fasts: 'fasts',
  saints: 'saints and feasts',
};
const YEARLY_MEASURES = ['recall', 'precision', 'tones', 'fasts', 'saints'] as const;

export default function checkRussianCalendar(): Score[] {
  const publishedYears = readPublishedYears();
  const allYears = publishedYears.map(({ year }) => year);
  const comparedDays = publishedYears.flatMap(({ year, days }) =>
    days.map((day) => ({ year, date: day.date, outcomes: compareDay(day) })),
  );

  function scoreMeasure(
    measure: keyof DayOutcomes,
    years: number[],
    threshold: number | null,
    scope = years.join(', '),
  ): Score {
    const days = comparedDays.filter(({ year }) => years.includes(year));
    const totalCount = days.reduce((count, { outcomes }) => count + outcomes[measure].length, 0);
    const differences = days.flatMap(({ date, outcomes }) =>
      outcomes[measure].flatMap((outcome) => (outcome === null ? [] : `${date} ${outcome}`)),
    );
    return createScore({ name: `${scope}: ${MEASURE_NAMES[measure]}`, totalCount, threshold, differences });
  }

  return [
    ...allYears.flatMap((year) => YEARLY_MEASURES.map((measure) => scoreMeasure(measure, [year], null))),
    ...YEARLY_MEASURES.map((measure) =>
      scoreMeasure(measure, HELD_OUT_YEARS, null, `held out ${HELD_OUT_YEARS.join(', ')}`),
    ),
    scoreMeasure('recall', allYears, 0.95, 'all years'),
    scoreMeasure('precision', allYears, 0.95, 'all years'),
    scoreMeasure('recall', RECENT_YEARS, 0.96),
    scoreMeasure('precision', RECENT_YEARS, 0.96),
    scoreMeasure('wording', allYears, null, 'all years'),
    scoreMeasure('oldTestamentRecall', allYears, null, 'all years'),
    scoreMeasure('tones', allYears, 1, 'all years'),
    scoreMeasure('fasts', allYears, 0.95, 'all years'),
    scoreMeasure('saints', [2026], 0.98),
  ].filter(({ totalCount, threshold }) => totalCount > 0 || threshold !== null);
}
