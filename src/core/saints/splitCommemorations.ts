import { normalizeSpelling } from './normalizeText';

/** A doubled last letter marks the plural: «прп.», «прпп.». */
const RANK_ABBREVIATIONS =
  'св+|свт+|прп+|преп|(?:сщ|пр|в|перво)?м(?:ч+|ц+)|(?:сщ|прп)?исп+|прав+|блж+|блгв+|(?:равно)?ап+|прор+|бесср+|страст+';
const OTHER_ABBREVIATIONS = 'кн+|кнг|вел|еп+|архиеп|митр|патр|архим|игум|пресв|ев|обл|[а-я]';

const ENDS_WITH_ABBREVIATION = new RegExp(
  `(?:^|[^а-я-])(?:${RANK_ABBREVIATIONS}|${OTHER_ABBREVIATIONS})$`,
  'i',
);
const STARTS_WITH_RANK = new RegExp(`^\\s*(?:${RANK_ABBREVIATIONS})\\.`, 'i');
const STARTS_SENTENCE = /^[*\s]*\s[А-Я«\d]|^[А-Я]/;
const STARTS_IN_LOWER_CASE = /^\s*[а-я]/;
/** Longer than any abbreviation. */
const CONTEXT_LENGTH = 16;

function isBoundary(text: string, index: number): boolean {
  const character = text[index];
  if (character !== '.' && character !== ';') return false;

  const after = normalizeSpelling(text.slice(index + 1, index + CONTEXT_LENGTH));
  // A proper name after a semicolon continues a list that has one heading.
  if (character === ';') return STARTS_IN_LOWER_CASE.test(after) || STARTS_WITH_RANK.test(after);

  const before = normalizeSpelling(text.slice(Math.max(0, index - CONTEXT_LENGTH), index));
  return (
    STARTS_SENTENCE.test(after) && (STARTS_WITH_RANK.test(after) || !ENDS_WITH_ABBREVIATION.test(before))
  );
}

/**
 * Splits a published paragraph at the full stops and semicolons between its commemorations.
 * Each item retains its spelling and parentheses; its closing punctuation is removed.
 */
export function splitCommemorations(text: string): string[] {
  const items: string[] = [];
  let startIndex = 0;
  let depth = 0;
  for (const { 0: mark, index } of text.matchAll(/[()«».;]/g)) {
    if (mark === '(' || mark === '«') depth += 1;
    else if (mark === ')' || mark === '»') depth = Math.max(0, depth - 1);
    else if (depth === 0 && isBoundary(text, index)) {
      items.push(text.slice(startIndex, index + 1));
      startIndex = index + 1;
    }
  }
  return [...items, text.slice(startIndex)].map(trimItem).filter((item) => item !== '');
}

function trimItem(item: string): string {
  const trimmed = item.trim().replace(/\s*;$/, '');
  const withoutFullStop = trimmed.replace(/\s*\.$/, '');
  return ENDS_WITH_ABBREVIATION.test(normalizeSpelling(withoutFullStop)) ? trimmed : withoutFullStop;
}
