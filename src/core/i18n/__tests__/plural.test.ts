import { formatRomanianCount, formatRussianCount } from '../plural';

it.each([
  [1, '1 день'],
  [3, '3 дня'],
  [11, '11 дней'],
  [21, '21 день'],
])('formats the Russian count %i', (count, expected) => {
  expect(formatRussianCount(count, 'день', 'дня', 'дней')).toBe(expected);
});

it.each([
  [1, '1 zi'],
  [19, '19 zile'],
  [20, '20 de zile'],
  [102, '102 zile'],
])('formats the Romanian count %i', (count, expected) => {
  expect(formatRomanianCount(count, 'zi', 'zile')).toBe(expected);
});
