import { FOOTNOTE_ATTRIBUTE, INSTRUCTION_TAGS } from '../../../core/day/instructionMarkup';
import { parseLink } from '../../../core/document/documentLink';
import { createElement, NO_BREAK_SPACE } from './dom';
import { attachLink } from './links';

const ALLOWED_TAGS = new Set<string>(INSTRUCTION_TAGS);
const UNBREAKABLE_PATTERN = /((?:\d-|«…)\p{L}\p{M}*)/u;

/** A dash does not start a line, an opening ellipsis does not end one, and «7-й» is not split. */
function renderText(text: string): Node[] {
  // `split` puts the matches of the pattern's group at the odd indexes.
  return text
    .replace(/ (?=[–—])/g, NO_BREAK_SPACE)
    .split(UNBREAKABLE_PATTERN)
    .map((part, index) => (index % 2 === 1 ? createElement('span', 'unbreakable', part) : new Text(part)));
}

function renderLink(source: Element, children: Node[], footnoteLabel: string): Node[] {
  const link = parseLink((name) => source.getAttribute(name));
  if (!link) return children;
  if (link.kind !== 'footnote') return [attachLink(createElement('a', 'link', ...children), link)];

  const marker = createElement('a', 'marker', createElement('span', '', ...children));
  marker.setAttribute(FOOTNOTE_ATTRIBUTE, link.footnoteId);
  marker.setAttribute('aria-label', `${footnoteLabel} ${link.footnoteId}`);
  return [attachLink(marker, link)];
}

function renderChildren(parent: Node, footnoteLabel: string): Node[] {
  return Array.from(parent.childNodes).flatMap((source) => {
    if (source instanceof Text) return renderText(source.data);
    if (!(source instanceof Element)) return [];
    const children = renderChildren(source, footnoteLabel);
    if (source.localName === 'a') return renderLink(source, children, footnoteLabel);
    return ALLOWED_TAGS.has(source.localName) ? [createElement(source.localName, '', ...children)] : children;
  });
}

/** Parses `html` in an inert template and builds new nodes from it, so no other tag or attribute survives. */
export function renderMarkup(html: string, footnoteLabel: string): Node[] {
  const template = document.createElement('template');
  template.innerHTML = html;
  return renderChildren(template.content, footnoteLabel);
}
