import { convertJulianToDayNumber, getJulianDate } from '../../../src/core/date/dayNumber';
import { formatIsoDate, parseIsoDate } from '../../../src/core/date/isoDate';
import type { IsoDate } from '../../../src/core/date/isoDate';
import { dateMessages } from '../../../src/core/i18n/messages/dateMessages';
import { normalizeWording } from '../markup/normalizeWording';
import { joinRuns, replaceInRuns } from '../markup/paragraph';
import type { Paragraph, SourceRun } from '../markup/paragraph';
import { splitSentences } from './splitSentences';

const MONTH_NAMES = dateMessages.ru.monthsInDate;
/** A date with a year, or in the new style, is a historical one. */
const BOOK_DATE = new RegExp(
  `(?<![\\d–-])(\\d{1,2})\\s(${MONTH_NAMES.join('|')})(?!\\s(?:\\d{3}|н\\.\\s?ст|по\\sнов))`,
  'g',
);
const WEB_ADDRESS = /https?:\/\/[\w\-./?=&%#~+:@]*[\w/=]/g;

const CONTEXT_LENGTH = 160;
/** The words from «см.» to the date. A book's name or «в службе…» between them does not match. */
const REFERENCE_LEAD =
  /(?:см|ср)\.(?:[:,]| также| например| выше| ниже| подробнее| об этом| под| примечани[ея]| сноску| указания| во? (?:недел|понедельн|вторн|сред|четвер|пятн|суббот)[а-я]*(?: [\dа-я-]+){0,2}| \d+ [а-я]+(?: и|,|, а))* $/i;
/** What the instructions of another day explain. After a hymn, «(см. 6 января)» cites the Menaion. */
const INSTRUCTION_TOPIC =
  /поряд|изложени|особенност|примечани|сноск|указани|окончани|об этом|подробн|по чину|переносится|вариант|^Об? |см\. во? /i;
const DIRECT_LEAD = /(?:по чину, изложенному|как (?:указано|изложено)|см\. \S+ вечера \S+ седмицы \() ?$/;
const OTHER_BOOK = /Типикон|Мине[еияю]|Ирмологи|Пролог|Месяцеслов/;
const TYPIKON_CHAPTER = /^,? [^.;]{0,25}(?:Марков|«зри»)/;

function isCrossReference(textBefore: string, textAfter: string): boolean {
  if (TYPIKON_CHAPTER.test(textAfter)) return false;
  const sentence = `${splitSentences(normalizeWording(textBefore)).at(-1)} `;
  if (DIRECT_LEAD.test(sentence)) return true;
  const clause = sentence.slice(sentence.lastIndexOf('(') + 1);
  const citesOtherBook = OTHER_BOOK.test(clause) && !INSTRUCTION_TOPIC.test(clause);
  return REFERENCE_LEAD.test(sentence) && INSTRUCTION_TOPIC.test(sentence) && !citesOtherBook;
}

/** The book year is the old-style year. Null when that year has no such day. */
function resolveBookDate(day: number, monthName: string, date: IsoDate): IsoDate | null {
  const { year } = getJulianDate(parseIsoDate(date));
  const dayNumber = convertJulianToDayNumber(year, MONTH_NAMES.indexOf(monthName) + 1, day);
  return getJulianDate(dayNumber).day === day ? formatIsoDate(dayNumber) : null;
}

function linkDates(runs: SourceRun[], date: IsoDate): SourceRun[] {
  let text: string | undefined;
  return replaceInRuns(runs, BOOK_DATE, ([dateText, dayText, monthName = ''], run, offset) => {
    text ??= joinRuns(runs);
    const endOffset = offset + dateText.length;
    const textBefore = text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset);
    if (!isCrossReference(textBefore, text.slice(endOffset, endOffset + CONTEXT_LENGTH))) return null;
    const linkedDate = resolveBookDate(Number(dayText), monthName, date);
    if (linkedDate === null || linkedDate === date) return null;
    return { ...run, text: dateText, link: { kind: 'date', date: linkedDate } };
  });
}

/** Links references to the instructions of other days, and web addresses printed as text. */
export function addLinks(paragraph: Paragraph, date: IsoDate): Paragraph {
  const runs = replaceInRuns(linkDates(paragraph.runs, date), WEB_ADDRESS, ([url], run) =>
    run.link ? null : { ...run, text: url, link: { kind: 'external', url } },
  );
  return runs === paragraph.runs ? paragraph : { ...paragraph, runs };
}
