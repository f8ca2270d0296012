import { FRIDAY, MONDAY, THURSDAY, TUESDAY } from '../../date/dayNumber';
import { groupByKey } from '../../utils/groupByKey';
import type { MenaionDay } from '../calendarStyle';
import type { Commemoration } from '../commemoration';
import type { ReadingSet, ReadingSource } from '../lectionary/readingSet';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';
import fixedReadings from './data/readings/fixed.json';
import movableReadings from './data/readings/movable.json';

/** One line of `data/readings/`. A commemoration can have several. */
interface ProperReadingsRecord {
  /** The id of a commemoration. */
  id: string;
  /** Replaces the commemoration's short title as the label. */
  label?: string;
  /** The readings apply on these weekdays only. */
  weekdays?: number[];
  /** The first old-style year in which the published calendar is known to appoint them. */
  firstYear?: number;
  readings: ReadingSet;
}

export const PROPER_READINGS: ProperReadingsRecord[] = [...fixedReadings, ...movableReadings];

/** These days have Saturday readings of their own, instead of those of the Saturday before a feast. */
const DISPLACED_SATURDAYS: Partial<Record<MenaionDay, string>> = {
  '09-08': 'saturday-before-exaltation',
  '12-24': 'saturday-before-nativity',
};

/** Where a Saturday or Sunday around a feast is read when it is a great feast itself, or does not occur. */
const MOVED_WEEKEND_DAYS: Partial<Record<MenaionDay, { id: string; weekdays: number[] }>> = {
  '01-01': { id: 'sunday-before-theophany', weekdays: [MONDAY, TUESDAY] },
  '09-13': { id: 'saturday-before-exaltation', weekdays: [THURSDAY] },
  '12-31': { id: 'saturday-after-nativity', weekdays: [FRIDAY] },
};

const recordsById = groupByKey(PROPER_READINGS, ({ id }) => id);

export function listProperSources(
  { id, title, shortTitle }: Pick<Commemoration, 'id'> & Partial<Commemoration>,
  date: LiturgicalDate,
  note: string | null = null,
): ReadingSource[] {
  if (DISPLACED_SATURDAYS[date.menaionDay] === id) return [];
  // Akathist Saturday has its own readings of the Theotokos (Typikon, 26 March).
  if (id === 'annunciation-leavetaking' && date.paschaOffset === MOVABLE_DAY.akathistSaturday) return [];
  return (recordsById.get(id) ?? [])
    .filter(
      ({ weekdays, firstYear = 0 }) => date.year >= firstYear && (weekdays?.includes(date.weekday) ?? true),
    )
    .map(({ label, readings }) => ({
      commemorationId: id,
      label: label ?? shortTitle ?? title ?? null,
      note,
      readings,
    }));
}

export function listMovedWeekendSources(date: LiturgicalDate): ReadingSource[] {
  const movedDay = MOVED_WEEKEND_DAYS[date.menaionDay];
  if (!movedDay?.weekdays.includes(date.weekday)) return [];
  return listProperSources(movedDay, date).map((source) => ({ ...source, commemorationId: null }));
}
