import type { Page } from '../../../core/document/pagination';
import { listTextNodes, locateCharacter, sharedRange } from './dom';

/** A copy of `paragraph` with only the characters from `startOffset` to before `endOffset`. */
function sliceParagraph(paragraph: HTMLElement, startOffset: number, endOffset: number): HTMLElement {
  const slice = paragraph.cloneNode(true) as HTMLElement;
  const textNodes = listTextNodes(slice);
  const end = locateCharacter(textNodes, endOffset - 1);
  if (end) {
    sharedRange.selectNodeContents(slice);
    sharedRange.setStart(end.node, end.offset + 1);
    sharedRange.deleteContents();
  }
  const start = locateCharacter(textNodes, startOffset);
  if (start) {
    sharedRange.selectNodeContents(slice);
    sharedRange.setEnd(start.node, start.offset);
    sharedRange.deleteContents();
  }
  return slice;
}

/**
 * Copies one page's text out of the measured document. Nothing is clipped, so no line or diacritic
 * can be cut, and the cost does not depend on the document's length.
 */
export function renderPage(paragraphs: HTMLElement[], { start, end }: Page): Node[] {
  const containers: { source: Node; copy: Node }[] = [];
  const pageParagraphs = paragraphs.slice(start.paragraphIndex, end ? end.paragraphIndex + 1 : undefined);
  pageParagraphs.forEach((paragraph, index) => {
    const startOffset = index === 0 ? start.characterOffset : 0;
    const endOffset = end && index === pageParagraphs.length - 1 ? end.characterOffset : Infinity;
    const source = paragraph.parentNode;
    if (!source || endOffset === 0) return;
    if (containers.at(-1)?.source !== source) containers.push({ source, copy: source.cloneNode() });
    containers.at(-1)?.copy.appendChild(sliceParagraph(paragraph, startOffset, endOffset));
  });
  return containers.map(({ copy }) => copy);
}
