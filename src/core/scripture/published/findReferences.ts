import type { VerseRange } from '../../day/dayEntry';
import { parseRomanNumeral } from '../../utils/parseRomanNumeral';
import { BOOKS } from '../books';
import { isOrderedRange } from '../parseVerseRanges';

export interface PrintedReference {
  text: string;
  startIndex: number;
  book: string;
  pericopeNumber: number | null;
  /** False for a mention such as «Лк., 76 зач.». */
  hasVerses: boolean;
  /** Empty when the verses are absent or misprinted. */
  verseRanges: VerseRange[];
}

/** No chapter of the lectionary is longer; a greater number has a footnote digit attached. */
const MAX_VERSE_NUMBER = 100;

function normalizeBookName(name: string): string {
  return name.replace(/[ ._]/g, '');
}

const BOOK_NAMES: [name: string, code: string][] = [
  ['Прем. Солом', 'WIS'],
  ['от Матфея', 'MAT'],
  ['от Марка', 'MRK'],
  ['от Луки', 'LUK'],
  ['от Иоанна', 'JHN'],
  ['1 Фес', '1TH'],
  ['2 Фес', '2TH'],
  ...BOOKS.map((book): [string, string] => [book.russianAbbreviation.replace('.', ''), book.code]),
];
const BOOK_CODES_BY_NAME = new Map(BOOK_NAMES.map(([name, code]) => [normalizeBookName(name), code]));

const BOOK = BOOK_NAMES.map(([name]) => name.replace(/\.? /, '[ ._]{0,3}')).join('|');
const DASH = ' ?[-‒–—] ?';
const CHAPTER = '[IVXLІХ]{1,8}, ?';
/** «35 зач. (от полу́), », «105–106 зач., » or «последи́ 302 зач., »; captures the first number. */
const PERICOPE = `(?:последи\\S? )?(\\d{1,3})(?:${DASH}\\d+)? ?зач\\.?(?: ?\\([^()]{1,15}\\)| от полу\\S?)?`;
const VERSES = `${CHAPTER}\\d+(?:(?:${DASH}|[,;] ?)${CHAPTER}\\d+|${DASH}\\d+|, ?(?!${BOOK})\\d+)*`;
const REFERENCE_PATTERN = new RegExp(
  `(?<![А-яЁё\\d])(?:${PERICOPE}, )?(${BOOK})(?![а-яё])\\.?(?:,? ?${PERICOPE})?(?: ?,? ?(${VERSES}))?`,
  'g',
);
const RANGE_PATTERN = new RegExp(`(${CHAPTER})?(\\d+)(?:${DASH}(${CHAPTER})?(\\d+))?`, 'g');
const FRAGMENT_PATTERN = new RegExp(`\\d ?зач\\.|${CHAPTER}\\d|(?<!\\d)\\d{1,2}${DASH}\\d`);

function parsePrintedVerses(book: string, versesText: string): VerseRange[] {
  let chapter = 0;
  const verseRanges = [...versesText.matchAll(RANGE_PATTERN)].map((match) => {
    const [, startNumeral, startVerse, endNumeral, endVerse] = match;
    const startChapter = startNumeral ? parseRomanNumeral(startNumeral) : chapter;
    chapter = endNumeral ? parseRomanNumeral(endNumeral) : startChapter;
    return {
      book,
      startChapter,
      startVerse: Number(startVerse),
      endChapter: chapter,
      endVerse: Number(endVerse ?? startVerse),
    };
  });
  const isPlausible = (range: VerseRange) =>
    isOrderedRange(range) && Math.max(range.startVerse, range.endVerse) <= MAX_VERSE_NUMBER;
  return verseRanges.every(isPlausible) ? verseRanges : [];
}

/** Finds each «Евр., 318 зач., VII, 26 – VIII, 2» in `text`, whose whitespace must be single spaces. */
export function findReferences(text: string): PrintedReference[] {
  return [...text.matchAll(REFERENCE_PATTERN)].flatMap((match) => {
    const [matchedText, pericopeBeforeBook, bookName = '', pericopeAfterBook, versesText] = match;
    const book = BOOK_CODES_BY_NAME.get(normalizeBookName(bookName));
    const pericopeText = pericopeAfterBook ?? pericopeBeforeBook;
    if (!book || !(pericopeText ?? versesText)) return [];
    return {
      text: matchedText,
      startIndex: match.index,
      book,
      pericopeNumber: pericopeText ? Number(pericopeText) : null,
      hasVerses: versesText !== undefined,
      verseRanges: parsePrintedVerses(book, versesText ?? ''),
    };
  });
}

/** True when text outside every recognized reference has a pericope number, a chapter or a verse range. */
export function hasReferenceFragment(text: string): boolean {
  return FRAGMENT_PATTERN.test(text);
}
