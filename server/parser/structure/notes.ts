import type { Container, Paragraph } from '../markup/paragraph';
import { matchOpening } from './serviceOpenings';

const NOTE_OPENING = /^Примечани[ея](?: \d+)? ?[.:]/;

/** Makes a note of each «Примечание.» paragraph that the source's markup does not already mark as one. */
export function markNotes(paragraphs: Paragraph[]): Paragraph[] {
  let note: Container | null = null;
  return paragraphs.map((paragraph) => {
    if (NOTE_OPENING.test(paragraph.wording)) note = { parent: null };
    else if (!paragraph.followsLineBreak || matchOpening(paragraph.wording)) note = null;
    return note && !paragraph.note ? { ...paragraph, note } : paragraph;
  });
}
