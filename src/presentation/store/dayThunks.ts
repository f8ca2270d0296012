import { nanoid } from '@reduxjs/toolkit';

import { addDays, getLocalDate, isIsoDate } from '../../core/date/isoDate';
import type { IsoDate } from '../../core/date/isoDate';
import type { DayEntry } from '../../core/day/dayEntry';
import { getDayKey } from '../../core/day/dayKey';
import type { DayId } from '../../core/day/dayKey';
import { dateSelected, selectToday, todayChanged } from './dateSlice';
import { getDisplayedDayId } from './daySelectors';
import {
  dayLoaded,
  dayLoadFailed,
  dayLoadStarted,
  daysRetained,
  provisionalDayGenerated,
  selectDayRecord,
} from './daysSlice';
import { selectSettings } from './settingsSlice';
import type { AppThunk } from './storeTypes';

/** Copies a day from the cache to the store. Makes no request. */
export function loadCachedDay(dayId: DayId): AppThunk<Promise<DayEntry | null>> {
  return async (dispatch, _getState, { services }) => {
    const day = await services.readCachedDay(dayId);
    if (day) dispatch(dayLoaded(day));
    return day;
  };
}

/** The days that are one tap away: today, tomorrow and the two neighbours of the displayed day. */
function listAdjacentDays({ edition, date: displayedDate }: DayId, today: IsoDate): DayId[] {
  const dates = new Set([today, addDays(today, 1), addDays(displayedDate, -1), addDays(displayedDate, 1)]);
  dates.delete(displayedDate);
  return [...dates].map((date) => ({ edition, date }));
}

/** Shows the cached copy first, then preloads the adjacent days and asks a server if necessary. */
export function loadDisplayedDay({ isRetry = false } = {}): AppThunk {
  return async (dispatch, getState, { services }) => {
    const dayId = getDisplayedDayId(getState());
    const adjacentDayIds = listAdjacentDays(dayId, selectToday(getState()));
    const request = { key: getDayKey(dayId), requestId: nanoid() };
    dispatch(daysRetained([dayId, ...adjacentDayIds].map(getDayKey)));
    dispatch(dayLoadStarted({ ...request, isRetry }));

    const cachedDay = await dispatch(loadCachedDay(dayId));
    for (const adjacentDayId of adjacentDayIds) {
      const { publishedDay } = selectDayRecord(getState(), getDayKey(adjacentDayId));
      if (!publishedDay) void dispatch(loadCachedDay(adjacentDayId));
    }
    // No server is contacted until the user has confirmed the choice of server.
    if (!selectSettings(getState()).welcomeDone) return;

    const { day, outcome } = await services.refreshDay(dayId, cachedDay);
    const absenceReason = outcome === 'unpublished' ? 'unpublished' : 'offline';
    dispatch(day ? dayLoaded(day) : dayLoadFailed({ ...request, absenceReason }));
  };
}

/** Reads the clock and returns today's date. The displayed date does not change. */
export function refreshToday(): AppThunk<IsoDate> {
  return (dispatch, _getState, { services }) =>
    dispatch(todayChanged(getLocalDate(services.getCurrentTime()))).payload;
}

/** Selects the date that Day and Readings show. Ignores a `date` that does not exist. */
export function showDate(date: IsoDate): AppThunk {
  return async (dispatch) => {
    if (!isIsoDate(date)) return;
    dispatch(refreshToday());
    dispatch(dateSelected(date));
    await dispatch(loadDisplayedDay());
  };
}

/** Shows a generated order for the displayed day until its published one arrives. Needs `hasServicePlan`. */
export function showProvisionalOrder(): AppThunk<void> {
  return (dispatch, getState) => {
    const { generateDay } =
      require('../../core/typikon/generateDay') as typeof import('../../core/typikon/generateDay');
    const { edition, date } = getDisplayedDayId(getState());
    const day = generateDay(edition, date);
    if (day) dispatch(provisionalDayGenerated(day));
  };
}
