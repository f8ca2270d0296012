/** Each matches one Russian, Slavonic or Romanian letter with its marks. */
const LETTER = '\\p{L}\\p{M}*';
const VOWEL = '[аеёиоуыэюяєіїѡѻѽѣѧꙋꙗaăâeiîou]\\p{M}*';
const CONSONANT = '[бвгджзклмнпрстфхцчшщѕѯѱѳbcdfghjklmnprsștțvxz]\\p{M}*';
/** These pairs start a syllable together. */
const INSEPARABLE_PAIR = '[bcdfgptv][hlr]|[бгкп][лр]|зв';

const BEFORE_SINGLE_CONSONANT = `(?<=${LETTER}${VOWEL}й?)(?=(?:${CONSONANT}|${INSEPARABLE_PAIR})${VOWEL})`;
const INSIDE_CLUSTER = `(?<=${VOWEL}(?!${INSEPARABLE_PAIR})${CONSONANT}ь?)(?=(?:${CONSONANT}){1,2}${VOWEL})`;
const SYLLABLE_BOUNDARY_PATTERN = new RegExp(`${BEFORE_SINGLE_CONSONANT}|${INSIDE_CLUSTER}`, 'giu');

/** The offsets in `text` at which a word of at least `minLetterCount` letters may be hyphenated. */
export function findHyphenOffsets(text: string, minLetterCount: number): number[] {
  const longWords = text.matchAll(new RegExp(`(?:${LETTER}){${minLetterCount},}`, 'gu'));
  return Array.from(longWords).flatMap((word) =>
    Array.from(word[0].matchAll(SYLLABLE_BOUNDARY_PATTERN), ({ index }) => word.index + index),
  );
}

/** `text` with a soft hyphen at each of its `findHyphenOffsets`. */
export function insertSoftHyphens(text: string, minLetterCount: number): string {
  // Most texts have no long word, and this test is far cheaper than compiling the pattern.
  if (text.split(' ').every((word) => word.length < minLetterCount)) return text;
  const offsets = [0, ...findHyphenOffsets(text, minLetterCount)];
  return offsets.map((offset, index) => text.slice(offset, offsets[index + 1])).join('\u00ad');
}
