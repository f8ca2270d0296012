import { FEAST_SIGN } from '../../day/dayEntry';
import type { Edition } from '../../day/dayEntry';
import type { Commemoration } from '../commemoration';
import type { AppointedReading, DayFacts } from '../dayFacts';
import { GREAT_FEAST_DAY } from '../greatFeastDays';
import { isInMovableRange } from '../liturgicalDate';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';
import { arrangeAnnunciationReadings } from './annunciationReadings';
import { getResurrectionGospelReadings } from './ordinaryLectionary';
import { mergeReadings } from './readingSet';
import type { ReadingSlot, ReadingSource } from './readingSet';

export type ServiceFacts = Pick<DayFacts, 'liturgyType' | 'resurrectionGospel'>;

interface ReadingDay extends ServiceFacts {
  date: LiturgicalDate;
  served: Commemoration[];
}

export interface ReadingLabels {
  edition: Edition;
  slots: Partial<Record<ReadingSlot, string>>;
  formatResurrectionGospel: (number: number) => string;
  formatPassionGospel: (number: number) => string;
}

function omitSlot(source: ReadingSource, slot: ReadingSlot): ReadingSource {
  return source.readings[slot] ? { ...source, readings: { ...source.readings, [slot]: undefined } } : source;
}

/** Of several served saints, the first who has a Matins Gospel retains it. */
function selectSaintGospel(sources: ReadingSource[], served: Commemoration[]): ReadingSource[] {
  const [, ...displaced] = served.flatMap(({ id }) =>
    sources.filter(({ commemorationId, readings }) => commemorationId === id && readings.matins),
  );
  return sources.map((source) => (displaced.includes(source) ? omitSlot(source, 'matins') : source));
}

/** Matins has one Gospel: on a Sunday or one of the Twelve Feasts, the saints' Gospels are not read. */
function selectMatinsGospel(
  sources: ReadingSource[],
  { date, served, resurrectionGospel }: ReadingDay,
  labels: ReadingLabels,
): ReadingSource[] {
  if (resurrectionGospel !== null) {
    const sundaySource = {
      commemorationId: null,
      label: labels.formatResurrectionGospel(resurrectionGospel),
      note: null,
      readings: getResurrectionGospelReadings(resurrectionGospel),
    };
    return [sundaySource, ...sources.map((source) => omitSlot(source, 'matins'))];
  }
  const feast = served.find(({ feastSign }) => feastSign === FEAST_SIGN.twelveGreat);
  if (!feast) return selectSaintGospel(sources, served);
  // Paschal Matins has no Gospel but that of the Annunciation, which from Great Monday to Great Thursday also
  // replaces the Gospel of the day (Typikon, 25 March, Markov chapters).
  if (date.paschaOffset === MOVABLE_DAY.pascha) return sources;
  const retainsDayGospel = !isInMovableRange(date, MOVABLE_DAY.greatMonday, MOVABLE_DAY.greatThursday);
  return sources.map((source) =>
    source.commemorationId === feast.id || (source.commemorationId === null && retainsDayGospel)
      ? source
      : omitSlot(source, 'matins'),
  );
}

/** The readings of `candidates` that the services of `day` include, labelled and in the order of the services. */
export function assembleReadings(
  candidates: ReadingSource[],
  day: ReadingDay,
  labels: ReadingLabels,
): AppointedReading[] {
  const sources = selectMatinsGospel(candidates, day, labels);
  const readings = mergeReadings(
    day.liturgyType === 'none' ? sources.map((source) => omitSlot(source, 'liturgy')) : sources,
    labels.edition,
    labels.slots,
  );
  if (day.date.paschaOffset === MOVABLE_DAY.greatFriday) {
    readings
      .filter(({ service, commemorationId }) => service === 'matins' && commemorationId === null)
      .forEach((reading, index) => {
        reading.label = labels.formatPassionGospel(index + 1);
      });
  }
  return day.date.menaionDay === GREAT_FEAST_DAY.annunciation
    ? arrangeAnnunciationReadings(readings, day.date.paschaOffset)
    : readings;
}
