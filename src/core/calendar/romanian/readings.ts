import { SUNDAY } from '../../date/dayNumber';
import { formatIsoDate } from '../../date/isoDate';
import { groupByKey } from '../../utils/groupByKey';
import type { Commemoration } from '../commemoration';
import type { AppointedReading } from '../dayFacts';
import { GREAT_FEAST_DAY } from '../greatFeastDays';
import { assembleReadings } from '../lectionary/assembleReadings';
import type { ReadingLabels, ServiceFacts } from '../lectionary/assembleReadings';
import { findMovableDayReadings, getWeekReadings } from '../lectionary/ordinaryLectionary';
import type { ReadingSet, ReadingSource } from '../lectionary/readingSet';
import type { LiturgicalDate } from '../liturgicalDate';
import type { RankedCommemorations } from '../precedence';
import pericopeLimits from './data/readings/pericopeLimits.json';
import publishedReadings from './data/readings/published.json';
import typikonReadings from './data/readings/typikon.json';
import { formatFeminineOrdinal } from './ordinals';
import { findSundayNumber, getWeekdayReadingWeek } from './ordinaryWeeks';
import { YEAR_OVERRIDES } from './yearOverrides';

/** One line of `published.json` or `typikon.json`. */
interface ProperReadingsRecord {
  /** The id of a commemoration, or a day of the Menaion. */
  id: string;
  /** The readings apply on these weekdays only. */
  weekdays?: number[];
  readings: ReadingSet;
}

type ReadingOwner = Pick<Commemoration, 'id' | 'title' | 'shortTitle'>;

const READING_LABELS: ReadingLabels = {
  edition: 'ro',
  formatResurrectionGospel: (number) => `Evanghelia ${formatFeminineOrdinal(number)} a Învierii`,
  formatPassionGospel: (number) => `Evanghelia ${formatFeminineOrdinal(number)} a Pătimirilor`,
  slots: {
    vespersOnEve: 'În ajun',
    firstHour: 'Ceasul întâi',
    thirdHour: 'Ceasul al treilea',
    sixthHour: 'Ceasul al șaselea',
    ninthHour: 'Ceasul al nouălea',
    footWashing: 'La spălarea picioarelor',
    waterBlessing: 'La sfințirea apei',
    eveningWaterBlessing: 'La sfințirea apei',
  },
};

const ORDINARY_LABEL = 'De rând';
const TYPIKON_NOTE = 'După Tipicul slavon.';

/** The 28th Sunday is that of the Forefathers, which reads the Epistle of the 29th; the 29th reads that of the 28th. */
const EXCHANGED_SUNDAY_EPISTLES: Partial<Record<number, number>> = { 28: 29, 29: 28 };

/** The Romanian verses of a pericope, by its verses in the shared lectionary. */
const PERICOPE_LIMITS: Partial<Record<string, string>> = pericopeLimits;
/** Readings that the Romanian calendars print. */
const publishedRecords = groupByKey<ProperReadingsRecord, string>(publishedReadings, ({ id }) => id);
/** Readings that the Typikon appoints and the Romanian calendars omit. */
const typikonRecords = groupByKey<ProperReadingsRecord, string>(typikonReadings, ({ id }) => id);

/** Romanian books do not number the pericopes. */
function convertCitation(citation: string): string {
  const verses = citation.replace(/ #\d+$/, '');
  return PERICOPE_LIMITS[verses] ?? verses;
}

function convertSource(source: ReadingSource): ReadingSource {
  const slots = Object.entries(source.readings).map(([slot, citations]) => [
    slot,
    citations.map(convertCitation),
  ]);
  return { ...source, readings: Object.fromEntries(slots) as ReadingSet };
}

function listProperSources(
  records: Map<string, ProperReadingsRecord[]>,
  owners: ReadingOwner[],
  { weekday }: LiturgicalDate,
  note: string | null,
): ReadingSource[] {
  return owners.flatMap(({ id, title, shortTitle }) =>
    (records.get(id) ?? [])
      .filter(({ weekdays }) => weekdays?.includes(weekday) ?? true)
      .map(({ readings }) => ({ commemorationId: id, label: shortTitle ?? title, note, readings })),
  );
}

/** A feast of the Lord replaces the readings of a Sunday. The others fall on Sundays that have no number. */
function getSundayReadings(date: LiturgicalDate): ReadingSet {
  const sundayNumber = findSundayNumber(date);
  if (sundayNumber === null || date.menaionDay === GREAT_FEAST_DAY.transfiguration) return {};
  const { epistle } = getWeekReadings(EXCHANGED_SUNDAY_EPISTLES[sundayNumber] ?? sundayNumber, SUNDAY);
  return { liturgy: [epistle, getWeekReadings(sundayNumber, SUNDAY).gospel] };
}

/** After Pentecost, the published readings of a feast replace those of a weekday. */
function getOrdinaryReadings(date: LiturgicalDate, hasPublishedReadings: boolean): ReadingSet {
  const movableDayReadings = findMovableDayReadings(date.paschaOffset);
  if (movableDayReadings) return movableDayReadings;
  if (date.weekday === SUNDAY) return getSundayReadings(date);
  if (hasPublishedReadings) return {};
  const { epistle, gospel } = getWeekReadings(getWeekdayReadingWeek(date), date.weekday);
  return { liturgy: [epistle, gospel] };
}

function listSources(
  date: LiturgicalDate,
  { read, readOnly, optional }: RankedCommemorations,
): ReadingSource[] {
  const owners = [...readOnly, ...read];
  const dateOwner = { id: date.menaionDay, title: ORDINARY_LABEL, shortTitle: null };
  const published = listProperSources(publishedRecords, [dateOwner, ...owners], date, null);
  // The official calendar prints every reading of a Sunday's Liturgy, so the Typikon adds only the Vespers of an eve.
  const typikonOwners =
    date.weekday === SUNDAY ? owners.filter(({ id }) => id.endsWith('-eve')) : [...owners, ...optional];
  const addedReadings = YEAR_OVERRIDES[formatIsoDate(date.dayNumber)]?.addedReadings;
  return [
    {
      commemorationId: null,
      label: ORDINARY_LABEL,
      note: null,
      readings: getOrdinaryReadings(date, published.length > 0),
    },
    ...published,
    ...listProperSources(typikonRecords, typikonOwners, date, TYPIKON_NOTE),
    ...(addedReadings ? [{ commemorationId: null, note: null, ...addedReadings }] : []),
  ];
}

export function listRomanianReadings(
  date: LiturgicalDate,
  commemorations: RankedCommemorations,
  facts: ServiceFacts,
): AppointedReading[] {
  const sources = listSources(date, commemorations).map(convertSource);
  const readings = assembleReadings(
    sources,
    { ...facts, date, served: commemorations.served },
    READING_LABELS,
  );
  return readings.map((reading) => ({ ...reading, pericopeNumber: null }));
}
