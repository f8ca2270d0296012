import type { DayEntry } from '../day/dayEntry';
import { FOOTNOTE_ATTRIBUTE } from '../day/instructionMarkup';
import type { TextAnchor } from '../day/readingPosition';

type InstructionText = Pick<DayEntry, 'preambleHtml' | 'sections'>;

const CONTEXT_PARAGRAPH_COUNT = 4;
const PREFIX_LENGTH = 32;
/** Tags, and footnote markers, which a correction can renumber. */
const IGNORED_MARKUP = new RegExp(`<a ${FOOTNOTE_ATTRIBUTE}=[^>]*>[^<]*|<[^>]*>`, 'g');

function splitParagraphs(html: string): string[] {
  return html.split('<p>').slice(1);
}

/** Parallel to `DocumentLayout.paragraphs`, in which each section's heading has an entry. */
function listParagraphs({ preambleHtml, sections }: InstructionText): string[] {
  return [
    ...splitParagraphs(preambleHtml ?? ''),
    ...sections.flatMap(({ kinds, html }) => [kinds.join(), ...splitParagraphs(html)]),
  ];
}

function getTextPrefix(html: string): string {
  return html.replace(IGNORED_MARKUP, '').slice(0, PREFIX_LENGTH);
}

export function getHeadingAnchor(
  { preambleHtml, sections }: InstructionText,
  sectionIndex: number,
): TextAnchor {
  const precedingText = { preambleHtml, sections: sections.slice(0, sectionIndex) };
  return { paragraphIndex: listParagraphs(precedingText).length, characterOffset: 0 };
}

/** The prefixes of the anchor's paragraph and of those before it, nearest first. */
export function getAnchorContext(anchor: TextAnchor, text: InstructionText): string[] {
  return listParagraphs(text)
    .slice(0, anchor.paragraphIndex + 1)
    .slice(-CONTEXT_PARAGRAPH_COUNT)
    .map(getTextPrefix)
    .reverse();
}

/**
 * Finds the paragraph of `anchor` in `text`, which can have been corrected since `context` was taken.
 * Each prefix that still occurs narrows the candidates, and the one nearest to the previous index wins.
 */
export function relocateAnchor(
  anchor: TextAnchor,
  context: readonly string[],
  text: InstructionText,
): TextAnchor {
  const prefixes = listParagraphs(text).map(getTextPrefix);
  let candidates = prefixes.map((_, index) => index);
  for (const [distance, prefix] of context.entries()) {
    const matches = candidates.filter((index) => prefixes[index - distance] === prefix);
    if (matches.length > 0) candidates = matches;
  }
  const getShift = (index: number) => Math.abs(index - anchor.paragraphIndex);
  const [paragraphIndex = 0] = candidates.sort((first, second) => getShift(first) - getShift(second));
  return { ...anchor, paragraphIndex };
}
