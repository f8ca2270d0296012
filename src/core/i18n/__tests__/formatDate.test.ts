import { formatFullDate, formatMonthAndYear, formatWeekdayAndDate } from '../formatDate';

it('uses the genitive month in a Russian date', () => {
  expect(formatWeekdayAndDate('2026-11-22', 'ru')).toBe('Воскресенье, 22 ноября');
});

it('uses the nominative month in a Russian month title', () => {
  expect(formatMonthAndYear('2026-12', 'ru')).toBe('Декабрь 2026');
});

it('uses a lower-case month in a Romanian date', () => {
  expect(formatWeekdayAndDate('2027-01-05', 'ro')).toBe('Marți, 5 ianuarie');
});

it('formats an old-style leap day that the civil calendar lacks', () => {
  expect(formatFullDate('2100-02-29', 'ru')).toBe('29 февраля 2100');
});
