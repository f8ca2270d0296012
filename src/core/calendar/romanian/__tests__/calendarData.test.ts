import { z } from 'zod';

import { listDates } from '../../../date/isoDate';
import { FEAST_SIGN } from '../../../day/dayEntry';
import { commemorationRecordSchema } from '../../commemorationRecord';
import { computeDay, computeDayFacts } from '../../computeDay';
import movableDays from '../../lectionary/data/movableDays.json';
import weeksAfterPentecost from '../../lectionary/data/weeksAfterPentecost.json';
import { parseCitation } from '../../lectionary/readingSet';
import movableRecords from '../data/commemorations/movable.json';
import pericopeLimits from '../data/readings/pericopeLimits.json';
import publishedReadings from '../data/readings/published.json';
import typikonReadings from '../data/readings/typikon.json';
import temporalRecords from '../data/temporal.json';
import { loadMonthCommemorations } from '../loadCommemorations';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const MIN_SIGNS = { '†': FEAST_SIGN.polyeleos, '†)': FEAST_SIGN.vigil, '(†)': FEAST_SIGN.great };

const fixedRecords = MONTHS.flatMap(loadMonthCommemorations);
const recordIds = [...fixedRecords, ...movableRecords, ...temporalRecords].map(({ id }) => id);
const days = listDates('2026-01-01', '2037-12-31').map((date) => computeDayFacts('ro', date));

it('has commemorations that conform to the schema', () => {
  const result = z.array(commemorationRecordSchema).safeParse([...fixedRecords, ...movableRecords]);
  expect(result.error?.issues).toBeUndefined();
});

it('has temporal records that conform to the schema', () => {
  const temporalRecordSchema = commemorationRecordSchema
    .omit({ gender: true, isPlural: true, personIds: true })
    .extend({ date: z.string(), hasService: z.boolean(), minMenaionSign: z.enum(FEAST_SIGN) });
  expect(z.array(temporalRecordSchema).safeParse(temporalRecords).error?.issues).toBeUndefined();
});

it('has unique ids', () => {
  expect(new Set(recordIds).size).toBe(recordIds.length);
});

it('covers all 366 days', () => {
  expect(new Set(fixedRecords.map(({ date }) => date)).size).toBe(366);
});

it('lists every record on some day', () => {
  const listedIds = new Set(days.flatMap((day) => day.commemorations).map(({ id }) => id));
  expect(recordIds.filter((id) => !listedIds.has(id))).toEqual([]);
});

it('ranks no service below its printed sign', () => {
  const underranked = fixedRecords.filter(
    ({ printedSign, feastSign }) => printedSign && feastSign < MIN_SIGNS[printedSign.symbol],
  );
  expect(underranked).toEqual([]);
});

it('appoints every set of proper readings on some day', () => {
  const readIds = new Set(days.flatMap((day) => day.readings).map(({ commemorationId }) => commemorationId));
  expect([...publishedReadings, ...typikonReadings].filter(({ id }) => !readIds.has(id))).toEqual([]);
});

it('replaces only pericopes of the shared lectionary', () => {
  const lectionaryText = JSON.stringify([movableDays, weeksAfterPentecost]);
  expect(Object.keys(pericopeLimits).filter((verses) => !lectionaryText.includes(`"${verses} #`))).toEqual(
    [],
  );
});

it('replaces a pericope with verses of the same book', () => {
  const getBook = (citation: string) => parseCitation(citation, 'ro').verseRanges[0]?.book;
  expect(Object.values(pericopeLimits).map(getBook)).toEqual(Object.keys(pericopeLimits).map(getBook));
});

it('writes no cedilla and no Cyrillic letter', () => {
  const leapYear = listDates('2028-01-01', '2028-12-31').map((date) => computeDay('ro', date));
  expect(JSON.stringify(leapYear).match(/[\u015E\u015F\u0162\u0163а-я]/g)).toBeNull();
});
