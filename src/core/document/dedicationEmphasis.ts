import type { Dedication } from '../settings/settings';

export type Emphasis = 'emphasised' | 'muted' | 'normal';

/** The words that introduce a list of dedications. Every pattern here matches normalized text. */
const INTRODUCTION = '(?:в храме|in biserica cu hramul) ';
/** A branch opens its paragraph, after at most a list letter or the label of a note. */
const BRANCH_PATTERN = new RegExp(`^(?:[а-г]\\. |примечание\\. |кондаки )?${INTRODUCTION}`);
/** The list ends at punctuation or at the first word of the instruction itself. */
const LIST_PATTERN = new RegExp(
  `${INTRODUCTION}(.*?)(?= ?[–—:;.(]| - | (?:тропар|кондак|канон|устав|поется|поются|во? )|$)`,
  'g',
);
const LIST_SEPARATOR = /(?:, | и | или | sau | si )(?:al )?/;

const DEDICATION_NAMES = new Map<string, Dedication>([
  ['господском', 'lord'],
  ['богородицы', 'theotokos'],
  ['богородичном', 'theotokos'],
  ['святого', 'saint'],
  ['mantuitorului', 'lord'],
  ['maicii domnului', 'theotokos'],
  ['unui sfant', 'saint'],
]);

/** Lower case, single spaces, and no diacritics or footnote numbers. */
function normalizeParagraph(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\d]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/**
 * How a paragraph is shown in a church with `dedication`. A branch is muted only when every
 * dedication that it mentions anywhere is recognised and is another one.
 */
export function classifyParagraph(text: string, dedication: Dedication): Emphasis {
  const normalizedText = normalizeParagraph(text);
  if (!BRANCH_PATTERN.test(normalizedText)) return 'normal';

  const dedicationLists = Array.from(normalizedText.matchAll(LIST_PATTERN), ([, list = '']) =>
    list.split(LIST_SEPARATOR).map((name) => DEDICATION_NAMES.get(name)),
  );
  if (dedicationLists[0]?.includes(dedication)) return 'emphasised';
  const mayApply = dedicationLists.flat().some((item) => item === undefined || item === dedication);
  return mayApply ? 'normal' : 'muted';
}
