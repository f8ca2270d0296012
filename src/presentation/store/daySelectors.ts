import { lruMemoize } from '@reduxjs/toolkit';

import { computeDay } from '../../core/calendar/computeDay';
import { getDayKey } from '../../core/day/dayKey';
import type { DayId } from '../../core/day/dayKey';
import { applyOrder } from '../../core/day/orders';
import type { OrderedDay } from '../../core/day/orders';
import { selectDisplayedDate } from './dateSlice';
import { selectDayRecord } from './daysSlice';
import { selectOrderChoice } from './orderChoicesSlice';
import { selectEdition } from './settingsSlice';
import type { RootState } from './storeTypes';

export type DayStatus = 'loading' | 'ready' | 'provisional' | 'offline' | 'unpublished';

const computeDayMemoized = lruMemoize(computeDay);
const applyOrderMemoized = lruMemoize(applyOrder);

/** Returns a new object on each call, so it is for thunks and selectors, not for `useAppSelector`. */
export function getDisplayedDayId(state: RootState): DayId {
  return { edition: selectEdition(state), date: selectDisplayedDate(state) };
}

/** The published day, else the provisional one if requested, else the computed essentials. */
export function selectDisplayedDay(state: RootState): OrderedDay {
  const dayId = getDisplayedDayId(state);
  const { publishedDay, provisionalDay } = selectDayRecord(state, getDayKey(dayId));
  const day = publishedDay ?? provisionalDay ?? computeDayMemoized(dayId.edition, dayId.date);
  return applyOrderMemoized(day, selectOrderChoice(state, day));
}

export function selectDisplayedDayStatus(state: RootState): DayStatus {
  const record = selectDayRecord(state, getDayKey(getDisplayedDayId(state)));
  if (record.publishedDay) return 'ready';
  if (record.provisionalDay) return 'provisional';
  return record.absenceReason ?? 'loading';
}
