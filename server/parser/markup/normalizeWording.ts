const LATIN_HOMOGLYPHS = 'ABCEHKMOPTXaceopxy';
const CYRILLIC_HOMOGLYPHS = 'АВСЕНКМОРТХасеорху';
const HOMOGLYPH_IN_CYRILLIC_WORD = new RegExp(`[${LATIN_HOMOGLYPHS}](?:(?=[А-я])|(?<=[А-я].))`, 'g');
const IRREGULAR_SPACE = /\s{2,}|[^\S ]/g;
const IGNORED_TEXT = /\u0301|\p{Format}|\[\d{1,3}\]/gu;

/** The source has a few Latin letters in Russian words, such as the first of «Cщмч.». */
export function replaceHomoglyphs(text: string): string {
  return text.replace(HOMOGLYPH_IN_CYRILLIC_WORD, (letter) =>
    CYRILLIC_HOMOGLYPHS.charAt(LATIN_HOMOGLYPHS.indexOf(letter)),
  );
}

/**
 * The form of a text that the wording rules match: no stress accents, invisible characters, footnote
 * markers or Latin homoglyphs, and single spaces. It is never displayed as instruction text.
 */
export function normalizeWording(text: string): string {
  return replaceHomoglyphs(text.replace(IGNORED_TEXT, '')).replace(IRREGULAR_SPACE, ' ').trim();
}
