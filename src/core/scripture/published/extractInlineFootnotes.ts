import { hasReferenceFragment } from './findReferences';

/** Matches a printed marker (`**`) or the marker that replaced an inlined footnote (`{0}`). */
export const MARKER_PATTERN = /\*+|\{\d+\}/g;

/** A footnote is a sentence or cites a reading; «(под зачало)» and «(Недели 29-й)» do neither. */
function isFootnote(parenthesizedText: string): boolean {
  return /^[А-ЯЁ].*\.$/.test(parenthesizedText) || hasReferenceFragment(parenthesizedText);
}

/** Replaces each parenthesized footnote with a marker. An unbalanced parenthesis stays in the text. */
export function extractInlineFootnotes(sourceText: string): {
  text: string;
  footnotesByMarker: Map<string, string>;
} {
  const footnotesByMarker = new Map<string, string>();
  let text = '';
  let copiedLength = 0;
  let depth = 0;
  let openingIndex = 0;

  for (const { 0: parenthesis, index } of sourceText.matchAll(/[()]/g)) {
    if (parenthesis === '(') {
      if (depth === 0) openingIndex = index;
      depth += 1;
    } else if (depth > 0) {
      depth -= 1;
      if (depth > 0) continue;
      const content = sourceText.slice(openingIndex + 1, index).trim();
      if (!isFootnote(content)) continue;
      const marker = `{${footnotesByMarker.size}}`;
      footnotesByMarker.set(marker, content);
      text += sourceText.slice(copiedLength, openingIndex) + marker;
      copiedLength = index + 1;
    }
  }
  return { text: text + sourceText.slice(copiedLength), footnotesByMarker };
}
