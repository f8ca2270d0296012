/** Russian calendars also print the Cyrillic «Х» and «І» instead of the Latin letters. */
const DIGIT_VALUES: Record<string, number> = { I: 1, І: 1, V: 5, X: 10, Х: 10, L: 50 };

export function parseRomanNumeral(numeral: string): number {
  const values = [...numeral].map((digit) => DIGIT_VALUES[digit] ?? 0);
  return values.reduce((sum, value, index) => sum + (value < (values[index + 1] ?? 0) ? -value : value), 0);
}
