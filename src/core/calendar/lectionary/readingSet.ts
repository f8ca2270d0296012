import type { Edition, Reading, ServiceKind } from '../../day/dayEntry';
import { getReadingKind } from '../../scripture/books';
import { formatReference } from '../../scripture/formatReference';
import { parseVerseRanges } from '../../scripture/parseVerseRanges';
import type { AppointedReading } from '../dayFacts';

/** The points of a day's services at which Scripture is read, in their order, each with its service. */
const SLOT_SERVICES = {
  vespersOnEve: 'vespers',
  matins: 'matins',
  firstHour: 'hours',
  thirdHour: 'hours',
  sixthHour: 'hours',
  ninthHour: 'hours',
  vespers: 'vespers',
  liturgy: 'liturgy',
  footWashing: 'liturgy',
  waterBlessing: 'liturgy',
  eveningVespers: 'vespers',
  eveningWaterBlessing: 'vespers',
} as const satisfies Record<string, ServiceKind>;

export type ReadingSlot = keyof typeof SLOT_SERVICES;
export const READING_SLOTS = Object.keys(SLOT_SERVICES) as ReadingSlot[];

/** Each citation is verse ranges with an optional pericope number: `HEB 7:26-8:2 #318`. */
export type ReadingSet = Partial<Record<ReadingSlot, string[]>>;

/** The readings that a day takes from one source: the ordinary cycle or one commemoration. */
export interface ReadingSource extends Pick<AppointedReading, 'commemorationId' | 'label' | 'note'> {
  readings: ReadingSet;
}

type Pericope = Pick<Reading, 'kind' | 'ref' | 'pericopeNumber' | 'verseRanges'>;

export function parseCitation(citation: string, edition: Edition): Pericope {
  const [, notation = '', book = '', pericopeNumber] = /^((\w{3}) [^#]+?)(?: #(\d+))?$/.exec(citation) ?? [];
  if (notation === '') {
    throw new Error(`citation must match "BOOK chapter:verse-verse #pericope", received "${citation}"`);
  }
  const verseRanges = parseVerseRanges(notation);
  return {
    kind: getReadingKind(book),
    ref: formatReference(verseRanges, edition),
    pericopeNumber: pericopeNumber === undefined ? null : Number(pericopeNumber),
    verseRanges,
  };
}

/** A citation of the data files is parsed when it is first read. */
const parsedCitations: Record<Edition, Partial<Record<string, Pericope>>> = { ru: {}, ro: {} };

/** The readings of all `sources` in the order of the services. A slot's label precedes the source's. */
export function mergeReadings(
  sources: ReadingSource[],
  edition: Edition,
  slotLabels: Partial<Record<ReadingSlot, string>>,
): AppointedReading[] {
  const usedSlots: string[] = [];
  for (const source of sources) usedSlots.push(...Object.keys(source.readings));

  const readings: AppointedReading[] = [];
  for (const slot of READING_SLOTS.filter((candidate) => usedSlots.includes(candidate))) {
    for (const source of sources) {
      const citations = source.readings[slot] ?? [];
      const slotLabel = slotLabels[slot];
      const label = slotLabel && source.label ? `${slotLabel}. ${source.label}` : (slotLabel ?? source.label);
      for (const citation of citations) {
        const { kind, ref, pericopeNumber, verseRanges } = (parsedCitations[edition][citation] ??=
          parseCitation(citation, edition));
        const { note, commemorationId } = source;
        readings.push({
          kind,
          service: SLOT_SERVICES[slot],
          ref,
          pericopeNumber,
          label,
          note,
          orderIds: null,
          verseRanges,
          commemorationId,
        });
      }
    }
  }
  return readings;
}
