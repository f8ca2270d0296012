import type { VerseRange } from '../day/dayEntry';
import { getBook } from './books';
import { readChapter } from './scriptureFile';

/** The contents of one book's two asset files. */
export interface BookTexts {
  slavonic: string;
  russian: string;
}

/** A text is null when its numbering has no such verse. */
export interface AlignedVerse {
  book: string;
  chapter: number;
  verse: number;
  slavonic: string | null;
  russian: string | null;
}

export type Passage =
  | { status: 'ready'; verses: AlignedVerse[] }
  /** `notBundled`: this build lacks the book or chapter. `misprinted`: the reference names no existing verses. */
  | { status: 'notBundled' | 'misprinted' };

function resolveRange(range: VerseRange, texts: BookTexts): Passage {
  const { book, startChapter, startVerse, endChapter, endVerse } = range;
  const verses: AlignedVerse[] = [];

  for (let chapter = startChapter; chapter <= endChapter; chapter += 1) {
    const slavonicChapter = readChapter(texts.slavonic, chapter);
    const russianChapter = readChapter(texts.russian, chapter);
    const verseCount = Math.max(0, ...slavonicChapter.keys(), ...russianChapter.keys());
    if (verseCount === 0) return { status: 'notBundled' };

    const firstVerse = chapter === startChapter ? startVerse : 1;
    const lastVerse = chapter === endChapter ? endVerse : verseCount;
    if (firstVerse < 1 || firstVerse > lastVerse || lastVerse > verseCount) return { status: 'misprinted' };

    for (let verse = firstVerse; verse <= lastVerse; verse += 1) {
      const slavonic = slavonicChapter.get(verse) ?? null;
      const russian = russianChapter.get(verse) ?? null;
      if (slavonic ?? russian) verses.push({ book, chapter, verse, slavonic, russian });
    }
  }
  return { status: 'ready', verses };
}

/** Pairs the two texts by chapter and verse number. A passage is complete or it is not returned at all. */
export function resolvePassage(
  verseRanges: readonly VerseRange[],
  textsByBook: ReadonlyMap<string, BookTexts | null>,
): Passage {
  const verses: AlignedVerse[] = [];
  for (const range of verseRanges) {
    const texts = textsByBook.get(range.book);
    if (!texts) return { status: 'notBundled' };
    const passage = resolveRange(range, texts);
    if (passage.status !== 'ready') return passage;
    verses.push(...passage.verses);
  }
  return verses.length > 0 ? { status: 'ready', verses } : { status: 'misprinted' };
}

function formatVerseLabel({ book, chapter, verse }: AlignedVerse, previousVerse?: AlignedVerse): string {
  if (!previousVerse) return String(verse);
  if (previousVerse.book !== book) return `${getBook(book).russianAbbreviation} ${chapter}:${verse}`;
  return previousVerse.chapter === chapter ? String(verse) : `${chapter}:${verse}`;
}

/** A label is «4», with the chapter where it changes («11:1») and the book where that changes («Лк. 23:39»). */
export function labelVerses(verses: readonly AlignedVerse[]): (AlignedVerse & { label: string })[] {
  return verses.map((verse, index) => ({ ...verse, label: formatVerseLabel(verse, verses[index - 1]) }));
}
