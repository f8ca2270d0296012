import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { IsoDate } from '../../core/date/isoDate';
import { FIRST_ARCHIVE_DATE } from '../../core/day/manifest';

interface DateState {
  today: IsoDate;
  displayedDate: IsoDate;
  /** True when `displayedDate` has been shown as today, false while it is another date that the user selected. */
  followsToday: boolean;
}

export function createDateState(today: IsoDate): DateState {
  return { today, displayedDate: today, followsToday: true };
}

export const dateSlice = createSlice({
  name: 'date',
  initialState: createDateState(FIRST_ARCHIVE_DATE),
  reducers: {
    dateSelected: (state, { payload: date }: PayloadAction<IsoDate>) => {
      state.displayedDate = date;
      state.followsToday = date === state.today;
    },
    todayChanged: (state, { payload: today }: PayloadAction<IsoDate>) => {
      state.today = today;
      if (state.displayedDate === today) state.followsToday = true;
    },
    displayedDateExpired: (state) => {
      if (state.followsToday) state.displayedDate = state.today;
    },
  },
  selectors: {
    selectToday: (state) => state.today,
    selectDisplayedDate: (state) => state.displayedDate,
  },
});

export const { dateSelected, todayChanged, displayedDateExpired } = dateSlice.actions;
export const { selectToday, selectDisplayedDate } = dateSlice.selectors;
