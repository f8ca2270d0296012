import { SUNDAY } from '../../date/dayNumber';
import type { DayFacts, SpecialDayId } from '../dayFacts';
import { getLentenWeek, getWeekAfterPascha, isInMovableRange } from '../liturgicalDate';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';
import { formatFeminineOrdinal } from './ordinals';
import {
  CANAANITE_WOMAN_SUNDAY,
  findSundayNumber,
  getWeekdayReadingWeek,
  ZACCHAEUS_SUNDAY,
} from './ordinaryWeeks';

/** By days from Pascha, or by special day. */
const FULL_SUNDAY_TITLES: Partial<Record<number | SpecialDayId, string>> = {
  [MOVABLE_DAY.publicanSunday]: 'Duminica a 33-a după Rusalii (a Vameșului și a Fariseului)',
  [MOVABLE_DAY.prodigalSunday]: 'Duminica a 34-a după Rusalii (a Întoarcerii Fiului risipitor)',
  [MOVABLE_DAY.meatfareSunday]: 'Duminica Înfricoșătoarei Judecăți (a Lăsatului sec de carne)',
  [MOVABLE_DAY.cheesefareSunday]: 'Duminica Izgonirii lui Adam din Rai (a Lăsatului sec de brânză)',
  [MOVABLE_DAY.pascha]: 'Duminica Sfintelor Paști',
  sundayBeforeExaltation: 'Duminica dinaintea Înălțării Sfintei Cruci',
  sundayAfterExaltation: 'Duminica după Înălțarea Sfintei Cruci',
  sundayBeforeNativity: 'Duminica dinaintea Nașterii Domnului (a Sf. Părinți după trup ai Domnului)',
  sundayAfterNativity:
    'Duminica după Nașterea Domnului (a Sfinților Iosif Logodnicul, David Prorocul și Iacob, rudenia Domnului)',
  sundayBeforeTheophany: 'Duminica dinaintea Botezului Domnului',
  sundayAfterTheophany: 'Duminica după Botezul Domnului',
};

/** What follows the number of a Sunday in parentheses: by commemoration id, or by number after Pentecost. */
const SUNDAY_NAMES: Partial<Record<string | number, string>> = {
  'orthodoxy-sunday': 'a Ortodoxiei',
  'gregory-palamas-sunday': 'a Sf. Ier. Grigorie Palama',
  'cross-sunday': 'a Sfintei Cruci',
  'john-climacus-sunday': 'a Sf. Cuv. Ioan Scărarul',
  'mary-of-egypt-sunday': 'a Sf. Cuv. Maria Egipteanca',
  'palm-sunday': 'a Floriilor',
  'thomas-sunday': 'a Sf. Apostol Toma',
  'myrrh-bearers-sunday': 'a Mironosițelor',
  'paralytic-sunday': 'Vindecarea slăbănogului de la Vitezda',
  'samaritan-sunday': 'a Samarinencei',
  'blind-man-sunday': 'Vindecarea orbului din naștere',
  'first-council-sunday': 'a Sf. Părinți de la Sinodul I Ecumenic',
  'all-saints-sunday': 'a Tuturor Sfinților',
  'romanian-saints-sunday': 'a Sfinților Români',
  'athonite-saints': 'a Sfinților Athoniți',
  'six-councils-sunday': 'a Sf. Părinți de la Sinodul al IV-lea Ecumenic',
  'seventh-council-sunday': 'a Sfinților Părinți de la Sinodul al VII-lea Ecumenic',
  'forefathers-sunday': 'a Sf. Strămoși după trup ai Domnului',
  [ZACCHAEUS_SUNDAY]: 'a lui Zaheu',
  [CANAANITE_WOMAN_SUNDAY]: 'a Cananeencei',
};

/** By days from Pascha of the preceding Sunday. */
const NAMED_WEEKS: Partial<Record<number, string>> = {
  [MOVABLE_DAY.publicanSunday]: 'Săptămâna întâi a Triodului',
  [MOVABLE_DAY.prodigalSunday]: 'Săptămâna Lăsatului sec de carne',
  [MOVABLE_DAY.meatfareSunday]: 'Săptămâna brânzei',
  [MOVABLE_DAY.palmSunday]: 'Săptămâna Sfintelor Pătimiri',
  [MOVABLE_DAY.pascha]: 'Săptămâna Luminată',
};

/** The number of a week or Sunday in Great Lent or after Pascha; null in the rest of the year. */
function formatMovablePosition(date: LiturgicalDate): string | null {
  if (isInMovableRange(date, MOVABLE_DAY.cleanMonday, MOVABLE_DAY.palmSunday)) {
    return `${formatFeminineOrdinal(getLentenWeek(date))} din Post`;
  }
  return isInMovableRange(date, MOVABLE_DAY.thomasSunday, MOVABLE_DAY.pentecost)
    ? `${formatFeminineOrdinal(getWeekAfterPascha(date))} după Paști`
    : null;
}

function formatPositionAfterPentecost(number: number): string {
  return `${formatFeminineOrdinal(number)} după Rusalii`;
}

function formatSundayTitle(position: string, nameKeys: (string | number)[]): string {
  const name = nameKeys.map((key) => SUNDAY_NAMES[key]).find(Boolean);
  return name ? `Duminica ${position} (${name})` : `Duminica ${position}`;
}

function findSundayTitle(date: LiturgicalDate, { specialDays, commemorations }: DayFacts): string | null {
  const fullTitle = [date.paschaOffset, ...specialDays].map((key) => FULL_SUNDAY_TITLES[key]).find(Boolean);
  if (fullTitle) return fullTitle;

  const commemorationIds = commemorations.map(({ id }) => id);
  const movablePosition = formatMovablePosition(date);
  if (movablePosition) return formatSundayTitle(movablePosition, commemorationIds);
  const sundayNumber = findSundayNumber(date);
  return sundayNumber === null
    ? null
    : formatSundayTitle(formatPositionAfterPentecost(sundayNumber), [...commemorationIds, sundayNumber]);
}

/** The name of the week or Sunday; null when the Exaltation, the Nativity or Theophany is a Sunday. */
export function getWeekTitle(date: LiturgicalDate, facts: DayFacts): string | null {
  if (date.weekday === SUNDAY) return findSundayTitle(date, facts);
  return (
    NAMED_WEEKS[date.paschaOffset - date.weekday] ??
    `Săptămâna ${formatMovablePosition(date) ?? formatPositionAfterPentecost(getWeekdayReadingWeek(date))}`
  );
}
