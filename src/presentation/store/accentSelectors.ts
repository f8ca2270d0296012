import { lruMemoize } from '@reduxjs/toolkit';

import { computeDay } from '../../core/calendar/computeDay';
import type { Colour } from '../../core/day/dayEntry';
import { getDayKey } from '../../core/day/dayKey';
import { selectToday } from './dateSlice';
import { selectDisplayedDay } from './daySelectors';
import { selectDayRecord } from './daysSlice';
import { selectEdition } from './settingsSlice';
import type { RootState } from './storeTypes';

const computeToday = lruMemoize(computeDay);

export function selectTodayColour(state: RootState): Colour {
  const edition = selectEdition(state);
  const date = selectToday(state);
  const { publishedDay } = selectDayRecord(state, getDayKey({ edition, date }));
  return (publishedDay ?? computeToday(edition, date)).colour;
}

export function selectDisplayedColour(state: RootState): Colour {
  return selectDisplayedDay(state).colour;
}
