import type { TextAnchor } from '../day/readingPosition';
import { compareAnchors } from './documentLayout';
import type { DocumentLayout } from './documentLayout';

export interface Page {
  start: TextAnchor;
  /** Exclusive; null on the last page. */
  end: TextAnchor | null;
}

interface Line {
  start: TextAnchor;
  top: number;
  bottom: number;
  startsSection: boolean;
  startsMidWord: boolean;
}

function listLines({ paragraphs, sections }: DocumentLayout): Line[] {
  const headingIndexes = new Set(sections.map(({ paragraphIndex }) => paragraphIndex));
  return paragraphs.flatMap(({ top, lineHeight, lineStarts, midWordLineStarts }, paragraphIndex) =>
    lineStarts.map((characterOffset, lineIndex) => ({
      start: { paragraphIndex, characterOffset },
      top: top + lineIndex * lineHeight,
      bottom: top + (lineIndex + 1) * lineHeight,
      startsSection: lineIndex === 0 && headingIndexes.has(paragraphIndex),
      startsMidWord: midWordLineStarts.includes(characterOffset),
    })),
  );
}

/**
 * Splits the text into pages of whole lines. Each section starts a page, and a word that spans
 * several lines stays on one page unless it is taller than `pageHeight`.
 */
export function paginateLayout(layout: DocumentLayout, pageHeight: number): Page[] {
  const pageStarts: Line[] = [];
  let wordStartLine: Line | null = null;
  for (const line of listLines(layout)) {
    if (!line.startsMidWord) wordStartLine = line;
    const pageStart = pageStarts.at(-1);
    if (pageStart && !line.startsSection && line.bottom - pageStart.top <= pageHeight) continue;
    pageStarts.push(wordStartLine && line.bottom - wordStartLine.top <= pageHeight ? wordStartLine : line);
  }
  return pageStarts.map(({ start }, index) => ({ start, end: pageStarts[index + 1]?.start ?? null }));
}

/** The index of the page that contains `anchor`. */
export function findPageIndex(pages: Page[], anchor: TextAnchor): number {
  const pageIndex = pages.findLastIndex(({ start }) => compareAnchors(start, anchor) <= 0);
  return Math.max(0, pageIndex);
}
