import { Parser } from 'htmlparser2';

/** htmlparser2 spends time proportional to the depth on every tag, so unbounded nesting is quadratic. */
const MAX_NESTING_DEPTH = 512;
/** Far above any real day. Memory use grows with the element count, not with the length of the text. */
const MAX_ELEMENT_COUNT = 100_000;
const SENTINEL_TAG = 'end-of-input';

export type Attributes = Partial<Record<string, string>>;

export interface HtmlVisitor {
  openElement(tagName: string, attributes: Attributes): void;
  closeElement(tagName: string): void;
  /** Receives decoded text, possibly in several parts. */
  addText(text: string): void;
}

/**
 * Visits tolerant HTML in one pass. Every opened element is closed, also a void or unclosed one.
 * Throws when an unterminated tag, comment or script would hide the rest of the text.
 */
export function walkHtml(html: string, visitor: HtmlVisitor): void {
  let depth = 0;
  let elementCount = 0;
  let lastTagName = '';
  new Parser({
    onopentag(tagName, attributes) {
      depth += 1;
      if (depth > MAX_NESTING_DEPTH) {
        throw new Error(`malformed HTML: elements are nested more than ${MAX_NESTING_DEPTH} levels deep`);
      }
      elementCount += 1;
      if (elementCount > MAX_ELEMENT_COUNT) {
        throw new Error(`malformed HTML: it has more than ${MAX_ELEMENT_COUNT} elements`);
      }
      lastTagName = tagName;
      visitor.openElement(tagName, attributes);
    },
    onclosetag(tagName) {
      depth -= 1;
      visitor.closeElement(tagName);
    },
    ontext: (text) => visitor.addText(text),
  }).end(`${html}<${SENTINEL_TAG}>`);
  if (lastTagName !== SENTINEL_TAG)
    throw new Error('malformed HTML: it ends inside a tag, a comment or a script');
}
