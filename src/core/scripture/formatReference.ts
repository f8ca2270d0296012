import type { Edition, VerseRange } from '../day/dayEntry';
import { getBook } from './books';

const REFERENCE_STYLES = {
  ru: { bookField: 'russianAbbreviation', afterChapter: ':', verseDash: '–', chapterDash: '–' },
  ro: { bookField: 'romanianName', afterChapter: ', ', verseDash: '-', chapterDash: ' – ' },
} as const;

/** «Евр. 10:35–11:7» or "Evrei 10, 35 – 11, 7". A book or chapter is repeated only when it changes. */
export function formatReference(verseRanges: readonly VerseRange[], edition: Edition): string {
  const { bookField, afterChapter, verseDash, chapterDash } = REFERENCE_STYLES[edition];

  function formatStart({ book, startChapter, startVerse }: VerseRange, previousRange?: VerseRange): string {
    const chapterAndVerse = `${startChapter}${afterChapter}${startVerse}`;
    if (previousRange?.book !== book) {
      return `${previousRange ? '; ' : ''}${getBook(book)[bookField]} ${chapterAndVerse}`;
    }
    return previousRange.endChapter === startChapter ? `, ${startVerse}` : `; ${chapterAndVerse}`;
  }

  function formatEnd({ startChapter, startVerse, endChapter, endVerse }: VerseRange): string {
    if (endChapter !== startChapter) return `${chapterDash}${endChapter}${afterChapter}${endVerse}`;
    return endVerse === startVerse ? '' : `${verseDash}${endVerse}`;
  }

  return verseRanges
    .map((range, index) => formatStart(range, verseRanges[index - 1]) + formatEnd(range))
    .join('');
}
