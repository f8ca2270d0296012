import { decode } from 'html-entities';

import type { Chapter } from '../../src/core/scripture/scriptureFile';

export type BookChapters = Map<number, Chapter>;

/** `**(pericope marks)**`, `{glosses}`, the asterisk of a variant and brackets around supplied letters. */
const SLAVONIC_MARKUP_PATTERN = /\*\*.*?\*\*|\s*\{.*?\}|[꙳[\]]/g;

/** Appends, because a verse that spans two paragraphs has two source lines. */
function appendVerseText(
  chapters: BookChapters,
  chapterNumber: number,
  verseNumber: number,
  text: string,
): void {
  const chapter = chapters.get(chapterNumber) ?? new Map<number, string>();
  const verseText = `${chapter.get(verseNumber) ?? ''} ${text}`.replace(/\s+/g, ' ').trim();
  if (verseText) chapters.set(chapterNumber, chapter.set(verseNumber, verseText));
}

/** Parses a Ponomar Project file: `#chapter` and `verse| text` lines. Other lines are colophons. */
export function parseSlavonicBook(sourceText: string): BookChapters {
  const chapters: BookChapters = new Map();
  let chapterNumber = 0;
  for (const [, heading, verse, text = ''] of sourceText.matchAll(/^(?:#(\d+)|(\d+)\|(.*))/gm)) {
    if (heading) chapterNumber = Number(heading);
    else appendVerseText(chapters, chapterNumber, Number(verse), text.replace(SLAVONIC_MARKUP_PATTERN, ''));
  }
  return chapters;
}

/** Parses a Synodal file: `#chapter:verse#text` lines. Its square brackets belong to the printed text. */
export function parseRussianBook(sourceText: string): BookChapters {
  const chapters: BookChapters = new Map();
  for (const [, chapter, verse, text = ''] of sourceText.matchAll(/^#(\d+):(\d+)#(.*)/gm)) {
    appendVerseText(chapters, Number(chapter), Number(verse), decode(text.replace(/<\/?i>/g, '')));
  }
  return chapters;
}
