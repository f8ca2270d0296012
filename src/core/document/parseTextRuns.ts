import { decode } from 'html-entities';

import { parseLink } from './documentLink';
import type { DocumentLink } from './documentLink';

/** Text with one style, for rendering outside the document. */
export interface TextRun {
  text: string;
  isBold: boolean;
  isItalic: boolean;
  isSuperscript: boolean;
  link: DocumentLink | null;
}

/** A tag, or text. The publisher escapes every other angle bracket and writes attributes in double quotes. */
const TOKEN_PATTERN = /<(\/?)([a-z]+)\b[^<>]*>|<?[^<]*/g;

function getAttribute(tag: string, name: string): string | null {
  const value = new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];
  return value === undefined ? null : decode(value, { scope: 'attribute' });
}

/** Parses the markup of `instructionMarkup.ts` into the runs of each paragraph. Unknown tags are ignored. */
export function parseTextRuns(html: string): TextRun[][] {
  const style: Omit<TextRun, 'text'> = { isBold: false, isItalic: false, isSuperscript: false, link: null };
  let runs: TextRun[] = [];
  const paragraphs = [runs];

  for (const [token, closingSlash, tagName] of html.matchAll(TOKEN_PATTERN)) {
    const isOpening = !closingSlash;
    switch (tagName) {
      case undefined:
        if (token) runs.push({ ...style, text: decode(token.replace(/[ \t\r\n]+/g, ' ')) });
        break;
      case 'br':
        runs.push({ ...style, text: '\n' });
        break;
      case 'p':
        runs = [];
        paragraphs.push(runs);
        break;
      case 'b':
        style.isBold = isOpening;
        break;
      case 'i':
        style.isItalic = isOpening;
        break;
      case 'sup':
        style.isSuperscript = isOpening;
        break;
      case 'a':
        style.link = parseLink((name) => getAttribute(token, name));
        break;
    }
  }
  return paragraphs.filter((paragraph) => paragraph.some(({ text }) => text.trim() !== ''));
}
