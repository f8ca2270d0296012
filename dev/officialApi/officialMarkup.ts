import type { Footnote, OrderId } from '../../src/core/day/dayEntry';
import { liturgyMessages } from '../../src/core/i18n/messages/liturgyMessages';

const ORDER_LETTERS = liturgyMessages.ru.orderLetters;

/** Converts the markup of `instructionMarkup.ts` to that of the official source. */
export function convertToOfficialMarkup(html: string): string {
  return html
    .replace(/<(\/?)b>/g, '<$1strong>')
    .replace(/<(\/?)i>/g, '<$1em>')
    .replaceAll('<aside>', '<div class="ln-emb-note">')
    .replaceAll('</aside>', '</div>')
    .replace(
      /<a data-footnote="(\d+)">\d+<\/a>/g,
      '<sup><a href="#ln-note-$1" id="ln-note-ref-$1">[$1]</a></sup>',
    );
}

export function renderNote(html: string): string {
  return `<div class="ln-emb-note"><p><strong><em>Примечание.</em></strong> ${html}</p></div>`;
}

export function renderOrderDeclaration(orderId: OrderId): string {
  return `<strong><a href="#ln-nav-${orderId}" id="ln-nav-ref-${orderId}">(${ORDER_LETTERS[orderId]})</a></strong>`;
}

/** Puts the order's letter at the start of the first paragraph of `html`. */
export function addOrderLetter(html: string, orderId: OrderId): string {
  const anchor = `<a href="#ln-nav-ref-${orderId}" id="ln-nav-${orderId}">${ORDER_LETTERS[orderId]}.</a>`;
  return html.replace('<p>', `<p><strong>${anchor}</strong> `);
}

export function renderFootnotes(footnotes: Footnote[]): string {
  if (footnotes.length === 0) return '';
  const items = footnotes.map(({ id, html }) =>
    convertToOfficialMarkup(html).replace(
      '<p>',
      `<p><sup><a href="#ln-note-ref-${id}" id="ln-note-${id}">${id}</a></sup> `,
    ),
  );
  return `<div class="ln-notes">${items.join('\n')}</div>`;
}
