import { formatByteCount } from '../formatByteCount';

it.each([
  [1, '1 КБ'],
  [48_000, '48 КБ'],
  [999_500, '1,0 МБ'],
  [1_240_000, '1,2 МБ'],
])('formats %i bytes', (byteCount, expected) => {
  expect(formatByteCount(byteCount, 'ru')).toBe(expected);
});
