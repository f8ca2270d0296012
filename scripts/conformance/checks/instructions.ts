import { decode } from 'html-entities';

import { buildOfficialDay } from '../../../server/parser/buildOfficialDay';
import type { DayEntry, Section } from '../../../src/core/day/dayEntry';
import { listAllSections, listOrders } from '../../../src/core/day/orders';
import { EXPECTED_STRUCTURE } from '../instructions/expectedStructure';
import { readRealDays } from '../instructions/readRealDays';
import type { RealDay } from '../instructions/readRealDays';
import type { Score } from '../score';
import { createScore } from '../score';

/** Returns null when the day conforms, else what differs. */
type DayCheck = (realDay: RealDay) => string | null;

const BLOCK_TAG = /<\/?(?:p|div|aside|br|hr)\b[^>]*>/g;
const SOURCE_FOOTNOTE_BODY = /(?:id|name)=['"](?:ln-note-|txt)(\d+)/g;

/** Words and punctuation marks, by patterns alone: the check shares no code with the parser. */
function listTokens(html: string): string[] {
  const text = decode(html.replace(BLOCK_TAG, ' ').replace(/<[^>]*>/g, ''));
  return text.match(/[\p{L}\p{M}\p{N}]+|\S/gu) ?? [];
}

function joinBodyHtml(day: DayEntry): string {
  return [day.preambleHtml, ...listAllSections(day).map(({ html }) => html)].join('');
}

const checkText: DayCheck = (realDay) => {
  const day = buildOfficialDay({ ...realDay, calendarText: null });
  const printedHtml = [joinBodyHtml(day), ...day.footnotes.map(({ id, html }) => `${id} ${html}`)]
    .join(' ')
    .replace(/<a data-footnote="\d+">(\d+)<\/a>/g, '[$1]');
  const [actual, expected] = [listTokens(printedHtml), listTokens(realDay.sourceHtml)];
  const index = [...expected, undefined].findIndex((token, tokenIndex) => token !== actual[tokenIndex]);
  return index < 0 ? null : `token ${index} is "${actual[index]}", expected "${expected[index]}"`;
};

const checkFootnotes: DayCheck = (realDay) => {
  const day = buildOfficialDay(realDay);
  const bodyHtml = joinBodyHtml(day);
  const unreachableIds = [...realDay.sourceHtml.matchAll(SOURCE_FOOTNOTE_BODY)]
    .map(([, id]) => id)
    .filter(
      (id) => !bodyHtml.includes(`data-footnote="${id}"`) || !day.footnotes.some((note) => note.id === id),
    );
  return unreachableIds.length === 0 ? null : `unreachable footnotes: ${unreachableIds.join(', ')}`;
};

function formatOrder({ feastSign, sections }: { feastSign: number; sections: Section[] }): string {
  return `${feastSign}: ${sections.map(({ kinds, servedOn }) => `${kinds.join('+')}@${servedOn}`).join(' ')}`;
}

const checkStructure: DayCheck = (realDay) => {
  const day = buildOfficialDay(realDay);
  const orders = listOrders(day).map(
    ({ id, order }) => `${id}${id === day.defaultOrder ? '*' : ''} ${formatOrder(order)}`,
  );
  const actual = day.hasOrders ? orders.join('; ') : formatOrder(day);
  const expected = EXPECTED_STRUCTURE[day.date]?.join('; ');
  return actual === expected ? null : `"${actual}", expected "${expected}"`;
};

/** Leaves bare paragraphs, line breaks and rules: no class, id, link, bold or superscript. */
function stripMarkup(realDay: RealDay): RealDay {
  const content = realDay.content.replace(/<(\/?)(\w+)[^>]*>/g, (_, slash: string, tagName: string) =>
    ['p', 'br', 'hr'].includes(tagName) ? `<${slash}${tagName}>` : '',
  );
  return { ...realDay, content };
}

const checkBareParagraphs: DayCheck = (realDay) => {
  const bareDay = stripMarkup(realDay);
  return checkText(bareDay) ?? checkFootnotes(bareDay) ?? checkStructure(bareDay);
};

function scoreDays(name: string, realDays: RealDay[], checkDay: DayCheck): Score {
  const differences = realDays.flatMap((realDay) => {
    const difference = checkDay(realDay);
    return difference === null ? [] : `${realDay.date}: ${difference}`;
  });
  return createScore({ name, totalCount: realDays.length, threshold: 1, differences });
}

export default function checkInstructions(): Score[] {
  const realDays = readRealDays();
  const labelledDays = realDays.filter(({ date }) => date in EXPECTED_STRUCTURE);
  return [
    scoreDays('Days with every word and mark preserved in order', realDays, checkText),
    scoreDays('Days with every footnote reachable', realDays, checkFootnotes),
    scoreDays('Days with the expected orders, signs and sections', labelledDays, checkStructure),
    scoreDays('Days that pass all three as bare paragraphs', labelledDays, checkBareParagraphs),
  ];
}
