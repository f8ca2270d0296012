import { DATE_LINK_ATTRIBUTE, FOOTNOTE_ATTRIBUTE } from '../../../src/core/day/instructionMarkup';
import type { Link, Paragraph, SourceRun } from './paragraph';

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

interface Tag {
  start: string;
  end: string;
}

const BOLD_TAG: Tag = { start: '<b>', end: '</b>' };
const ITALIC_TAG: Tag = { start: '<i>', end: '</i>' };
const SUPERSCRIPT_TAG: Tag = { start: '<sup>', end: '</sup>' };

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

function formatLinkAttribute(link: Link | null): string | null {
  switch (link?.kind) {
    case 'footnote':
      return `${FOOTNOTE_ATTRIBUTE}="${link.id}"`;
    case 'date':
      return `${DATE_LINK_ATTRIBUTE}="${link.date}"`;
    case 'external':
      return `href="${escapeHtml(link.url)}"`;
    default:
      return null;
  }
}

/** From the outermost to the innermost. */
function listStyleTags(run: SourceRun): Tag[] {
  const tags = [];
  if (run.isBold) tags.push(BOLD_TAG);
  if (run.isItalic) tags.push(ITALIC_TAG);
  if (run.isSuperscript) tags.push(SUPERSCRIPT_TAG);
  return tags;
}

/** Closes and opens only the tags that differ. */
function renderTagChange(openTags: Tag[], nextTags: Tag[]): string {
  let sharedCount = 0;
  while (sharedCount < openTags.length && openTags[sharedCount] === nextTags[sharedCount]) sharedCount += 1;
  const endTags = openTags.slice(sharedCount).reduce((html, tag) => tag.end + html, '');
  return nextTags.slice(sharedCount).reduce((html, tag) => html + tag.start, endTags);
}

function renderRuns(runs: SourceRun[]): string {
  let html = '';
  let openTags: Tag[] = [];
  for (const run of runs) {
    const tags = listStyleTags(run);
    const text = escapeHtml(run.text);
    const linkAttribute = formatLinkAttribute(run.link);
    html += renderTagChange(openTags, tags) + (linkAttribute ? `<a ${linkAttribute}>${text}</a>` : text);
    openTags = tags;
  }
  return html + renderTagChange(openTags, []);
}

function renderBoundary(previous: Paragraph | undefined, next: Paragraph | undefined): string {
  if (previous && next && previous.note === next.note) return next.followsLineBreak ? '<br>' : '</p><p>';
  const endTags = previous?.note ? '</p></aside>' : '</p>';
  const startTags = next?.note ? '<aside><p>' : '<p>';
  return (previous ? endTags : '') + (next ? startTags : '');
}

/**
 * Writes the markup of `instructionMarkup.ts`. This is the allowlist: every tag and attribute name comes
 * from this file, and all source text is escaped.
 */
export function renderParagraphs(paragraphs: Paragraph[]): string {
  const parts = paragraphs.map(
    (paragraph, index) => renderBoundary(paragraphs[index - 1], paragraph) + renderRuns(paragraph.runs),
  );
  return parts.join('') + renderBoundary(paragraphs.at(-1), undefined);
}
