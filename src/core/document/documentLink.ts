import { isIsoDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import { DATE_LINK_ATTRIBUTE, FOOTNOTE_ATTRIBUTE } from '../day/instructionMarkup';

export type DocumentLink =
  | { kind: 'footnote'; footnoteId: string }
  | { kind: 'day'; date: IsoDate }
  | { kind: 'external'; url: string };

const WEB_URL_PATTERN = /^https?:\/\/[^\s/]\S*$/i;

/** Reads the target of an `<a>` element. Null for an invalid date, or a URL that is not http or https. */
export function parseLink(getAttribute: (name: string) => string | null): DocumentLink | null {
  const footnoteId = getAttribute(FOOTNOTE_ATTRIBUTE);
  if (footnoteId) return { kind: 'footnote', footnoteId };
  const date = getAttribute(DATE_LINK_ATTRIBUTE);
  if (date && isIsoDate(date)) return { kind: 'day', date };
  const url = getAttribute('href');
  return url && WEB_URL_PATTERN.test(url) ? { kind: 'external', url } : null;
}
