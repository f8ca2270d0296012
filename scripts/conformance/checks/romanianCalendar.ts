import { computeDay } from '../../../src/core/calendar/computeDay';
import { isDateInRange } from '../../../src/core/date/dateRange';
import { getWeekday, SUNDAY } from '../../../src/core/date/dayNumber';
import { parseIsoDate } from '../../../src/core/date/isoDate';
import type { DayEntry } from '../../../src/core/day/dayEntry';
import { ROMANIAN_EDITION_RANGE } from '../../../src/core/day/editionRange';
import { generateDay } from '../../../src/core/typikon/generateDay';
import * as comparisons from '../romanianCalendar/compareDay';
import type { Comparison } from '../romanianCalendar/compareDay';
import { readDailyReadings, readPublishedYear } from '../romanianCalendar/publishedDays';
import type { Score } from '../score';
import { createScore } from '../score';

const OFFICIAL_YEAR = 2026;
const POOLED_YEARS = [2021, 2023, 2025];
/** No rule or data file was adjusted to this year, so it estimates the accuracy in other years. */
const HELD_OUT_YEAR = 2023;

const OFFICIAL_MEASURES: [name: string, compare: Comparison][] = [
  ['commemorations', comparisons.compareCommemorations],
  ['signs', comparisons.compareSigns],
  ['Sunday titles', comparisons.compareSundayTitle],
  ['tones', comparisons.compareTone],
  ['resurrection Gospels', comparisons.compareResurrectionGospel],
  ['Sunday readings', comparisons.compareSundayReadings],
  ['fast notes', comparisons.compareFastNotes],
];

const POOLED_MEASURES: [name: string, compare: Comparison, threshold: number | null][] = [
  ['tones', comparisons.compareTone, 1],
  ['resurrection Gospels', comparisons.compareResurrectionGospel, null],
  ['Sunday Gospels', comparisons.compareSundayGospel, 0.97],
  ['fish or no fish', comparisons.compareFish, 0.97],
];

function scoreDays<Source extends { date: string }>(
  name: string,
  sourceDays: Source[],
  compare: Comparison<Source>,
  threshold: number | null,
  buildDay: (date: string) => DayEntry = (date) => computeDay('ro', date),
): Score {
  const outcomes = sourceDays.flatMap((sourceDay) => {
    const differences = compare(sourceDay, buildDay(sourceDay.date));
    return differences ? { date: sourceDay.date, differences } : [];
  });
  const mismatches = outcomes.filter(({ differences }) => differences.length > 0);
  return createScore({
    name,
    totalCount: outcomes.length,
    threshold,
    differences: mismatches.map(({ date, differences }) => `${date} ${differences.join('; ')}`),
  });
}

export default function checkRomanianCalendar(): Score[] {
  const officialDays = readPublishedYear(OFFICIAL_YEAR);
  const editionDays = officialDays.filter(({ date }) => isDateInRange(date, ROMANIAN_EDITION_RANGE));
  const pooledDays = POOLED_YEARS.flatMap(readPublishedYear);
  const heldOutDays = readPublishedYear(HELD_OUT_YEAR);
  const buildPublishedDay = (date: string) => generateDay('ro', date) ?? computeDay('ro', date);

  return [
    ...OFFICIAL_MEASURES.map(([name, compare]) =>
      scoreDays(`published days: ${name}`, editionDays, compare, 1),
    ),
    scoreDays(
      'published days: four services',
      editionDays,
      comparisons.compareServices,
      1,
      buildPublishedDay,
    ),
    ...OFFICIAL_MEASURES.map(([name, compare]) =>
      scoreDays(`${OFFICIAL_YEAR}: ${name}`, officialDays, compare, null),
    ),
    ...POOLED_MEASURES.map(([name, compare, threshold]) =>
      scoreDays(`${POOLED_YEARS.join(', ')}: ${name}`, pooledDays, compare, threshold),
    ),
    ...POOLED_MEASURES.map(([name, compare]) =>
      scoreDays(`held out ${HELD_OUT_YEAR}: ${name}`, heldOutDays, compare, null),
    ),
    ...[OFFICIAL_YEAR, OFFICIAL_YEAR + 1].map((year) => {
      const weekdays = readDailyReadings(year).filter(
        ({ date }) => getWeekday(parseIsoDate(date)) !== SUNDAY,
      );
      return scoreDays(`${year}: weekday readings`, weekdays, comparisons.compareDailyReadings, null);
    }),
  ];
}
