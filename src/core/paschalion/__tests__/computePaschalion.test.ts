import fc from 'fast-check';

import { OLD_STYLE } from '../../calendar/calendarStyle';
import { getFastSeason } from '../../calendar/fastSeason';
import { getLiturgicalDate } from '../../calendar/liturgicalDate';
import { getCivilDate, getJulianDate } from '../../date/dayNumber';
import { formatIsoDate } from '../../date/isoDate';
import { computePaschalion } from '../computePaschalion';
import type { PaschalionDay, PaschalionPeriod } from '../computePaschalion';

const yearArbitrary = fc.integer({ min: 1, max: 9999 });

function formatDays(days: PaschalionDay[]): Record<string, string> {
  return Object.fromEntries(days.map(({ id, day }) => [id, formatIsoDate(day)]));
}

function formatPeriods(periods: PaschalionPeriod[]): string[] {
  return periods.map(
    ({ id, firstDay, lastDay, dayCount }) =>
      `${id} ${formatIsoDate(firstDay)} ${formatIsoDate(lastDay)} ${dayCount}`,
  );
}

describe('computePaschalion', () => {
  it.each([
    [33, '0033-04-03'],
    [1800, '1800-04-20'],
    [2025, '2025-04-20'],
    [2100, '2100-05-02'],
    [5243, '5243-05-31'],
  ])('returns Pascha of year %i as %s', (year, expectedDate) => {
    expect(formatIsoDate(computePaschalion(year).pascha)).toBe(expectedDate);
  });

  it('counts the movable feasts from Pascha', () => {
    expect(formatDays(computePaschalion(2025).movableFeasts)).toMatchObject({
      palmSunday: '2025-04-13',
      ascension: '2025-05-29',
      pentecost: '2025-06-08',
    });
  });

  it('returns the four fasts with their lengths', () => {
    expect(formatPeriods(computePaschalion(2024).fasts)).toEqual([
      'greatLent 2024-03-18 2024-05-04 48',
      'apostlesFast 2024-07-01 2024-07-11 11',
      'dormitionFast 2024-08-14 2024-08-27 14',
      'nativityFast 2024-11-28 2025-01-06 40',
    ]);
  });

  it('omits a Lenten memorial Saturday that is the feast of the Forty Martyrs', () => {
    expect(formatDays(computePaschalion(2025).memorialDays)).toEqual({
      meatfareSaturday: '2025-02-22',
      secondLentenSaturday: '2025-03-15',
      fourthLentenSaturday: '2025-03-29',
      radonitsa: '2025-04-29',
      trinitySaturday: '2025-06-07',
      demetriusSaturday: '2025-11-01',
    });
  });

  it('moves Demetrius Saturday a week earlier when it is the feast of the Kazan icon', () => {
    expect(formatDays(computePaschalion(2023).memorialDays).demetriusSaturday).toBe('2023-10-28');
  });

  it('moves the Meeting from the first day of Lent to the Sunday before', () => {
    expect(formatDays(computePaschalion(2010).fixedFeasts).meeting).toBe('2010-02-14');
  });

  it('splits the Nativity Fast at the new year in the band', () => {
    const periods = computePaschalion(2025).band.fasts.filter(({ id }) => id === 'nativityFast');
    expect(formatPeriods(periods)).toEqual([
      'nativityFast 2025-01-01 2025-01-06 6',
      'nativityFast 2025-11-28 2025-12-31 34',
    ]);
  });

  it('starts the Nativity Fast of 9999 in the following civil year', () => {
    const firstDays = computePaschalion(9999).fasts.map(({ firstDay }) => getCivilDate(firstDay));
    expect(firstDays.at(-1)).toEqual({ year: 10_000, month: 1, day: 27 });
  });

  it.each([0, 10_000, 2025.5, Number.NaN])('rejects year %d', (year) => {
    expect(() => computePaschalion(year)).toThrow(`year must be an integer from 1 to 9999, received ${year}`);
  });

  it('keeps Pascha between 22 March and 25 April, old style', () => {
    fc.assert(
      fc.property(yearArbitrary, (year) => {
        const { month, day } = getJulianDate(computePaschalion(year).pascha);
        return (month === 3 && day >= 22) || (month === 4 && day <= 25);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('gives every fast at least 8 days', () => {
    fc.assert(
      fc.property(yearArbitrary, (year) =>
        computePaschalion(year).fasts.every(({ dayCount }) => dayCount >= 8),
      ),
      { seed: 2, numRuns: 500 },
    );
  });

  it('agrees with the calendar on the fast season of every day of the band', () => {
    fc.assert(
      fc.property(yearArbitrary, (year) => {
        const { band } = computePaschalion(year);
        const periods = [...band.fasts, ...band.fastFreePeriods];
        const days = Array.from({ length: band.dayCount }, (_, index) => band.firstDay + index);
        expect(
          days.map(
            (day) => periods.find(({ firstDay, lastDay }) => day >= firstDay && day <= lastDay)?.id ?? null,
          ),
        ).toEqual(days.map((day) => getFastSeason(getLiturgicalDate(OLD_STYLE, day))));
      }),
      { seed: 3, numRuns: 50, examples: [[1], [9999]] },
    );
  });
});
