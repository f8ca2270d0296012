import { formatIsoDate } from '../../date/isoDate';
import { NEW_STYLE, OLD_STYLE } from '../calendarStyle';
import { resolveDateRule } from '../dateRule';

describe('resolveDateRule', () => {
  it.each([
    ['12-06', 2026, '2026-12-19'],
    ['12-06', 2100, '2100-12-20'],
    ['02-29', 2024, '2024-03-13'],
    ['02-29', 2025, '2025-03-13'],
    ['pascha+39', 2026, '2026-05-21'],
    ['pascha-7', 2026, '2026-04-05'],
    ['sunday:07-13', 2026, '2026-07-26'],
    ['sunday:07-13', 2027, '2027-08-01'],
  ])('resolves old-style %s of %i to %s', (rule, year, expectedDate) => {
    expect(formatIsoDate(resolveDateRule(rule, year, OLD_STYLE))).toBe(expectedDate);
  });

  it('resolves a new-style day to the same civil date', () => {
    expect(formatIsoDate(resolveDateRule('12-06', 2026, NEW_STYLE))).toBe('2026-12-06');
  });

  it.each(['13-01', 'pascha', 'sunday 07-13'])('rejects "%s"', (rule) => {
    expect(() => resolveDateRule(rule, 2026, OLD_STYLE)).toThrow(`received "${rule}"`);
  });
});
