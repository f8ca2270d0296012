import { encode } from 'html-entities';

import type { OfficialReply } from '../../server/official/officialReply';
import { isCycleCommemoration } from '../../server/parser/essentials/listCommemorations';
import { computeDay, computeDayFacts } from '../../src/core/calendar/computeDay';
import { getJulianDate, getWeekday, SUNDAY } from '../../src/core/date/dayNumber';
import { parseIsoDate } from '../../src/core/date/isoDate';
import type { IsoDate } from '../../src/core/date/isoDate';
import { FEAST_SIGN } from '../../src/core/day/dayEntry';
import type { DayEntry, Order, OrderId, Section } from '../../src/core/day/dayEntry';
import { listOrders } from '../../src/core/day/orders';
import { formatWeekday } from '../../src/core/i18n/formatDate';
import { dateMessages } from '../../src/core/i18n/messages/dateMessages';
import { generateDay } from '../../src/core/typikon/generateDay';
import {
  addOrderLetter,
  convertToOfficialMarkup,
  renderFootnotes,
  renderNote,
  renderOrderDeclaration,
} from './officialMarkup';
import { createTemplateDay } from './templateDay';

const SAMPLE_NOTICE =
  '<strong>Образец для разработки.</strong> Это не официальные указания: текст составлен программой, служить по нему нельзя.';

/** By feast sign; the signs above a vigil are worded as a vigil. */
const RANK_PHRASES = ['не имеет праздничного знака', 'шестеричная', 'славословная', 'полиелейная', 'бденная'];
/** The old-style days of the month that link to the day a week earlier. */
const LINKING_MONTH_DAYS = [10, 20, 28];

function listServedNames(day: DayEntry): string[] {
  return day.saints.filter((saint) => saint.served).map((saint) => saint.name);
}

function renderHeader(day: DayEntry): string {
  const dayNumber = parseIsoDate(day.date);
  const weekday = getWeekday(dayNumber);
  const dayTitles =
    weekday === SUNDAY
      ? [day.weekTitle, day.tone && `Глас ${day.tone}-й`].filter(Boolean)
      : [formatWeekday(day.date, 'ru')];
  const sentences = new Set([getJulianDate(dayNumber).day, ...dayTitles, ...listServedNames(day)]);
  return `<div class="ln-head"><p><strong>${encode([...sentences].join('. '))}.</strong></p></div>`;
}

function describeService(subject: string, feastSign: number): string {
  return `Служба ${encode(subject)} ${RANK_PHRASES[Math.min(feastSign, FEAST_SIGN.vigil)]}`;
}

function declareOrder(date: IsoDate, orderId: OrderId, order: Order): string {
  const titles = computeDayFacts('ru', date)
    .commemorations.filter((item) => order.servedSaintIds.includes(item.id) && !isCycleCommemoration(item))
    .map((item) => item.title);
  return `${describeService(titles.join(' и ') || 'дня', order.feastSign)} ${renderOrderDeclaration(orderId)}`;
}

function renderRankParagraph(day: DayEntry): string {
  const sentences = day.hasOrders
    ? listOrders(day).map(({ id, order }) => declareOrder(day.date, id, order))
    : [describeService('дня', day.feastSign)];
  return `<p>${sentences.join('. ')}.</p>`;
}

function renderDayLink(date: IsoDate): string {
  const { month, day } = getJulianDate(parseIsoDate(date));
  if (!LINKING_MONTH_DAYS.includes(day)) return '';
  const monthName = dateMessages.ru.monthsInDate[month - 1];
  return renderNote(`Порядок службы этого дня прошлой седмицы см. ${day - 7} ${monthName}.`);
}

function renderSections(sections: Section[]): string {
  return convertToOfficialMarkup(sections.map((section) => section.html).join('\n'));
}

/** A reply in the official markup, marked as a sample. Without `calendar_text`, saints and readings are computed. */
export function createSampleReply(date: IsoDate): OfficialReply {
  const day = generateDay('ru', date) ?? createTemplateDay(computeDay('ru', date));
  const blocks = [
    renderHeader(day),
    renderNote(SAMPLE_NOTICE),
    renderRankParagraph(day),
    renderDayLink(date),
    renderSections(day.sections),
    ...listOrders(day).map(({ id, order }) => addOrderLetter(renderSections(order.sections), id)),
    renderFootnotes(day.footnotes),
  ];
  return { content: blocks.filter(Boolean).join('\n') };
}
