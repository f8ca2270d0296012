import { buildDayEntry, pickReadingFields } from '../../src/core/calendar/buildDayEntry';
import type { DayDescription } from '../../src/core/calendar/buildDayEntry';
import { computeDayFacts, describeOrder } from '../../src/core/calendar/computeDay';
import type { DayFacts } from '../../src/core/calendar/dayFacts';
import type { IsoDate } from '../../src/core/date/isoDate';
import type { DayEntry, DaySaint, Order } from '../../src/core/day/dayEntry';
import { getErrorMessage } from '../getErrorMessage';
import { assignReadings } from './essentials/assignReadings';
import type { ServedOrder } from './essentials/assignReadings';
import { buildSections } from './essentials/buildSections';
import { findServed } from './essentials/findServed';
import { listCommemorations } from './essentials/listCommemorations';
import type { DayCommemorations } from './essentials/listCommemorations';
import { findStatedLiturgyType } from './essentials/liturgyType';
import { createOrderLabels } from './essentials/orderLabels';
import { parseCalendarText } from './essentials/parseCalendarText';
import { declaresAlleluia } from './essentials/parseDeclaration';
import { renderParagraphs } from './markup/renderParagraphs';
import { parseInstructions } from './structure/parseInstructions';
import type { DeclaredOrder } from './structure/parseInstructions';

export interface OfficialDaySource {
  date: IsoDate;
  /** The instructions, as an HTML fragment. */
  content: string;
  /** The day's saints and readings, as HTML. Without it they are computed. */
  calendarText: string | null;
}

interface DescribedOrder extends DeclaredOrder, ServedOrder {
  description: DayDescription;
}

const SOURCE_PAGE_URL = 'https://patriarchia.ru/bu/';
const ALLELUIA_RANK = 'Аллилуйная служба';

function describeDeclaredOrder(
  order: DeclaredOrder,
  commemorations: DayCommemorations,
  facts: DayFacts,
): DescribedOrder {
  const served = findServed(order.declaration, commemorations, facts);
  const description = describeOrder(facts, served);
  const serviceRank = declaresAlleluia(order.declaration) ? ALLELUIA_RANK : description.serviceRank;
  return { ...order, served, description: { ...description, serviceRank } };
}

function buildOrders(orders: DescribedOrder[], saints: DaySaint[], facts: DayFacts): DayEntry['orders'] {
  if (orders.length < 2) return null;
  const labels = createOrderLabels(
    orders.map(({ declaration, served, description }) => ({
      declaration,
      mentionTexts: served.flatMap(({ mentionText }) => mentionText ?? []),
      feastSign: description.feastSign,
    })),
  );
  const [A, B, C, D] = orders.map(({ description, served, sections }, index): Order => {
    const { feastTitle, shortTitle, serviceRank, feastSign, colour } = description;
    return {
      label: labels[index] ?? '',
      feastTitle,
      shortTitle,
      serviceRank,
      feastSign,
      colour,
      servedSaintIds: saints.map(({ id }) => id).filter((saintId) => served.some(({ id }) => id === saintId)),
      sections: buildSections(sections, facts, feastSign),
    };
  });
  return A && B ? { A, B, ...(C && { C }), ...(D && { D }) } : null;
}

function buildSaints({ all }: DayCommemorations, defaultOrder: ServedOrder): DaySaint[] {
  return all.map(({ id, printedName, personIds, feastSign }) => ({
    id,
    name: printedName,
    served: defaultOrder.served.some((served) => served.id === id),
    personIds,
    feastSign,
    printedSign: null,
  }));
}

function parseDay({ date, content, calendarText }: OfficialDaySource): DayEntry {
  const instructions = parseInstructions(content, date);
  const calendar = parseCalendarText(calendarText ?? '');
  const facts = computeDayFacts('ru', date);
  const commemorations = listCommemorations(facts, instructions.header.lines, calendar.commemorationLines);

  const describedOrders = instructions.orders.map((order) =>
    describeDeclaredOrder(order, commemorations, facts),
  );
  const defaultOrder = describedOrders.reduce((current, order) =>
    order.id === instructions.defaultOrderId ? order : current,
  );
  const saints = buildSaints(commemorations, defaultOrder);
  const orders = buildOrders(describedOrders, saints, facts);
  const readings = calendar.readings.length > 0 ? calendar.readings : facts.readings;
  const preamble = [...instructions.preamble, ...calendar.serviceNotes];
  const { description, sections } = defaultOrder;
  // An earlier Liturgy is the eve's, and the orders of a day can differ in theirs.
  const liturgy = orders ? undefined : sections.findLast(({ kinds }) => kinds.includes('liturgy'));

  return {
    ...buildDayEntry(facts, description),
    sourceType: 'official',
    sourceUrl: SOURCE_PAGE_URL + date,
    tone: instructions.header.tone ?? facts.tone,
    liturgyType: findStatedLiturgyType([...preamble, ...(liturgy?.paragraphs ?? [])]) ?? facts.liturgyType,
    preambleHtml: renderParagraphs(preamble),
    sections: orders ? [] : buildSections(sections, facts, description.feastSign),
    hasOrders: orders !== null,
    defaultOrder: orders ? defaultOrder.id : null,
    orders,
    footnotes: instructions.footnotes.map(({ id, paragraphs }) => ({
      id,
      html: renderParagraphs(paragraphs),
    })),
    readings: assignReadings(readings, describedOrders).map(pickReadingFields),
    saints,
  };
}

/** Parses one day of the official source. The result has version 0; an error names the date and the cause. */
export function buildOfficialDay(source: OfficialDaySource): DayEntry {
  try {
    return parseDay(source);
  } catch (error) {
    throw new Error(`${source.date}: ${getErrorMessage(error)}`, { cause: error });
  }
}
