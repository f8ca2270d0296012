import { SATURDAY, SUNDAY } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { Commemoration } from '../commemoration';
import type { AppointedReading, DayFacts } from '../dayFacts';
import { getResurrectionGospelReadings } from '../lectionary/ordinaryLectionary';
import { mergeReadings } from '../lectionary/readingSet';
import type { ReadingSlot, ReadingSource } from '../lectionary/readingSet';
import { isInMovableRange } from '../liturgicalDate';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';
import { listOrdinarySources } from './ordinaryReadings';
import type { RankedCommemorations } from './precedence';
import { listMovedWeekendSources, listProperSources } from './properReadings';

const SLOT_LABELS: Partial<Record<ReadingSlot, string>> = {
  vespersOnEve: 'Накануне',
  firstHour: 'На 1-м часе',
  thirdHour: 'На 3-м часе',
  sixthHour: 'На 6-м часе',
  ninthHour: 'На 9-м часе',
  footWashing: 'На умовении ног',
  waterBlessing: 'На освящении воды',
  eveningWaterBlessing: 'На освящении воды',
};

const OPTIONAL_SERVICE_NOTE = 'Читается, если совершается эта служба.';
const MOVABLE_FEAST_DAYS: number[] = [
  MOVABLE_DAY.palmSunday,
  MOVABLE_DAY.pascha,
  MOVABLE_DAY.ascension,
  MOVABLE_DAY.pentecost,
];

type ServiceFacts = Pick<DayFacts, 'liturgyType' | 'resurrectionGospel'>;

function getOrdinaryLabel(date: LiturgicalDate, { liturgyType }: ServiceFacts): string {
  if (MOVABLE_FEAST_DAYS.includes(date.paschaOffset)) return 'Праздника';
  const isFromTriodion =
    liturgyType === 'none' ||
    liturgyType === 'presanctified' ||
    isInMovableRange(date, MOVABLE_DAY.lazarusSaturday, MOVABLE_DAY.greatSaturday);
  return isFromTriodion ? 'Триоди' : 'Рядовое';
}

function omitSlot(source: ReadingSource, slot: ReadingSlot): ReadingSource {
  return source.readings[slot] ? { ...source, readings: { ...source.readings, [slot]: undefined } } : source;
}

/** One of the Twelve Feasts is read first, except on an ordinary Sunday; so is a saint on an ordinary Saturday. */
function precedesOrdinaryReadings(
  { feastSign, kind }: Commemoration,
  date: LiturgicalDate,
  { readOnly }: RankedCommemorations,
): boolean {
  if (feastSign === FEAST_SIGN.twelveGreat) return date.weekday !== SUNDAY || date.menaionDay === '03-25';
  return (
    date.weekday === SATURDAY &&
    kind !== 'memorial' &&
    readOnly.length === 0 &&
    !isInMovableRange(date, MOVABLE_DAY.publicanSunday, MOVABLE_DAY.allSaintsSunday)
  );
}

function listSources(
  date: LiturgicalDate,
  commemorations: RankedCommemorations,
  facts: ServiceFacts,
): ReadingSource[] {
  const { read, readOnly, optional } = commemorations;
  const leadingSources = listMovedWeekendSources(date);
  const trailingSources: ReadingSource[] = [];
  for (const commemoration of readOnly) leadingSources.push(...listProperSources(commemoration, date));
  for (const commemoration of facts.liturgyType === 'none' ? read : read.concat(optional)) {
    const note = optional.includes(commemoration) ? OPTIONAL_SERVICE_NOTE : null;
    const sources = precedesOrdinaryReadings(commemoration, date, commemorations)
      ? leadingSources
      : trailingSources;
    sources.push(...listProperSources(commemoration, date, note));
  }
  return leadingSources.concat(listOrdinarySources(date, getOrdinaryLabel(date, facts)), trailingSources);
}

/** Matins has one Gospel: on a Sunday or one of the Twelve Feasts, the saints' Gospels are not read. */
function selectMatinsGospel(
  sources: ReadingSource[],
  date: LiturgicalDate,
  { served }: RankedCommemorations,
  { resurrectionGospel }: ServiceFacts,
): ReadingSource[] {
  if (resurrectionGospel !== null) {
    const sundaySource = {
      commemorationId: null,
      label: `Воскресное Евангелие ${resurrectionGospel}-е`,
      note: null,
      readings: getResurrectionGospelReadings(resurrectionGospel),
    };
    return [sundaySource, ...sources.map((source) => omitSlot(source, 'matins'))];
  }
  const feast = served.find(({ feastSign }) => feastSign === FEAST_SIGN.twelveGreat);
  if (!feast) return sources;
  // Early in Holy Week the Gospel of the Annunciation also replaces that of the day.
  const keepsDayGospel = !isInMovableRange(date, MOVABLE_DAY.greatMonday, MOVABLE_DAY.greatWednesday);
  return sources.map((source) =>
    source.commemorationId === feast.id || (source.commemorationId === null && keepsDayGospel)
      ? source
      : omitSlot(source, 'matins'),
  );
}

export function listRussianReadings(
  date: LiturgicalDate,
  commemorations: RankedCommemorations,
  facts: ServiceFacts,
): AppointedReading[] {
  const sources = selectMatinsGospel(listSources(date, commemorations, facts), date, commemorations, facts);
  const readings = mergeReadings(
    facts.liturgyType === 'none' ? sources.map((source) => omitSlot(source, 'liturgy')) : sources,
    'ru',
    SLOT_LABELS,
  );
  if (date.paschaOffset === MOVABLE_DAY.greatFriday) {
    readings
      .filter(({ service, commemorationId }) => service === 'matins' && commemorationId === null)
      .forEach((reading, index) => {
        reading.label = `Страстное Евангелие ${index + 1}-е`;
      });
  }
  return readings;
}
