import type { TextAnchor } from '../day/readingPosition';

/** A paragraph or a section heading. Distances are in dp from the top of the document. */
export interface ParagraphLayout {
  top: number;
  lineHeight: number;
  /** The character offset at which each line starts. */
  lineStarts: number[];
  /** Those of `lineStarts` that are inside a word. */
  midWordLineStarts: number[];
}

export interface SectionLayout {
  top: number;
  /** The index of the section's heading in `DocumentLayout.paragraphs`. */
  paragraphIndex: number;
}

export interface DocumentLayout {
  height: number;
  /** One for each section of the content, in the same order. */
  sections: SectionLayout[];
  paragraphs: ParagraphLayout[];
}

export const START_ANCHOR: TextAnchor = { paragraphIndex: 0, characterOffset: 0 };

/** A scroll view rounds its offset to device pixels. */
const OFFSET_TOLERANCE = 1;

/** Negative when `first` precedes `second` in the text. */
export function compareAnchors(first: TextAnchor, second: TextAnchor): number {
  return first.paragraphIndex - second.paragraphIndex || first.characterOffset - second.characterOffset;
}

/** The start of the first line that lies wholly below `offset`, or of the last line when there is none. */
export function getAnchorAtOffset({ paragraphs }: DocumentLayout, offset: number): TextAnchor {
  let anchor = START_ANCHOR;
  for (const [paragraphIndex, { top, lineHeight, lineStarts }] of paragraphs.entries()) {
    const lineIndex = Math.max(0, Math.ceil((offset - OFFSET_TOLERANCE - top) / lineHeight));
    anchor = { paragraphIndex, characterOffset: lineStarts[lineIndex] ?? lineStarts.at(-1) ?? 0 };
    if (lineIndex < lineStarts.length) break;
  }
  return anchor;
}

/** The top of the line that contains `anchor`. An anchor past the end gives the last paragraph. */
export function getAnchorOffset({ paragraphs }: DocumentLayout, anchor: TextAnchor): number {
  const paragraph = paragraphs[anchor.paragraphIndex];
  if (!paragraph) return paragraphs.at(-1)?.top ?? 0;
  const lineIndex = paragraph.lineStarts.findLastIndex((start) => start <= anchor.characterOffset);
  return paragraph.top + Math.max(0, lineIndex) * paragraph.lineHeight;
}

/** -1 when `anchor` is in the preamble. */
export function getSectionIndex({ sections }: DocumentLayout, anchor: TextAnchor): number {
  return sections.findLastIndex(({ paragraphIndex }) => paragraphIndex <= anchor.paragraphIndex);
}
