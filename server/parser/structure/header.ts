import { getJulianDate, getWeekday } from '../../../src/core/date/dayNumber';
import { parseIsoDate } from '../../../src/core/date/isoDate';
import type { IsoDate } from '../../../src/core/date/isoDate';
import type { Paragraph } from '../markup/paragraph';
import { matchOpening } from './serviceOpenings';
import { parseWeekday, WEEKDAY_SOURCE } from './weekdayNames';

export interface Header {
  /** The wording of each paragraph, without the day number. The first has the principal commemorations. */
  lines: string[];
  tone: number | null;
  /** The index of the first paragraph after the header. */
  endIndex: number;
}

/** A page title or a quotation can precede the header. */
const MAX_HEADER_INDEX = 5;
const MAX_HEADER_PARAGRAPH_COUNT = 8;
/** «3. Среда», «3 Среда» or «3 ноября, среда», but not a page title such as «16 ноября.» or «16.11.2026». */
const DAY_NUMBER = /^(\d{1,2})(?: ?\.(?!\d) ?| (?=[А-Я])| [а-я]{2,7}[ая][.,] )/;
/** «Воскресенье словущее» is a feast with a fixed date. */
const WEEKDAY_PATTERN = new RegExp(`(?<![а-я])${WEEKDAY_SOURCE}(?! словущ)`, 'gi');
const TONE = /Глас ([1-8])/;
const BODY_WORDING = /служб|соверша|бдение|^[АБВГAB]\./i;

function assertHeaderDate(dayText: string, firstLine: string, date: IsoDate): void {
  const dayNumber = parseIsoDate(date);
  const expectedDay = getJulianDate(dayNumber).day;
  if (Number(dayText) !== expectedDay) {
    throw new Error(`wrong date: the header has old-style day ${dayText}, expected ${expectedDay}`);
  }
  // The day number alone does not reveal a reply from the book of another year.
  const weekdayMatches = [...firstLine.matchAll(WEEKDAY_PATTERN)];
  const leadingName = weekdayMatches.find(({ index }) => index === 0)?.[1];
  const namesExpectedWeekday = weekdayMatches.some(
    ([, name = '']) => parseWeekday(name) === getWeekday(dayNumber),
  );
  if (leadingName && !namesExpectedWeekday) {
    throw new Error(`wrong date: the header's weekday "${leadingName}" is not the weekday of the date`);
  }
}

function continuesHeader({ role, note, wording }: Paragraph): boolean {
  if (note || matchOpening(wording)) return false;
  // «(службу зри 3 июля)» is an annotation of the header.
  return role === 'header' || !BODY_WORDING.test(wording.replace(/\([^()]*\)/g, ''));
}

/** Throws when the text has no header, nothing after it, or the header of another date. */
export function readHeader(paragraphs: Paragraph[], date: IsoDate): Header {
  const startIndex = paragraphs
    .slice(0, MAX_HEADER_INDEX + 1)
    .findIndex(({ wording }) => DAY_NUMBER.test(wording));
  const firstWording = paragraphs[startIndex]?.wording ?? '';
  const [numberText, dayText] = DAY_NUMBER.exec(firstWording) ?? [];
  if (numberText === undefined || dayText === undefined) {
    const excerpt = paragraphs[0]?.wording.slice(0, 60) ?? '';
    throw new Error(
      `malformed content: expected a header with the old-style day number, received "${excerpt}"`,
    );
  }
  const firstLine = firstWording.slice(numberText.length);
  assertHeaderDate(dayText, firstLine, date);
  if (startIndex === paragraphs.length - 1) throw new Error('malformed content: no text follows the header');

  const bodyIndex = paragraphs.findIndex(
    (paragraph, index) =>
      index > startIndex &&
      (index === startIndex + MAX_HEADER_PARAGRAPH_COUNT || !continuesHeader(paragraph)),
  );
  const endIndex = bodyIndex < 0 ? startIndex + 1 : bodyIndex;
  const toneText = TONE.exec(firstLine)?.[1];
  return {
    lines: [firstLine, ...paragraphs.slice(startIndex + 1, endIndex).map(({ wording }) => wording)],
    tone: toneText ? Number(toneText) : null,
    endIndex,
  };
}
