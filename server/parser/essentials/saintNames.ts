import type { Subject } from '../../../src/core/calendar/commemoration';

/** Each subject's abbreviations and word stems. A compound precedes the word that it contains. */
const TITLE_SOURCES: [Subject, string][] = [
  ['theotokos', 'икон[аеы]?(?![а-я])|богородиц'],
  ['forerunner', 'предтеч'],
  ['angel', 'архангел(?!ьск)|архистратиг|бесплотн'],
  ['prophet', 'прорр?\\.|проро[кч]'],
  ['apostle', 'апп?\\.|апостол(?:а|ов)'],
  ['equalToApostles', 'равноап'],
  ['hierarch', 'свтт?\\.|святител'],
  ['greatMartyr', 'вм(?:чч?|цц?)\\.|великомучени'],
  ['martyr', '(?:перво|ново)?(?:м(?:чч?|цц?)\\.|мучени)'],
  ['hieromartyr', 'сщмчч?\\.|священномучени'],
  ['monasticMartyr', 'прм(?:чч?|цц?)\\.|преподобномучени'],
  ['passionBearer', 'страстотерп'],
  ['confessor', 'испп?\\.|исповедни'],
  ['hieroconfessor', 'сщиспп?\\.|священноисповедни'],
  ['monastic', 'прпп?\\.|преподобн'],
  ['unmercenary', 'бесср'],
  ['rightBelieving', 'блгвв?\\.|благоверн'],
  ['foolForChrist', 'блжж?\\.|блаженн(?:ого|ой|ых)'],
  ['righteous', 'правв?\\.|праведн'],
  ['other', 'свв?\\.'],
];

/** The source of a pattern that matches a saint's title at the start of a word. */
export const TITLE_SOURCE = `(?<![а-яё])(?:${TITLE_SOURCES.map(([, source]) => source).join('|')})`;

const TITLE_BY_SUBJECT = new RegExp(
  `(?<![а-яё])(?:${TITLE_SOURCES.map(([, source]) => `(${source})`).join('|')})`,
  'gi',
);
const LEADING_TITLE = new RegExp(`^${TITLE_SOURCE}`, 'i');
const CAPITALIZED_WORD = /(?<![а-яё])[А-Я][а-яё]{2,}\.?/g;
/** Capitalised words that do not tell one commemoration from another. */
const COMMON_WORD =
  /^(?:Божи|Матер|Пресвят|Свят(?:ого|ых|ой)|Служб|Чтени|Если|Октоих|Триод|Мине[еияй]|Постной|Цветной|Устав|Типикон|Литурги|Евангели|Бог$|Господ|Память|Преставлени|Обретени|Перенесени|Прославлени|Собор)/;
const CASE_ENDING = /(?:ого|его|ому|ой|ей|ых|их|ов|[аеиоуыьюя]{1,2})$/;

/** The subjects of the titles in `text`, in their order. «Св.» has the subject `other`. */
export function listSubjects(text: string): Subject[] {
  return [...text.matchAll(TITLE_BY_SUBJECT)].flatMap((match) =>
    TITLE_SOURCES.flatMap(([subject], index) => (match[index + 1] === undefined ? [] : subject)),
  );
}

/** The personal names, epithets and names of feasts in `text`, as printed. */
export function listProperNames(text: string): string[] {
  return (text.match(CAPITALIZED_WORD) ?? [])
    .filter((word) => !LEADING_TITLE.test(word))
    .map((word) => word.replace('.', ''))
    .filter((word) => !COMMON_WORD.test(word));
}

export function listNameStems(text: string): string[] {
  return listProperNames(text).map((name) => name.replaceAll('ё', 'е').replace(CASE_ENDING, ''));
}
