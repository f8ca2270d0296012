import { getOldStyleDate } from '../date/isoDate';
import type { DayEntry, Reading } from '../day/dayEntry';
import type { DayFacts } from './dayFacts';

/** The fields of a day that an edition words or decides by its own custom. */
export type DayDescription = Pick<
  DayEntry,
  | 'weekTitle'
  | 'feastTitle'
  | 'shortTitle'
  | 'serviceRank'
  | 'feastSign'
  | 'printedSign'
  | 'colour'
  | 'colourNote'
  | 'fast'
  | 'fastNote'
>;

/** Removes the fields that are not part of the wire format. */
export function pickReadingFields(reading: Reading): Reading {
  const { kind, service, ref, pericopeNumber, label, note, orderIds, verseRanges } = reading;
  return { kind, service, ref, pericopeNumber, label, note, orderIds, verseRanges };
}

/** A pericope that two commemorations share is read once. */
function listDistinctReadings({ readings }: DayFacts): Reading[] {
  return readings
    .filter(
      ({ service, ref }, index) =>
        readings.findIndex((other) => other.service === service && other.ref === ref) === index,
    )
    .map(pickReadingFields);
}

/** A computed day: the essentials, saints and readings, without instructions. */
export function buildDayEntry(facts: DayFacts, description: DayDescription): DayEntry {
  return {
    edition: facts.edition,
    date: facts.date,
    oldStyleDate: getOldStyleDate(facts.date),
    sourceType: 'generated',
    sourceUrl: null,
    tone: facts.tone,
    resurrectionGospel: facts.resurrectionGospel,
    liturgyType: facts.liturgyType,
    preambleHtml: null,
    sections: [],
    hasOrders: false,
    defaultOrder: null,
    orders: null,
    footnotes: [],
    readings: listDistinctReadings(facts),
    saints: facts.commemorations.map(({ id, title, personIds, feastSign, printedSign }) => ({
      id,
      name: title,
      served: facts.servedIds.includes(id),
      personIds,
      feastSign,
      printedSign: printedSign ?? null,
    })),
    version: 0,
    ...description,
  };
}
