import { parseYearInput } from '../yearInput';

describe('parseYearInput', () => {
  it.each([
    ['1', 1],
    ['9999', 9999],
    ['0033', 33],
    [' 2025\n', 2025],
    ['2\u00a0025', 2025],
    ['2025 г.', 2025],
    ['2025 Года', 2025],
    ['２０２５', 2025],
  ])('parses %j as %i', (text, expectedYear) => {
    expect(parseYearInput(text)).toBe(expectedYear);
  });

  it.each(['', ' ', '0', '10000', '-5', '20.5', '20,5', '1e3', '0x10', '2025abc', 'год'])(
    'rejects %j',
    (text) => {
      expect(parseYearInput(text)).toBeNull();
    },
  );
});
