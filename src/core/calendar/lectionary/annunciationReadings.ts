import type { AppointedReading } from '../dayFacts';
import { MOVABLE_DAY } from '../movableDays';

/** On Great Friday the Matins Gospel of the feast follows this many Passion Gospels. */
const PRECEDING_PASSION_GOSPEL_COUNT = 7;

function isFestalReading({ commemorationId }: AppointedReading): boolean {
  return commemorationId === '03-25-annunciation';
}

/** Moves the Matins Gospel of the feast to `matinsIndex` among the readings of Matins. */
function moveMatinsGospel(readings: AppointedReading[], matinsIndex: number): AppointedReading[] {
  const gospels = readings.filter((reading) => reading.service === 'matins' && isFestalReading(reading));
  const others = readings.filter((reading) => !gospels.includes(reading));
  const index = others.findIndex(({ service }) => service === 'matins') + matinsIndex;
  return [...others.slice(0, index), ...gospels, ...others.slice(index)];
}

/** The Epistle and Gospel of Vespers are read at the Liturgy, after those of the feast. */
function moveVespersReadingsToLiturgy(readings: AppointedReading[]): AppointedReading[] {
  const moved = readings.filter(({ service, kind }) => service === 'vespers' && kind !== 'oldTestament');
  return readings
    .filter((reading) => !moved.includes(reading))
    .concat(moved.map((reading) => ({ ...reading, service: 'liturgy' })));
}

/** Combines the Annunciation with the Triodion day at `paschaOffset` (Typikon, 25 March, Markov chapters). */
export function arrangeAnnunciationReadings(
  readings: AppointedReading[],
  paschaOffset: number,
): AppointedReading[] {
  switch (paschaOffset) {
    case MOVABLE_DAY.thirdLentenSaturday:
    case MOVABLE_DAY.fourthLentenSaturday:
    case MOVABLE_DAY.akathistSaturday:
      return readings.filter(isFestalReading);
    case MOVABLE_DAY.greatFriday:
      return moveVespersReadingsToLiturgy(moveMatinsGospel(readings, PRECEDING_PASSION_GOSPEL_COUNT));
    case MOVABLE_DAY.greatSaturday:
      return moveMatinsGospel(readings, 0);
    default:
      return readings;
  }
}
