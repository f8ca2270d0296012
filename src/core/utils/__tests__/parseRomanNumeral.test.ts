import { parseRomanNumeral } from '../parseRomanNumeral';

it.each([
  ['IV', 4],
  ['XXVIII', 28],
  ['XLIX', 49],
  ['LXVI', 66],
])('parses %s as %i', (numeral, expectedValue) => {
  expect(parseRomanNumeral(numeral)).toBe(expectedValue);
});

it('accepts the Cyrillic homoglyphs of X and I', () => {
  expect(parseRomanNumeral('\u0425\u0406V')).toBe(14);
});
