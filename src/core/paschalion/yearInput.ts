export const MIN_YEAR = 1;
export const MAX_YEAR = 9999;

/** Digits, then optionally «г.», «год» or «года». */
const YEAR_PATTERN = /^\+?(\d+)(?:г|года?)?\.?$/i;
/** White space, which can also separate thousands, and the invisible marks that pasted text carries. */
const IGNORED_CHARACTERS = /[\s\u200b-\u200f\u202a-\u202e]/g;

export function isSupportedYear(year: number): boolean {
  return Number.isInteger(year) && year >= MIN_YEAR && year <= MAX_YEAR;
}

/** The year in `text`, or null when it is not an integer from `MIN_YEAR` to `MAX_YEAR`. */
export function parseYearInput(text: string): number | null {
  const [, digits] = YEAR_PATTERN.exec(text.normalize('NFKC').replace(IGNORED_CHARACTERS, '')) ?? [];
  const year = Number(digits);
  return isSupportedYear(year) ? year : null;
}
