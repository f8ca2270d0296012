import type { IsoDate } from '../../../src/core/date/isoDate';
import type { OrderId } from '../../../src/core/day/dayEntry';
import type { Paragraph } from '../markup/paragraph';
import { readParagraphs } from '../markup/readParagraphs';
import { extractFootnotes } from './footnotes';
import type { SourceFootnote } from './footnotes';
import { readHeader } from './header';
import type { Header } from './header';
import { addLinks } from './links';
import { markNotes } from './notes';
import { splitOrders } from './orders';
import type { SourceOrder } from './orders';
import { findRankWording, readDeclarations } from './rankParagraph';

export interface DeclaredOrder extends SourceOrder {
  /** What the rank paragraph says of the order; empty if it says nothing. */
  declaration: string;
}

interface Instructions {
  header: Header;
  /** The header and everything else before the first service. */
  preamble: Paragraph[];
  /** A day without lettered orders has the single order A. */
  orders: DeclaredOrder[];
  defaultOrderId: OrderId;
  footnotes: SourceFootnote[];
}

/** Reads the structure of one day's `content`. Throws when it is malformed or of another date. */
export function parseInstructions(content: string, date: IsoDate): Instructions {
  const { text, footnotes } = extractFootnotes(
    readParagraphs(content).map((paragraph) => addLinks(paragraph, date)),
  );
  const paragraphs = markNotes(text);
  const header = readHeader(paragraphs, date);
  const body = paragraphs.slice(header.endIndex);
  const declarations = readDeclarations(body);
  const { introduction, orders } = splitOrders(body, [...declarations.keys()]);

  function getDeclaration({ id, sections }: SourceOrder): string {
    const declaration = declarations.get(id);
    if (declaration) return declaration;
    const firstParagraphs = sections[0]?.paragraphs.slice(0, 1) ?? [];
    return findRankWording([...(id === 'A' ? introduction : []), ...firstParagraphs]);
  }

  return {
    header,
    preamble: [...paragraphs.slice(0, header.endIndex), ...introduction],
    orders: orders.map((order) => ({ ...order, declaration: getDeclaration(order) })),
    defaultOrderId: [...declarations.keys()].find((id) => orders.some((order) => order.id === id)) ?? 'A',
    footnotes,
  };
}
