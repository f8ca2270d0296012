import { capitalizeText } from '../../src/core/utils/capitalizeText';

/** The lower-case civil spelling of each normalized Slavonic word. */
export type CivilDictionary = ReadonlyMap<string, string>;

const WORD_PATTERN = /[\p{L}\p{M}]+/gu;

const TITLO_PATTERN = /[\u0483\u2de0-\u2dff]/;
const DIVINE_NAME_PATTERN =
  /^(?:бо[гжз]|господ(?!ств)|иисус|христ(?!и))|^(?:дух(?:а|у|ом)?|дусе|от(?:ец|ц[аеу]|цем|че)|сын(?:[аеу]|ом)?)$/;

/** For words that the dictionary lacks. Breathings are dropped and every accent becomes an acute. */
const LETTER_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/[\u0486\u033e\u030f]|(?<=і)\u0308|ъ$/g, ''],
  [/[\u0300\u0311]/g, '\u0301'],
  [/[ѣє]/g, 'е'],
  [/(?<=[ае]\u0301?)ѵ(?!\u0301)/g, 'в'],
  [/[іѵ]/g, 'и'],
  [/[ѡѻѽ]/g, 'о'],
  [/ѿ/g, 'от'],
  [/[ꙋѹ]/g, 'у'],
  [/[ѧꙗ]/g, 'я'],
  [/ѕ/g, 'з'],
  [/ѳ/g, 'ф'],
  [/ѯ/g, 'кс'],
  [/ѱ/g, 'пс'],
];

/** The sources differ in case, in composed letters and in how they encode the uk digraph. */
function normalizeWord(word: string): string {
  return word
    .toLowerCase()
    .normalize('NFD')
    .replace(/\u1c82у|^оу/, 'ѹ');
}

/** Parses `slavonic<TAB>civil<TAB>frequency` lines. */
export function parseCivilDictionary(sourceText: string): CivilDictionary {
  const dictionary = new Map<string, string>();
  for (const line of sourceText.split('\n')) {
    const [slavonicWord, civilWord] = line.split('\t');
    // Some entries copy the uk digraph into the civil spelling.
    if (slavonicWord && civilWord) dictionary.set(normalizeWord(slavonicWord), civilWord.replace(/^оу/, 'у'));
  }
  return dictionary;
}

export function listWords(slavonicText: string): string[] {
  return slavonicText.match(WORD_PATTERN) ?? [];
}

export function findCivilWord(slavonicWord: string, dictionary: CivilDictionary): string | undefined {
  return dictionary.get(normalizeWord(slavonicWord));
}

/** Keeps a titlo, since only the dictionary can expand an abbreviation. */
function transliterateWord(slavonicWord: string): string {
  return LETTER_REPLACEMENTS.reduce(
    (word, [pattern, replacement]) => word.replace(pattern, replacement),
    normalizeWord(slavonicWord),
  );
}

/** Slavonic marks a divine name with a titlo where civil script uses a capital. */
function isCapitalized(slavonicWord: string, civilWord: string): boolean {
  if (/^\p{Lu}/u.test(slavonicWord)) return true;
  return TITLO_PATTERN.test(slavonicWord) && DIVINE_NAME_PATTERN.test(civilWord.replace('\u0301', ''));
}

/** Expands titla, keeps accents and capitals, and writes the Slavonic question mark «;» as «?». */
export function convertToCivilScript(slavonicText: string, dictionary: CivilDictionary): string {
  return slavonicText.replaceAll(';', '?').replace(WORD_PATTERN, (slavonicWord) => {
    const civilWord = (findCivilWord(slavonicWord, dictionary) ?? transliterateWord(slavonicWord)).normalize(
      'NFC',
    );
    return isCapitalized(slavonicWord, civilWord) ? capitalizeText(civilWord) : civilWord;
  });
}
