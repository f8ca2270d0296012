import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { IsoDate } from '../../core/date/isoDate';
import { getIsoMonth } from '../../core/date/isoMonth';
import type { IsoMonth } from '../../core/date/isoMonth';
import type { Edition } from '../../core/day/dayEntry';
import { summarizeDay } from '../../core/day/daySummary';
import type { DaySummary } from '../../core/day/daySummary';
import { cacheCleared, dayDownloaded } from './cacheActions';
import type { AppThunk } from './storeTypes';

type SummariesState = Record<Edition, Record<IsoMonth, Record<IsoDate, DaySummary>>>;

const initialState: SummariesState = { ru: {}, ro: {} };

function storeSummary(state: SummariesState, edition: Edition, summary: DaySummary): void {
  const monthSummaries = (state[edition][getIsoMonth(summary.date)] ??= {});
  const storedSummary = monthSummaries[summary.date];
  if (!storedSummary || storedSummary.version < summary.version) monthSummaries[summary.date] = summary;
}

/** The summaries of downloaded days. */
export const summariesSlice = createSlice({
  name: 'summaries',
  initialState,
  reducers: {
    summariesLoaded: (state, { payload }: PayloadAction<{ edition: Edition; summaries: DaySummary[] }>) => {
      for (const summary of payload.summaries) storeSummary(state, payload.edition, summary);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(dayDownloaded, (state, { payload: day }) =>
        storeSummary(state, day.edition, summarizeDay(day)),
      )
      .addCase(cacheCleared, () => initialState);
  },
});

/** When the cache cannot be read, the month retains its computed summaries. */
export function loadMonthSummaries(edition: Edition, month: IsoMonth): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const summaries = await services.readMonthSummaries(edition, month).catch(() => []);
    dispatch(summariesSlice.actions.summariesLoaded({ edition, summaries }));
  };
}
