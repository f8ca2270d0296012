import { isIsoDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import type { DayEntry } from './dayEntry';
import { DATE_LINK_ATTRIBUTE } from './instructionMarkup';
import { listAllSections } from './orders';

const DATE_LINK_PATTERN = new RegExp(`<a ${DATE_LINK_ATTRIBUTE}="([\\d-]{10})"`, 'g');

/** The other dates that the preamble, any order or any footnote of `day` links to, each once. */
export function listLinkedDates(day: DayEntry): IsoDate[] {
  const fragments = [...listAllSections(day), ...day.footnotes];
  const dates = [day.preambleHtml ?? '', ...fragments.map(({ html }) => html)].flatMap((html) =>
    Array.from(html.matchAll(DATE_LINK_PATTERN), ([, date = '']) => date),
  );
  return [...new Set(dates)].filter((date) => date !== day.date && isIsoDate(date));
}
