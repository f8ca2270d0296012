import fc from 'fast-check';

import { DAY_MS } from '../durations';
import { addDays, formatIsoDate, getOldStyleDate, isIsoDate, listDates, parseIsoDate } from '../isoDate';

it('formats a day number of years 1 to 9999 as Date does in UTC', () => {
  const unixEpochDay = parseIsoDate('1970-01-01');
  const dayNumbers = fc.integer({ min: parseIsoDate('0001-01-01'), max: parseIsoDate('9999-12-31') });
  fc.assert(
    fc.property(dayNumbers, (dayNumber) => {
      const expected = new Date((dayNumber - unixEpochDay) * DAY_MS).toISOString().slice(0, 10);
      expect(formatIsoDate(dayNumber)).toBe(expected);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it.each([
  ['2026-11-22', '2026-11-09'],
  ['1800-04-20', '1800-04-08'],
  ['2100-03-14', '2100-02-29'],
  ['2100-05-02', '2100-04-18'],
])('converts %s to the old-style date %s', (date, expected) => {
  expect(getOldStyleDate(date)).toBe(expected);
});

it.each(['2026-02-29', '2100-02-29', '2026-13-01', '2026-00-10', '0000-01-01', '2026-1-5', ''])(
  'rejects "%s" as a date',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);

it('names the value of an invalid date in its error', () => {
  expect(() => parseIsoDate('2026-11-31')).toThrow('received "2026-11-31"');
});

it('adds a day across the end of a year', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
});

it('lists no dates for an inverted range', () => {
  expect(listDates('2024-07-01', '2024-06-28')).toEqual([]);
});
