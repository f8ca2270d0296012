import type { Reading } from '../day/dayEntry';

export type ReadingKind = Reading['kind'];

export interface Book {
  /** USFM book code. */
  code: string;
  kind: ReadingKind;
  /** As the Russian calendar prints it. */
  russianAbbreviation: string;
  russianTitle: string;
  /** As the Romanian calendar prints it. */
  romanianName: string;
}

type BookRow = [code: string, russianAbbreviation: string, russianTitle: string, romanianName: string];

/** The Old Testament books that the lectionary reads from. */
const OLD_TESTAMENT_ROWS: BookRow[] = [
  ['GEN', 'Быт.', 'Бытие', 'Facerea'],
  ['EXO', 'Исх.', 'Исход', 'Ieșirea'],
  ['LEV', 'Лев.', 'Левит', 'Leviticul'],
  ['NUM', 'Чис.', 'Числа', 'Numerii'],
  ['DEU', 'Втор.', 'Второзаконие', 'Deuteronomul'],
  ['JOS', 'Нав.', 'Книга Иисуса Навина', 'Iosua'],
  ['JDG', 'Суд.', 'Книга Судей', 'Judecători'],
  ['1KI', '3 Цар.', '3-я книга Царств', '3 Regi'],
  ['2KI', '4 Цар.', '4-я книга Царств', '4 Regi'],
  ['JOB', 'Иов', 'Книга Иова', 'Iov'],
  ['PRO', 'Притч.', 'Притчи Соломона', 'Pilde'],
  ['WIS', 'Прем.', 'Премудрость Соломона', 'Înțelepciunea lui Solomon'],
  ['ISA', 'Ис.', 'Книга пророка Исаии', 'Isaia'],
  ['JER', 'Иер.', 'Книга пророка Иеремии', 'Ieremia'],
  ['BAR', 'Вар.', 'Книга пророка Варуха', 'Baruh'],
  ['EZK', 'Иез.', 'Книга пророка Иезекииля', 'Iezechiel'],
  ['DAN', 'Дан.', 'Книга пророка Даниила', 'Daniel'],
  ['JOL', 'Иоил.', 'Книга пророка Иоиля', 'Ioil'],
  ['JON', 'Иона', 'Книга пророка Ионы', 'Iona'],
  ['MIC', 'Мих.', 'Книга пророка Михея', 'Miheia'],
  ['ZEP', 'Соф.', 'Книга пророка Софонии', 'Sofonie'],
  ['ZEC', 'Зах.', 'Книга пророка Захарии', 'Zaharia'],
  ['MAL', 'Мал.', 'Книга пророка Малахии', 'Maleahi'],
];

const GOSPEL_ROWS: BookRow[] = [
  ['MAT', 'Мф.', 'От Матфея', 'Matei'],
  ['MRK', 'Мк.', 'От Марка', 'Marcu'],
  ['LUK', 'Лк.', 'От Луки', 'Luca'],
  ['JHN', 'Ин.', 'От Иоанна', 'Ioan'],
];

const APOSTLE_ROWS: BookRow[] = [
  ['ACT', 'Деян.', 'Деяния апостолов', 'Fapte'],
  ['JAS', 'Иак.', 'Послание Иакова', 'Iacov'],
  ['1PE', '1 Пет.', '1-е послание Петра', '1 Petru'],
  ['2PE', '2 Пет.', '2-е послание Петра', '2 Petru'],
  ['1JN', '1 Ин.', '1-е послание Иоанна', '1 Ioan'],
  ['2JN', '2 Ин.', '2-е послание Иоанна', '2 Ioan'],
  ['3JN', '3 Ин.', '3-е послание Иоанна', '3 Ioan'],
  ['JUD', 'Иуд.', 'Послание Иуды', 'Iuda'],
  ['ROM', 'Рим.', 'К Римлянам', 'Romani'],
  ['1CO', '1 Кор.', '1-е к Коринфянам', '1 Corinteni'],
  ['2CO', '2 Кор.', '2-е к Коринфянам', '2 Corinteni'],
  ['GAL', 'Гал.', 'К Галатам', 'Galateni'],
  ['EPH', 'Еф.', 'К Ефесянам', 'Efeseni'],
  ['PHP', 'Флп.', 'К Филиппийцам', 'Filipeni'],
  ['COL', 'Кол.', 'К Колоссянам', 'Coloseni'],
  ['1TH', '1 Сол.', '1-е к Солунянам', '1 Tesaloniceni'],
  ['2TH', '2 Сол.', '2-е к Солунянам', '2 Tesaloniceni'],
  ['1TI', '1 Тим.', '1-е к Тимофею', '1 Timotei'],
  ['2TI', '2 Тим.', '2-е к Тимофею', '2 Timotei'],
  ['TIT', 'Тит.', 'К Титу', 'Tit'],
  ['PHM', 'Флм.', 'К Филимону', 'Filimon'],
  ['HEB', 'Евр.', 'К Евреям', 'Evrei'],
];

function createBooks(kind: ReadingKind, rows: BookRow[]): Book[] {
  return rows.map(([code, russianAbbreviation, russianTitle, romanianName]) => ({
    code,
    kind,
    russianAbbreviation,
    russianTitle,
    romanianName,
  }));
}

export const BOOKS: readonly Book[] = [
  ...createBooks('oldTestament', OLD_TESTAMENT_ROWS),
  ...createBooks('gospel', GOSPEL_ROWS),
  ...createBooks('apostle', APOSTLE_ROWS),
];

const BOOKS_BY_CODE = new Map(BOOKS.map((book) => [book.code, book]));

export function findBook(code: string): Book | undefined {
  return BOOKS_BY_CODE.get(code);
}

export function getBook(code: string): Book {
  const book = findBook(code);
  if (!book) throw new Error(`code must be the USFM code of a lectionary book, received "${code}"`);
  return book;
}

export function getReadingKind(bookCode: string): ReadingKind {
  return getBook(bookCode).kind;
}
