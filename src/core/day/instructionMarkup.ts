/**
 * The markup of `preambleHtml`, `Section.html` and `Footnote.html`.
 *
 * A fragment is a flat list of blocks: `<p>`, or an `<aside>` (an inline note) that holds `<p>` elements.
 * A paragraph holds text, `<b>`, `<i>`, `<sup>`, `<br>` and three kinds of link:
 *
 * - `<a data-footnote="3">3</a>`: the marker of the footnote with id "3"
 * - `<a data-date="2026-06-08">26 мая</a>`: another day of the same edition, by civil date
 * - `<a href="https://…">`: an external page, http or https
 */
export const INSTRUCTION_TAGS = ['p', 'aside', 'b', 'i', 'sup', 'br', 'a'] as const;

export const FOOTNOTE_ATTRIBUTE = 'data-footnote';
export const DATE_LINK_ATTRIBUTE = 'data-date';
