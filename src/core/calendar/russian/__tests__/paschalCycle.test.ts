import fc from 'fast-check';

import { convertJulianToDayNumber } from '../../../date/dayNumber';
import { formatIsoDate, listDates } from '../../../date/isoDate';
import type { DayEntry } from '../../../day/dayEntry';
import { computePascha } from '../../../paschalion/computePascha';
import { groupByKey } from '../../../utils/groupByKey';
import { listLiturgyReferences, testYearInvariants } from '../../__tests__/yearInvariants';
import { getMenaionDay, OLD_STYLE } from '../../calendarStyle';
import { computeDay } from '../../computeDay';

/** A year's calendar depends on the date of Pascha and on the leap day. */
const yearsByType = groupByKey(
  Array.from({ length: 9997 }, (_, index) => index + 2),
  (year) =>
    `${getMenaionDay(OLD_STYLE, computePascha(year))} of a ${year % 4 === 0 ? 'leap' : 'common'} year`,
);
const sampledYears = [...yearsByType].flatMap(([yearType, years], seed) =>
  fc.sample(fc.constantFrom(...years), { seed, numRuns: 1 }).map((year) => ({ yearType, year })),
);

it('samples all 35 dates of Pascha in leap and common years', () => {
  expect(sampledYears).toHaveLength(70);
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

  testYearInvariants(() => days);

  it('reads the Publican and the Pharisee ten weeks before Pascha', () => {
    expect(listDatesWhere((day) => listLiturgyReferences(day, 'gospel').includes('Лк. 18:10–14'))).toEqual([
      formatIsoDate(computePascha(year) - 70),
    ]);
  });

  it('reads Zacchaeus once, on the last Sunday before the Publican that is not Theophany', () => {
    const sunday = computePascha(year) - 77;
    const expectedSunday = getMenaionDay(OLD_STYLE, sunday) === '01-06' ? sunday - 7 : sunday;
    const precedingDecember = listDates(
      formatIsoDate(convertJulianToDayNumber(year - 1, 12, 1)),
      formatIsoDate(convertJulianToDayNumber(year - 1, 12, 31)),
    ).map((date) => computeDay('ru', date));
    const zacchaeusDates = [...precedingDecember, ...days.slice(0, -precedingDecember.length)]
      .filter((day) => listLiturgyReferences(day, 'gospel').includes('Лк. 19:1–10'))
      .map(({ date }) => date);
    expect(zacchaeusDates).toEqual([formatIsoDate(expectedSunday)]);
  });
});
