import { ORDER_IDS } from '../../../src/core/day/dayEntry';
import type { OrderId } from '../../../src/core/day/dayEntry';
import type { Paragraph } from '../markup/paragraph';
import { splitSections } from './sections';
import type { SourceSection } from './sections';
import { matchOpening } from './serviceOpenings';

export interface SourceOrder {
  id: OrderId;
  sections: SourceSection[];
}

interface OrderedText {
  /** What precedes the first service of the first order. */
  introduction: Paragraph[];
  /** A day without lettered orders has the single order A. */
  orders: [SourceOrder, ...SourceOrder[]];
}

/**
 * The printed letters are Cyrillic, or their Latin homoglyphs by misprint.
 * «В» is the third order, although it looks like the second id.
 */
const PRINTED_LETTERS: Record<OrderId, string[]> = { A: ['А', 'A'], B: ['Б'], C: ['В', 'B'], D: ['Г'] };

export const LEADING_LETTER = /^([АБВГAB]) ?[.)] ?/;
/** «А. В храме Господском…» is an item of a list inside the Liturgy. */
const DEDICATION_ITEM = /^(?:Если |В )храм/;
const SERVICE_TITLE = /^(?:Порядок |Совершается )?(?:\S+(?:ая|ой|ния) )?служб[аы]/i;

export function parseOrderLetter(letter: string): OrderId | undefined {
  return ORDER_IDS.find((id) => PRINTED_LETTERS[id].includes(letter));
}

function removeLetter(paragraph: Paragraph): Paragraph {
  return { ...paragraph, wording: paragraph.wording.replace(LEADING_LETTER, '') };
}

/** The confidence, from 0 to 3, that `paragraph` starts order `id`. */
function scoreOrderStart(paragraph: Paragraph, id: OrderId, isDeclared: boolean): number {
  const letter = LEADING_LETTER.exec(paragraph.wording)?.[1] ?? '';
  if (parseOrderLetter(letter) !== id || paragraph.note) return 0;
  const link = paragraph.runs[0]?.link;
  if (link?.kind === 'anchor' && link.name === `ln-nav-${id}`) return 3;
  const { wording } = removeLetter(paragraph);
  if (DEDICATION_ITEM.test(wording)) return 0;
  if (wording === '' || SERVICE_TITLE.test(wording) || matchOpening(wording)) return 2;
  return isDeclared ? 1 : 0;
}

/** The first paragraph with the highest score from `firstIndex` on, or -1. */
function findOrderStart(
  paragraphs: Paragraph[],
  id: OrderId,
  firstIndex: number,
  isDeclared: boolean,
): number {
  let best = { index: -1, score: 0 };
  paragraphs.forEach((paragraph, index) => {
    const score = index < firstIndex ? 0 : scoreOrderStart(paragraph, id, isDeclared);
    if (score > best.score) best = { index, score };
  });
  return best.index;
}

/** The index of each order's first paragraph; empty on a day without orders. */
function findOrderStarts(paragraphs: Paragraph[], declaredIds: OrderId[]): number[] {
  const findStart = (id: OrderId, firstIndex: number) =>
    findOrderStart(paragraphs, id, firstIndex, declaredIds.includes(id));

  const secondIndex = findStart('B', 1);
  if (secondIndex < 0) return [];
  const precedingParagraphs = paragraphs.slice(0, secondIndex);
  const letteredIndex = findOrderStart(precedingParagraphs, 'A', 0, true);
  // Without a printed «А.», the first order starts with the first service.
  const firstIndex =
    letteredIndex < 0 ? splitSections(precedingParagraphs).introduction.length : letteredIndex;
  if (firstIndex === secondIndex) return [];

  const thirdIndex = findStart('C', secondIndex + 1);
  const fourthIndex = thirdIndex < 0 ? -1 : findStart('D', thirdIndex + 1);
  return [firstIndex, secondIndex, thirdIndex, fourthIndex].filter((index) => index >= 0);
}

/** Text before the first service, such as a reference to another day, becomes a section with no `kinds`. */
function listOrderSections(paragraphs: Paragraph[]): SourceSection[] {
  const { introduction, sections } = splitSections(paragraphs);
  return introduction.length > 0 ? [{ kinds: [], paragraphs: introduction }, ...sections] : sections;
}

/** Splits the text after the header. Services that precede «А.» are part of every order. */
export function splitOrders(paragraphs: Paragraph[], declaredIds: OrderId[]): OrderedText {
  const startIndexes = findOrderStarts(paragraphs, declaredIds);
  const { introduction, sections: sharedSections } = splitSections(paragraphs.slice(0, startIndexes[0]));

  const [firstOrder, ...otherOrders] = ORDER_IDS.slice(0, startIndexes.length).map((id, orderIndex) => {
    const orderParagraphs = paragraphs
      .slice(startIndexes[orderIndex], startIndexes[orderIndex + 1])
      .map((paragraph, index) => (index === 0 ? removeLetter(paragraph) : paragraph));
    return { id, sections: [...sharedSections, ...listOrderSections(orderParagraphs)] };
  });
  return { introduction, orders: [firstOrder ?? { id: 'A', sections: sharedSections }, ...otherOrders] };
}
