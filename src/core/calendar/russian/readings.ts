import { SATURDAY, SUNDAY } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { Commemoration } from '../commemoration';
import type { AppointedReading } from '../dayFacts';
import { GREAT_FEAST_DAY } from '../greatFeastDays';
import { assembleReadings } from '../lectionary/assembleReadings';
import type { ReadingLabels, ServiceFacts } from '../lectionary/assembleReadings';
import type { ReadingSource } from '../lectionary/readingSet';
import { isInMovableRange } from '../liturgicalDate';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';
import { listOrdinarySources } from './ordinaryReadings';
import type { RankedCommemorations } from '../precedence';
import { listMovedWeekendSources, listProperSources } from './properReadings';

const READING_LABELS: ReadingLabels = {
  edition: 'ru',
  formatResurrectionGospel: (number) => `Воскресное Евангелие ${number}-е`,
  formatPassionGospel: (number) => `Страстное Евангелие ${number}-е`,
  slots: {
    vespersOnEve: 'Накануне',
    firstHour: 'На 1-м часе',
    thirdHour: 'На 3-м часе',
    sixthHour: 'На 6-м часе',
    ninthHour: 'На 9-м часе',
    footWashing: 'На умовении ног',
    waterBlessing: 'На освящении воды',
    eveningWaterBlessing: 'На освящении воды',
  },
};

const OPTIONAL_SERVICE_NOTE = 'Читается, если совершается эта служба.';
const MOVABLE_FEAST_DAYS: number[] = [
  MOVABLE_DAY.palmSunday,
  MOVABLE_DAY.pascha,
  MOVABLE_DAY.ascension,
  MOVABLE_DAY.pentecost,
];
/** By the published calendars, their readings follow the ordinary ones directly, before those of a higher rank. */
const IDS_JOINED_TO_ORDINARY = ['feodor-tiron', 'all-russian-saints-sunday'];
/** It is read even before the Saturday before Theophany (Typikon, 26 December, the Nativity on a Saturday). */
const CIRCUMCISION_ID = '01-01-circumcision';
/** It is read first on Cheesefare Saturday (Typikon, 24 February, Markov chapters). */
const FINDING_OF_FORERUNNER_ID = '02-24-first-and-second-finding-of-forerunner';

function getOrdinaryLabel(date: LiturgicalDate, { liturgyType }: ServiceFacts): string {
  if (MOVABLE_FEAST_DAYS.includes(date.paschaOffset)) return 'Праздника';
  const isFromTriodion =
    liturgyType === 'none' ||
    liturgyType === 'presanctified' ||
    isInMovableRange(date, MOVABLE_DAY.lazarusSaturday, MOVABLE_DAY.greatSaturday);
  return isFromTriodion ? 'Триоди' : 'Рядовое';
}

/** By the published calendars of 2019 and 2024, and the Markov chapters of the Typikon for 25 March. */
function isAnnunciationReadFirst(date: LiturgicalDate): boolean {
  if (date.weekday !== SUNDAY)
    return !isInMovableRange(date, MOVABLE_DAY.greatThursday, MOVABLE_DAY.greatSaturday);
  return date.paschaOffset === MOVABLE_DAY.crossSunday || date.paschaOffset === MOVABLE_DAY.palmSunday;
}

/** One of the Twelve Feasts is read first, except on a Sunday; so is a saint on an ordinary Saturday. */
function precedesOrdinaryReadings(
  { id, feastSign, kind }: Commemoration,
  date: LiturgicalDate,
  { readOnly }: RankedCommemorations,
): boolean {
  if (feastSign === FEAST_SIGN.twelveGreat) {
    return date.menaionDay === GREAT_FEAST_DAY.annunciation
      ? isAnnunciationReadFirst(date)
      : date.weekday !== SUNDAY;
  }
  if (date.paschaOffset === MOVABLE_DAY.cheesefareSaturday) return id === FINDING_OF_FORERUNNER_ID;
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
    const sources = listProperSources(commemoration, date, note);
    if (commemoration.id === CIRCUMCISION_ID && date.weekday === SATURDAY) leadingSources.unshift(...sources);
    else if (precedesOrdinaryReadings(commemoration, date, commemorations)) leadingSources.push(...sources);
    else if (IDS_JOINED_TO_ORDINARY.includes(commemoration.id)) trailingSources.unshift(...sources);
    else trailingSources.push(...sources);
  }
  return leadingSources.concat(listOrdinarySources(date, getOrdinaryLabel(date, facts)), trailingSources);
}

export function listRussianReadings(
  date: LiturgicalDate,
  commemorations: RankedCommemorations,
  facts: ServiceFacts,
): AppointedReading[] {
  return assembleReadings(
    listSources(date, commemorations, facts),
    { ...facts, date, served: commemorations.served },
    READING_LABELS,
  );
}
