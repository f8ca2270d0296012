import fc from 'fast-check';

import { convertJulianToDayNumber } from '../../../date/dayNumber';
import { formatIsoDate, listDates, parseIsoDate } from '../../../date/isoDate';
import { dayEntrySchema, FEAST_SIGN } from '../../../day/dayEntry';
import type { DayEntry } from '../../../day/dayEntry';
import { computePascha } from '../../../paschalion/computePascha';
import { getMenaionDay, OLD_STYLE } from '../../calendarStyle';
import { computeDay } from '../../computeDay';
import { groupByKey } from '../../groupByKey';

/** A year's calendar depends on the date of Pascha and on the leap day. */
const yearsByType = groupByKey(
  Array.from({ length: 9997 }, (_, index) => index + 2),
  (year) =>
    `${getMenaionDay(OLD_STYLE, computePascha(year))} of a ${year % 4 === 0 ? 'leap' : 'common'} year`,
);
const sampledYears = [...yearsByType].flatMap(([yearType, years], seed) =>
  fc.sample(fc.constantFrom(...years), { seed, numRuns: 1 }).map((year) => ({ yearType, year })),
);

function listLiturgyReferences({ readings }: DayEntry, kind: string): string[] {
  return readings
    .filter((reading) => reading.service === 'liturgy' && reading.kind === kind)
    .map(({ ref }) => ref);
}

it('samples all 35 dates of Pascha in leap and common years', () => {
  expect(sampledYears).toHaveLength(70);
});

it('returns a day that conforms to the wire schema for any date', () => {
  const [firstDay, lastDay] = [parseIsoDate('0001-01-01'), parseIsoDate('9999-12-31')];
  fc.assert(
    fc.property(fc.integer({ min: firstDay, max: lastDay }), (dayNumber) => {
      const day = computeDay('ru', formatIsoDate(dayNumber));
      expect(dayEntrySchema.parse(day)).toEqual(day);
    }),
    { seed: 1, numRuns: 500, examples: [[firstDay], [lastDay]] },
  );
});

describe.each(sampledYears)('Pascha on $yearType, $year', ({ year }) => {
  let days: DayEntry[] = [];
  const listDatesWhere = (predicate: (day: DayEntry) => boolean) =>
    days.filter(predicate).map(({ date }) => date);

  beforeAll(() => {
    const firstDate = formatIsoDate(convertJulianToDayNumber(year, 1, 1));
    const lastDate = formatIsoDate(convertJulianToDayNumber(year, 12, 31));
    days = listDates(firstDate, lastDate).map((date) => computeDay('ru', date));
  });

  it('serves Pascha and each of the Twelve Feasts once', () => {
    const feasts = days.flatMap(({ saints }) =>
      saints.filter(({ served, feastSign }) => served && feastSign === FEAST_SIGN.twelveGreat),
    );
    expect([feasts.length, new Set(feasts.map(({ id }) => id)).size]).toEqual([13, 13]);
  });

  it('lists no commemoration twice on one day', () => {
    expect(listDatesWhere(({ saints }) => new Set(saints.map(({ id }) => id)).size < saints.length)).toEqual(
      [],
    );
  });

  it('reads an Epistle and a Gospel at every full Liturgy', () => {
    const lacksReading = (day: DayEntry) =>
      ['chrysostom', 'basil'].includes(day.liturgyType) &&
      ['apostle', 'gospel'].some((kind) => listLiturgyReferences(day, kind).length === 0);
    expect(listDatesWhere(lacksReading)).toEqual([]);
  });

  it('has readings on every day', () => {
    expect(listDatesWhere(({ readings }) => readings.length === 0)).toEqual([]);
  });

  it('has no Liturgy reading on a day without a Liturgy', () => {
    expect(
      listDatesWhere(
        ({ liturgyType, readings }) =>
          liturgyType === 'none' && readings.some(({ service }) => service === 'liturgy'),
      ),
    ).toEqual([]);
  });

  it('reads the Publican and the Pharisee ten weeks before Pascha', () => {
    expect(listDatesWhere((day) => listLiturgyReferences(day, 'gospel').includes('Лк. 18:10–14'))).toEqual([
      formatIsoDate(computePascha(year) - 70),
    ]);
  });

  it('reads Zacchaeus only on the Sunday before the Publican, unless that is Theophany', () => {
    const sunday = computePascha(year) - 77;
    const expectedDates = getMenaionDay(OLD_STYLE, sunday) === '01-06' ? [] : [formatIsoDate(sunday)];
    expect(listDatesWhere((day) => listLiturgyReferences(day, 'gospel').includes('Лк. 19:1–10'))).toEqual(
      expectedDates,
    );
  });

  it('serves the Liturgy of St Basil ten times', () => {
    expect(listDatesWhere(({ liturgyType }) => liturgyType === 'basil')).toHaveLength(10);
  });
});
