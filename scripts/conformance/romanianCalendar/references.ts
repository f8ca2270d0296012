import { BOOKS } from '../../../src/core/scripture/books';
import { parseRomanNumeral } from '../../../src/core/utils/parseRomanNumeral';

/** The source of the weekday readings names the books in English. */
// prettier-ignore
const ROMANIAN_BOOK_NAMES: Record<string, string> = {
  Matthew: 'Matei', Mark: 'Marcu', Luke: 'Luca', John: 'Ioan', Acts: 'Fapte', Romans: 'Romani',
  Corinthians: 'Corinteni', Galatians: 'Galateni', Ephesians: 'Efeseni', Philippians: 'Filipeni',
  Colossians: 'Coloseni', Thessalonians: 'Tesaloniceni', Timothy: 'Timotei', Titus: 'Tit', Hebrews: 'Evrei',
  James: 'Iacov', Peter: 'Petru', Jude: 'Iuda',
};

const BOOK_PATTERN = BOOKS.map(({ romanianName }) => romanianName).join('|');
const REFERENCE_PATTERN = new RegExp(`(${BOOK_PATTERN}) (\\d(?:(?!${BOOK_PATTERN})[\\d ,;:–-]|și)*)`, 'g');

/** A chapter that is repeated after a semicolon is dropped: `5:22-24; 5:35-43` equals `5, 22-24, 35-43`. */
function listNumbers(verses: string): string[] {
  const shortened = verses.replace(/\b(\d+):([\d, -]+); \1:/, '$1:$2, ');
  return shortened === verses ? (verses.match(/\d+/g) ?? []) : listNumbers(shortened);
}

/** Each reference of `text` as its book and numbers, without punctuation: `Luca 10 38 42 11 27 28`. */
export function listReferenceKeys(text: string): string[] {
  const normalizedText = text
    .replace(/\b[IVX]+\b/g, (numeral) => String(parseRomanNumeral(numeral)))
    .replace(/[A-Z][a-z]+/g, (word) => ROMANIAN_BOOK_NAMES[word] ?? word);
  return [...normalizedText.matchAll(REFERENCE_PATTERN)].map(([, book, verses = '']) =>
    [book, ...listNumbers(verses)].join(' '),
  );
}

/** The book, chapter and first verse of a key from `listReferenceKeys`, for a book whose name has no number. */
export function getPericopeStart(referenceKey: string): string {
  return referenceKey.split(' ').slice(0, 3).join(' ');
}
