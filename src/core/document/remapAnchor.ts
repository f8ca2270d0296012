import type { DayEntry } from '../day/dayEntry';
import { FOOTNOTE_ATTRIBUTE } from '../day/instructionMarkup';
import type { TextAnchor } from '../day/readingPosition';

type InstructionText = Pick<DayEntry, 'preambleHtml' | 'sections'>;

/** Tags, and footnote markers, which a correction can renumber. */
const IGNORED_MARKUP = new RegExp(`<a ${FOOTNOTE_ATTRIBUTE}=[^>]*>[^<]*|<[^>]*>`, 'g');

function splitParagraphs(html: string): string[] {
  return html
    .split('<p>')
    .slice(1)
    .map((paragraphHtml) => paragraphHtml.replace(IGNORED_MARKUP, ''));
}

/** Parallel to `DocumentLayout.paragraphs`, in which each section's heading has an entry. */
function listParagraphTexts({ preambleHtml, sections }: InstructionText): string[] {
  return [
    ...splitParagraphs(preambleHtml ?? ''),
    ...sections.flatMap(({ kinds, html }) => [kinds.join(), ...splitParagraphs(html)]),
  ];
}

/**
 * Finds the paragraph of `anchor` in a corrected version of the text.
 * A paragraph that was itself changed retains its distance from the nearest unchanged one before it.
 */
export function remapAnchor(
  anchor: TextAnchor,
  previous: InstructionText,
  corrected: InstructionText,
): TextAnchor {
  const previousTexts = listParagraphTexts(previous);
  const correctedTexts = listParagraphTexts(corrected);
  const isUniqueIn = (texts: string[], text: string) => texts.filter((other) => other === text).length === 1;
  const referenceText = previousTexts
    .slice(0, anchor.paragraphIndex + 1)
    .findLast((text) => isUniqueIn(previousTexts, text) && isUniqueIn(correctedTexts, text));
  if (referenceText === undefined) return anchor;
  const indexShift = correctedTexts.indexOf(referenceText) - previousTexts.indexOf(referenceText);
  return { ...anchor, paragraphIndex: anchor.paragraphIndex + indexShift };
}
