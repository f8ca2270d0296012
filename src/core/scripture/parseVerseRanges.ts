import type { VerseRange } from '../day/dayEntry';
import { findBook } from './books';

/** `[BOOK ][chapter:]verse[-[chapter:]verse]` */
const RANGE_PATTERN = /^(?:([1-3A-Z][A-Z]{2}) )?(?:(\d+):)?(\d+)(?:-(?:(\d+):)?(\d+))?$/;

/** True when the numbers start at 1 or more and the range does not end before it starts. */
export function isOrderedRange({ startChapter, startVerse, endChapter, endVerse }: VerseRange): boolean {
  if (startChapter < 1 || startVerse < 1 || endVerse < 1) return false;
  return endChapter > startChapter || (endChapter === startChapter && endVerse >= startVerse);
}

/**
 * Parses the notation of the project's data files: `HEB 10:35-11:7`, `ACT 6:8-15;7:1-5,47-60` or
 * `MAT 27:1-38;LUK 23:39-43`. A range without a book or a chapter continues the previous range's.
 */
export function parseVerseRanges(notation: string): VerseRange[] {
  let previousRange: VerseRange | undefined;

  return notation.split(/[;,]/).map((rangeText) => {
    const createError = (cause: string) =>
      new Error(`range "${rangeText}" of notation "${notation}" ${cause}`);

    const match = RANGE_PATTERN.exec(rangeText.trim());
    if (!match) throw createError('must match "BOOK chapter:verse-chapter:verse"');
    const [, bookCode, startChapterText, startVerseText, endChapterText, endVerseText] = match;

    const book = bookCode ?? previousRange?.book;
    if (book === undefined || !findBook(book)) throw createError('has no known book code');
    const startChapter = startChapterText ?? (bookCode ? undefined : previousRange?.endChapter);
    if (startChapter === undefined) throw createError('has no chapter');

    previousRange = {
      book,
      startChapter: Number(startChapter),
      startVerse: Number(startVerseText),
      endChapter: Number(endChapterText ?? startChapter),
      endVerse: Number(endVerseText ?? startVerseText),
    };
    if (!isOrderedRange(previousRange)) throw createError('is reversed or has a number below 1');
    return previousRange;
  });
}
