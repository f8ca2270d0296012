import { encode } from 'html-entities';

import type { Ending, Hymn, HymnKind, TextReference } from '../hymn';
import type { Incipits, PhraseBook } from './phraseBook';

function findIncipit(incipits: Incipits, text: TextReference): string | undefined {
  switch (text.table) {
    case 'fixed':
      return incipits.fixed[text.id];
    case 'tone':
      return incipits.tone[text.id][text.tone - 1];
    case 'weekday':
      return incipits.weekday[text.id][text.weekday];
    case 'feast':
      return incipits.feast[text.id][text.feast];
    case 'dailyTheotokion':
      return incipits.dailyTheotokion[text.id][text.tone - 1]?.[text.weekday - 1];
  }
}

function renderTone({ tone, isUncertain }: Hymn, phrases: PhraseBook): string {
  if (isUncertain) return ` (${phrases.ifPrinted})`;
  if (tone === undefined) return '';
  return phrases.formatTones(typeof tone === 'number' ? [tone] : tone);
}

function renderHymn(hymn: Hymn, phrases: PhraseBook, precedingKind?: HymnKind): string {
  const { kind, text, repeatCount } = hymn;
  const incipit = text ? findIncipit(phrases.incipits, text) : hymn.incipit;
  return [
    kind ? phrases.formatHymnName({ ...hymn, kind }, precedingKind) : '',
    renderTone(hymn, phrases),
    incipit ? phrases.quoteIncipit(encode(incipit), kind !== undefined) : '',
    kind === 'communionHymn' && !incipit ? ` (${phrases.seeMenaion})` : '',
    repeatCount ? ` (${phrases.repeatCounts[repeatCount]})` : '',
  ].join('');
}

/** A comma joins plain hymns of one kind; a semicolon follows a hymn that has commas of its own. */
export function renderHymnList(hymns: Hymn[], phrases: PhraseBook): string {
  return hymns
    .map((hymn, index) => {
      const preceding = hymns[index - 1];
      if (!preceding) return renderHymn(hymn, phrases);
      const separator = preceding.kind === hymn.kind && preceding.tone === undefined ? ', ' : '; ';
      return separator + renderHymn(hymn, phrases);
    })
    .join('');
}

/** No clause, or one: "Glory" and "Both now" share a sentence. */
export function renderEnding(
  { glory, bothNow }: Ending,
  phrases: PhraseBook,
  precedingKind?: HymnKind,
): string[] {
  const { endings } = phrases;
  const parts = [
    glory && `${endings.glory} ${renderHymn(glory, phrases, precedingKind)}`,
    bothNow &&
      `${glory ? endings.bothNow : endings.gloryBothNow} ${renderHymn(bothNow, phrases, glory?.kind ?? precedingKind)}`,
  ].filter((part) => part !== undefined);
  return parts.length > 0 ? [parts.join(', ')] : [];
}
