import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { DateRange } from '../../core/date/dateRange';
import type { Edition } from '../../core/day/dayEntry';
import type { Manifest } from '../../core/day/manifest';

const initialState: Record<Edition, DateRange | null> = { ru: null, ro: null };

/** The published dates of each edition, from its latest known manifest. */
export const manifestRangesSlice = createSlice({
  name: 'manifestRanges',
  initialState,
  reducers: {
    manifestLoaded: (state, { payload: { edition, firstDate, lastDate } }: PayloadAction<Manifest>) => {
      const range = state[edition];
      if (range?.firstDate !== firstDate || range.lastDate !== lastDate)
        state[edition] = { firstDate, lastDate };
    },
  },
});

export const { manifestLoaded } = manifestRangesSlice.actions;
