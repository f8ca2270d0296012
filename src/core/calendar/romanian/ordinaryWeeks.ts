import { computePascha } from '../../paschalion/computePascha';
import type { MenaionDay } from '../calendarStyle';
import { getMenaionDay } from '../calendarStyle';
import { resolveDateRule } from '../dateRule';
import { LAST_ORDINARY_WEEK } from '../lectionary/ordinaryLectionary';
import { getWeekAfterPentecost, isInMenaionRange } from '../liturgicalDate';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';

const SUNDAY_AFTER_THEOPHANY = 'sunday:01-07';
const TEN_LEPERS_SUNDAY = 29;
const BLIND_MAN_OF_JERICHO_SUNDAY = 31;
export const ZACCHAEUS_SUNDAY = 32;
export const CANAANITE_WOMAN_SUNDAY = 17;

/** Between the Exaltation and the Nativity the date alone decides the Sunday. Each row ends where the next starts. */
const AUTUMN_SUNDAYS: [firstDay: MenaionDay, sundayNumber: number][] = [
  ['09-22', 18],
  ['09-29', 19],
  ['10-06', 20],
  ['10-11', 21],
  ['10-18', 20],
  ['10-20', 23],
  ['10-27', 24],
  ['10-30', 22],
  ['11-06', 24],
  ['11-10', 25],
  ['11-17', 26],
  ['11-24', 30],
  ['12-01', BLIND_MAN_OF_JERICHO_SUNDAY],
  ['12-04', 27],
  ['12-11', 28],
];

/** With fewer Sundays between Theophany and the Triodion, the 31st is not read. */
const MIN_SUNDAY_COUNT_FOR_JERICHO = 4;

function findAutumnSunday(menaionDay: MenaionDay): number | undefined {
  return AUTUMN_SUNDAYS.filter(([firstDay]) => firstDay <= menaionDay).pop()?.[1];
}

/** The Sundays between Theophany and the Triodion: the remaining ones of Luke, then the last ones of Matthew. */
function getWinterSunday({ style, year, dayNumber }: LiturgicalDate): number {
  const firstSunday = resolveDateRule(SUNDAY_AFTER_THEOPHANY, year, style) + 7;
  const lastSunday = computePascha(year) + MOVABLE_DAY.publicanSunday - 7;
  const sundayCount = (lastSunday - firstSunday) / 7 + 1;
  const firstDecemberSunday = getMenaionDay(style, resolveDateRule('sunday:12-01', year - 1, style));
  const includesJericho =
    sundayCount >= MIN_SUNDAY_COUNT_FOR_JERICHO &&
    findAutumnSunday(firstDecemberSunday) !== BLIND_MAN_OF_JERICHO_SUNDAY;
  const sundaysOfLuke = includesJericho
    ? [TEN_LEPERS_SUNDAY, BLIND_MAN_OF_JERICHO_SUNDAY, ZACCHAEUS_SUNDAY]
    : [TEN_LEPERS_SUNDAY, ZACCHAEUS_SUNDAY];
  return (
    sundaysOfLuke[(dayNumber - firstSunday) / 7] ?? CANAANITE_WOMAN_SUNDAY - (lastSunday - dayNumber) / 7
  );
}

/**
 * The number by which the calendar names a Sunday from All Saints to the Publican. It is the number of the Sunday's
 * readings, not of the elapsed weeks. Null around the Exaltation, the Nativity and Theophany.
 */
export function findSundayNumber(date: LiturgicalDate): number | null {
  if (date.paschaOffset === MOVABLE_DAY.publicanSunday) return LAST_ORDINARY_WEEK;
  if (isInMenaionRange(date, '09-07', '09-21') || isInMenaionRange(date, '12-18', '01-13')) return null;
  if (date.paschaOffset < 0) return getWinterSunday(date);
  return findAutumnSunday(date.menaionDay) ?? getWeekAfterPentecost(date);
}

/**
 * The week whose readings a day from Monday to Saturday takes. There is no Lukan jump: it is the elapsed week after
 * Pentecost, and after Theophany it is counted back from the Sunday of the Publican.
 */
export function getWeekdayReadingWeek(date: LiturgicalDate): number {
  const { style, year, dayNumber, paschaOffset } = date;
  const elapsedWeek = getWeekAfterPentecost(date);
  const isCountedBack = paschaOffset < 0 && dayNumber > resolveDateRule(SUNDAY_AFTER_THEOPHANY, year, style);
  return isCountedBack
    ? LAST_ORDINARY_WEEK - Math.floor((MOVABLE_DAY.publicanSunday - paschaOffset) / 7)
    : Math.min(elapsedWeek, LAST_ORDINARY_WEEK);
}
