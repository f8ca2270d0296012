import type { Footnote, Section } from '../day/dayEntry';
import { FOOTNOTE_ATTRIBUTE } from '../day/instructionMarkup';
import { listOrders } from '../day/orders';
import type { OrderedDay } from '../day/orders';

const MARKER_PATTERN = new RegExp(`<a ${FOOTNOTE_ATTRIBUTE}="([^"]*)"`, 'g');

function collectMarkerIds(fragments: Pick<Section, 'html'>[]): Set<string | undefined> {
  return new Set(fragments.flatMap(({ html }) => Array.from(html.matchAll(MARKER_PATTERN), ([, id]) => id)));
}

/** The day's footnotes, without those whose markers are only in the text of other orders. */
export function listOrderFootnotes(day: OrderedDay): Footnote[] {
  const displayedIds = collectMarkerIds([
    { html: day.preambleHtml ?? '' },
    ...day.sections,
    ...day.footnotes,
  ]);
  const anyOrderIds = collectMarkerIds(listOrders(day).flatMap(({ order }) => order.sections));
  return day.footnotes.filter(({ id }) => displayedIds.has(id) || !anyOrderIds.has(id));
}
