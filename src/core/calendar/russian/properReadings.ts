import { FRIDAY, MONDAY, TUESDAY } from '../../date/dayNumber';
import type { Commemoration } from '../commemoration';
import { groupByKey } from '../groupByKey';
import type { ReadingSet, ReadingSource } from '../lectionary/readingSet';
import type { LiturgicalDate } from '../liturgicalDate';
import fixedReadings from './data/readings/fixed.json';
import movableReadings from './data/readings/movable.json';

/** One line of `data/readings/`. A commemoration can have several. */
export interface ProperReadingsRecord {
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

const recordsById = groupByKey(PROPER_READINGS, ({ id }) => id);

export function listProperSources(
  { id, title, shortTitle }: Pick<Commemoration, 'id'> & Partial<Commemoration>,
  date: LiturgicalDate,
  note: string | null = null,
): ReadingSource[] {
  // The Eve of the Nativity has Saturday readings of its own.
  if (id === 'saturday-before-nativity' && date.menaionDay === '12-24') return [];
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

/** The readings of a Saturday or Sunday that the year lacks after the Nativity (Typikon, 26 December). */
export function listMissingWeekendSources(date: LiturgicalDate): ReadingSource[] {
  const { menaionDay, weekday } = date;
  const listSources = (id: string) =>
    listProperSources({ id }, date).map((source) => ({ ...source, commemorationId: null }));
  if (menaionDay === '12-31' && weekday === FRIDAY) return listSources('saturday-after-nativity');
  if (menaionDay === '01-01' && (weekday === MONDAY || weekday === TUESDAY))
    return listSources('sunday-before-theophany');
  return [];
}
