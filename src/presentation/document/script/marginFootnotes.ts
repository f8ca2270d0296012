import type { Footnote } from '../../../core/day/dayEntry';
import { FOOTNOTE_ATTRIBUTE } from '../../../core/day/instructionMarkup';
import { stackMarginNotes } from '../../../core/document/marginNotes';
import { createElement, getLineHeight } from './dom';
import { attachLink } from './links';
import { renderMarkup } from './renderMarkup';

export interface MarginFootnote {
  marker: Element;
  note: HTMLElement;
}

/** One plain-text note for the first marker of each footnote. Pressing it opens the whole footnote. */
export function renderMarginFootnotes(text: HTMLElement, footnotes: Footnote[]): MarginFootnote[] {
  const pendingFootnotes = new Map(footnotes.map((footnote) => [footnote.id, footnote]));
  return Array.from(text.querySelectorAll('.marker')).flatMap((marker) => {
    const footnote = pendingFootnotes.get(marker.getAttribute(FOOTNOTE_ATTRIBUTE) ?? '');
    if (!footnote) return [];
    pendingFootnotes.delete(footnote.id);
    const paragraphTexts = renderMarkup(footnote.html, '').map((node) => ` ${node.textContent}`);
    const note = createElement('div', 'margin-note', createElement('b', '', footnote.id), ...paragraphTexts);
    return [{ marker, note: attachLink(note, { kind: 'footnote', footnoteId: footnote.id }) }];
  });
}

/** Returns the bottom of the last note, which can lie below the text. */
export function positionMarginFootnotes(marginFootnotes: MarginFootnote[]): number {
  const [firstFootnote] = marginFootnotes;
  if (!firstFootnote) return 0;
  const lineHeight = getLineHeight(firstFootnote.note);
  for (const { note } of marginFootnotes) note.style.removeProperty('-webkit-line-clamp');
  const measuredNotes = marginFootnotes.map(({ marker, note }) => {
    const { top, bottom } = marker.getBoundingClientRect();
    return {
      note,
      markerTop: Math.round((top + bottom - lineHeight) / 2),
      lineCount: Math.round(note.scrollHeight / lineHeight),
    };
  });
  let bottom = 0;
  for (const { note, top, lineCount } of stackMarginNotes(measuredNotes, lineHeight)) {
    note.style.top = `${top}px`;
    note.style.setProperty('-webkit-line-clamp', String(lineCount));
    bottom = top + lineCount * lineHeight;
  }
  return Math.ceil(bottom);
}
