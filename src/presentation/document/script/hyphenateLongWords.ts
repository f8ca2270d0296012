import { findHyphenOffsets } from '../../../core/document/hyphenation';
import { createElement, listTextNodes } from './dom';

/** Slightly above the average for Russian in Noto Serif. */
const LETTER_WIDTH_EM = 0.66;

/**
 * Lets the words that may be wider than the line break at syllables; old WebViews have no dictionary
 * for `hyphens: auto`. The soft hyphens are generated content, so character offsets do not change.
 */
export function hyphenateLongWords(container: HTMLElement, lineWidthEm: number): void {
  for (const hyphen of container.querySelectorAll('.soft-hyphen')) hyphen.remove();
  container.normalize();
  const minLetterCount = Math.max(1, Math.floor(lineWidthEm / LETTER_WIDTH_EM));
  for (const node of listTextNodes(container)) {
    for (const offset of findHyphenOffsets(node.data, minLetterCount).reverse()) {
      node.splitText(offset).before(createElement('span', 'soft-hyphen'));
    }
  }
}
