import type { Subject } from '../../../src/core/calendar/commemoration';
import type { AppointedReading } from '../../../src/core/calendar/dayFacts';
import type { OrderId, Reading, ServiceKind } from '../../../src/core/day/dayEntry';
import { normalizeWording } from '../markup/normalizeWording';
import type { SourceSection } from '../structure/sections';
import type { ServedCommemoration } from './findServed';
import { listNameStems, listSubjects } from './saintNames';

export interface ServedOrder {
  id: OrderId;
  sections: SourceSection[];
  served: ServedCommemoration[];
}

/** A computed reading also says whose it is. */
type SourceReading = Reading & Partial<AppointedReading>;

/** What an order's own text says of its readings. */
interface OrderEvidence {
  id: OrderId;
  servedIds: string[];
  hasMatinsGospel: boolean;
  /** The subjects whose readings its Liturgy has; empty for «Апостол и Евангелие – дня». */
  liturgySubjects: Subject[];
  /** The pericopes that its Liturgy cites by number. */
  pericopeNumbers: number[];
  /** The first name of each commemoration that it serves. */
  nameStems: string[];
}

const READINGS_RUBRIC = /^(?:Прокимен, )?(?:Апостол|Евангелие)[ ,]/;
const ORDINARY_READINGS_ONLY = /^Апостол и Евангелие (?:– )?дня\.?$/;
const PERICOPE_NUMBER = /\d{1,3}(?=(?:–\d{1,3})? зач\.)|(?<=зач\. )\d+/g;
const MATINS_GOSPEL = /(?:^|\. )Евангелие /;
/** The part of a note that says whose service it concerns. */
const CONDITION_END = /,? (?:то |чита[ею]тся|на утрене чита)/;
const CITED_CONDITION = /^(?:Если|В день) /;

function listWordings({ sections }: ServedOrder, kind: ServiceKind): string[] {
  return sections
    .filter(({ kinds }) => kinds.includes(kind))
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ note, wording }) => (note ? [] : wording)));
}

function collectEvidence(order: ServedOrder): OrderEvidence {
  const rubric = listWordings(order, 'liturgy')
    .filter((wording) => READINGS_RUBRIC.test(wording))
    .join(' ');
  const names = order.served.map(({ mentionText, title }) => mentionText ?? title);
  const rubricSubjects = listSubjects(rubric).filter((subject) => subject !== 'other');
  const namesNoSubject = rubric !== '' && rubricSubjects.length === 0 && !ORDINARY_READINGS_ONLY.test(rubric);
  return {
    id: order.id,
    servedIds: order.served.map(({ id }) => id),
    hasMatinsGospel: listWordings(order, 'matins').some((wording) => MATINS_GOSPEL.test(wording)),
    liturgySubjects: namesNoSubject ? listSubjects(names.join(' ')) : rubricSubjects,
    pericopeNumbers: (rubric.match(PERICOPE_NUMBER) ?? []).map(Number),
    nameStems: names.flatMap((name) => listNameStems(name).slice(0, 1)),
  };
}

/** Returns all of `orders` when `predicate` matches none. */
function narrowOrders(
  orders: OrderEvidence[],
  predicate: (order: OrderEvidence) => boolean,
): OrderEvidence[] {
  const matchingOrders = orders.filter(predicate);
  return matchingOrders.length > 0 ? matchingOrders : orders;
}

/** True for a reading that a note cites for another service: «Если совершается…, то читается…». */
function isCited({ note }: Reading): boolean {
  return CITED_CONDITION.test(note ?? '');
}

function listLabelSubjects({ label }: Reading): Subject[] {
  return listSubjects(normalizeWording(label ?? ''));
}

/** The orders that serve the reading's commemoration, or the most of those in its note. Can be empty. */
function findNamedOrders(reading: SourceReading, orders: OrderEvidence[]): OrderEvidence[] {
  const { commemorationId } = reading;
  if (commemorationId) return orders.filter(({ servedIds }) => servedIds.includes(commemorationId));
  const [condition = ''] = normalizeWording(reading.note ?? '').split(CONDITION_END, 1);
  const namedStems = listNameStems(condition);
  const counts = orders.map(({ nameStems }) => nameStems.filter((stem) => namedStems.includes(stem)).length);
  const maxCount = Math.max(Number(isCited(reading)), ...counts);
  return orders.filter((_, index) => counts[index] === maxCount);
}

function findOrders(reading: SourceReading, allOrders: OrderEvidence[]): OrderEvidence[] {
  const orders = findNamedOrders(reading, allOrders);
  if (reading.service === 'matins') return narrowOrders(orders, ({ hasMatinsGospel }) => hasMatinsGospel);
  const subjects = listLabelSubjects(reading);
  if (reading.service !== 'liturgy' || subjects.length === 0) return orders;

  const ordersWithSubject = narrowOrders(orders, ({ liturgySubjects }) =>
    subjects.some((subject) => liturgySubjects.includes(subject)),
  );
  return narrowOrders(
    ordersWithSubject,
    ({ pericopeNumbers }) =>
      pericopeNumbers.length === 0 || pericopeNumbers.includes(reading.pericopeNumber ?? 0),
  );
}

/** An order reads a passage once, one Gospel at Matins, and one pair of readings for each kind of saint. */
function listSlotKeys(reading: Reading, { id }: OrderEvidence): string[] {
  const roles = reading.service === 'matins' ? ['gospel'] : listLabelSubjects(reading);
  return [reading.ref, ...roles].map((slot) => `${id} ${reading.service} ${slot}`);
}

/**
 * Sets `orderIds` from each reading's label and condition and from what each order prescribes.
 * A reading that cannot be told to belong to some of the orders is shown with all of them.
 */
export function assignReadings(readings: SourceReading[], orders: ServedOrder[]): Reading[] {
  if (orders.length < 2) return readings;
  const evidence = orders.map(collectEvidence);

  // Within an order, a cited reading replaces the listed one.
  const citedSlotKeys = new Set(
    readings
      .filter(isCited)
      .flatMap((reading) => findOrders(reading, evidence).flatMap((order) => listSlotKeys(reading, order))),
  );
  return readings.map((reading) => {
    const owners = narrowOrders(
      findOrders(reading, evidence),
      (order) => isCited(reading) || !listSlotKeys(reading, order).some((key) => citedSlotKeys.has(key)),
    );
    const isRestricted = owners.length > 0 && owners.length < orders.length;
    return { ...reading, orderIds: isRestricted ? owners.map(({ id }) => id) : null };
  });
}
