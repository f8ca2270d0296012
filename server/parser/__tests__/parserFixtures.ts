import { getOldStyleDate, splitIsoDate } from '../../../src/core/date/isoDate';
import type { DayEntry, Section } from '../../../src/core/day/dayEntry';
import { buildOfficialDay } from '../buildOfficialDay';

/** 3 November old style: an ordinary Monday. */
export const MONDAY = '2026-11-16';
/** 2 November old style: an ordinary Sunday. */
export const SUNDAY = '2026-11-15';

export const SERVICE_LINES = [
  'На вечерне стихиры святого.',
  'На утрене канон святого.',
  'На часах тропарь святого.',
  'На Литургии блаженны святого.',
];

export function joinParagraphs(lines: string[]): string {
  return lines.map((line) => `<p>${line}</p>`).join('');
}

/** The paragraphs of one lettered order. */
export function createOrderLines(letter: string, lines = SERVICE_LINES): string[] {
  return lines.map((line, index) => (index === 0 ? `${letter}. ${line}` : line));
}

interface DayOptions {
  date?: string;
  /** The header after its day number. */
  header?: string;
  calendarText?: string;
}

/** Parses a valid header followed by `body`: HTML, or a list of paragraphs. */
export function parseDayFixture(
  body: string | string[],
  { date = MONDAY, header = 'Прп. Авива.', calendarText }: DayOptions = {},
): DayEntry {
  const { day } = splitIsoDate(getOldStyleDate(date));
  const content = `<p>${day}. ${header}</p>${typeof body === 'string' ? body : joinParagraphs(body)}`;
  return buildOfficialDay({ date, content, calendarText: calendarText ?? null });
}

/** The output for `html` when it follows the opening of Vespers. */
export function convertSectionHtml(html: string, options?: DayOptions): string | undefined {
  const opening = '<p>На вечерне.</p>';
  return parseDayFixture(opening + html, options).sections[0]?.html.slice(opening.length);
}

export function listKinds(sections: Section[] = []): string[] {
  return sections.map(({ kinds }) => kinds.join('+'));
}
