import type { Reading } from '../day/dayEntry';
import { capitalizeText } from '../utils/capitalizeText';
import { findBook } from './books';

/** «К Ефесянам 4:1–6». A composite or misprinted reading keeps its abbreviated reference. */
export function formatReadingTitle({ ref, verseRanges }: Reading): string {
  const book = findBook(verseRanges[0]?.book ?? '');
  if (!book || verseRanges.some((range) => range.book !== book.code)) return ref;
  return ref.replace(book.russianAbbreviation, book.russianTitle);
}

/** Capitalizes a printed label and expands the two abbreviations that are unclear outside the calendar. */
export function formatReadingLabel(label: string): string {
  const expandedLabel = label
    .replace(/^Ряд(?:\.|овое(?: чтение)?)?(?![а-я])/, 'Рядовое чтение')
    .replace(/^Ев\. (?=\d)/, 'Воскресное Евангелие ');
  return capitalizeText(expandedLabel);
}
