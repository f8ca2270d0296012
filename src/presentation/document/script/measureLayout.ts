import type { DocumentLayout, ParagraphLayout } from '../../../core/document/documentLayout';
import { getLineHeight, listTextNodes, locateCharacter, sharedRange } from './dom';

const COLLAPSIBLE_SPACE_PATTERN = /[ \t\r\n]/;
const WORD_SEPARATOR_PATTERN = /[\s/–—-]/;

/** The lowest integer from `start` that satisfies the monotonic `predicate`. Advances by `step`, then bisects. */
function findLowerBound(start: number, step: number, predicate: (value: number) => boolean): number {
  let low = start;
  let high = start + step;
  while (!predicate(high)) {
    low = high + 1;
    high = low + step;
  }
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** A space at a line break has no reliable box, so the character after it is measured instead. */
function skipSpaces(text: string, startOffset: number): number {
  let offset = startOffset;
  while (COLLAPSIBLE_SPACE_PATTERN.test(text.charAt(offset))) offset += 1;
  return offset;
}

function measureCharacterCenter(textNodes: Text[], characterOffset: number): number {
  const position = locateCharacter(textNodes, characterOffset);
  if (!position) return Infinity;
  sharedRange.setStart(position.node, position.offset);
  sharedRange.setEnd(position.node, position.offset + 1);
  // The first character of a line can also have a box at the end of the previous line.
  const boxes = sharedRange.getClientRects();
  const box = boxes[boxes.length - 1];
  return box ? (box.top + box.bottom) / 2 : measureCharacterCenter(textNodes, characterOffset + 1);
}

/** The stylesheet gives all lines of a paragraph the same height. */
function measureParagraph(paragraph: HTMLElement, documentTop: number): ParagraphLayout {
  const { top, height } = paragraph.getBoundingClientRect();
  const lineHeight = getLineHeight(paragraph);
  const textNodes = listTextNodes(paragraph);
  const text = paragraph.textContent;

  const lineCount = Math.round(height / lineHeight);
  const meanLineLength = Math.ceil(text.length / lineCount);
  const lineStarts = [0];
  let lineStart = 0;
  for (let lineIndex = 1; lineIndex < lineCount; lineIndex += 1) {
    const lineTop = top + lineIndex * lineHeight;
    const isBelowLineTop = (offset: number) =>
      measureCharacterCenter(textNodes, skipSpaces(text, offset)) > lineTop;
    lineStart = skipSpaces(text, findLowerBound(lineStart, meanLineLength, isBelowLineTop));
    lineStarts.push(lineStart);
  }
  const midWordLineStarts = lineStarts.filter(
    (start) => start > 0 && !WORD_SEPARATOR_PATTERN.test(text.charAt(start - 1)),
  );
  return { top: top - documentTop, lineHeight, lineStarts, midWordLineStarts };
}

export function measureLayout(container: HTMLElement, paragraphElements: HTMLElement[]): DocumentLayout {
  const { top: documentTop, height } = container.getBoundingClientRect();
  const paragraphs = paragraphElements.map((element) => measureParagraph(element, documentTop));
  const sections = paragraphs.flatMap(({ top }, paragraphIndex) =>
    paragraphElements[paragraphIndex]?.localName === 'h2' ? [{ top, paragraphIndex }] : [],
  );
  return { height: Math.ceil(height), sections, paragraphs };
}
