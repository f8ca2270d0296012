import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { IsoDate } from '../../core/date/isoDate';
import { FIRST_ARCHIVE_DATE } from '../../core/day/manifest';
import type { ScrollTarget } from '../../core/document/scrollTarget';

/** A day that the user left by a link. */
export interface LinkOrigin {
  date: IsoDate;
  /** Null when the day returns at its stored position. */
  target: ScrollTarget | null;
}

interface DateState {
  today: IsoDate;
  displayedDate: IsoDate;
  /** True once `displayedDate` has been today, false while it is another date that the user selected. */
  followsToday: boolean;
  /** The links that led to `displayedDate`, the latest last. */
  linkOrigins: LinkOrigin[];
}

export function createDateState(today: IsoDate): DateState {
  return { today, displayedDate: today, followsToday: true, linkOrigins: [] };
}

function setDisplayedDate(state: DateState, date: IsoDate): void {
  if (date !== state.displayedDate) state.linkOrigins = [];
  state.displayedDate = date;
  state.followsToday = date === state.today;
}

export const dateSlice = createSlice({
  name: 'date',
  initialState: createDateState(FIRST_ARCHIVE_DATE),
  reducers: {
    dateSelected: (state, { payload: date }: PayloadAction<IsoDate>) => setDisplayedDate(state, date),
    todayChanged: (state, { payload: today }: PayloadAction<IsoDate>) => {
      const isDisplayedDateReached = state.today < state.displayedDate && state.displayedDate <= today;
      state.today = today;
      if (isDisplayedDateReached) {
        state.followsToday = true;
        // On the morning after the link to tonight's service, Back must not lead to yesterday.
        state.linkOrigins = [];
      }
    },
    displayedDateExpired: (state) => {
      if (state.followsToday) setDisplayedDate(state, state.today);
    },
    linkOriginsChanged: (state, { payload: linkOrigins }: PayloadAction<LinkOrigin[]>) => {
      state.linkOrigins = linkOrigins;
    },
  },
  selectors: {
    selectToday: (state) => state.today,
    selectDisplayedDate: (state) => state.displayedDate,
    selectLinkOrigins: (state) => state.linkOrigins,
  },
});

export const { dateSelected, todayChanged, displayedDateExpired, linkOriginsChanged } = dateSlice.actions;
export const { selectToday, selectDisplayedDate, selectLinkOrigins } = dateSlice.selectors;
