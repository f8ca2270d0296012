import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { DayEntry } from '../../core/day/dayEntry';
import { getDayKey } from '../../core/day/dayKey';
import { cacheCleared, dayDownloaded } from './cacheActions';

const MAX_DAY_COUNT = 12;

interface DayRecord {
  publishedDay: DayEntry | null;
  provisionalDay: DayEntry | null;
  /** Why `publishedDay` is null; null while it is loading. */
  absenceReason: 'offline' | 'unpublished' | null;
  /** The latest load; the result of an earlier one is ignored. */
  requestId: string | null;
}

interface DaysState {
  /** Keyed by `getDayKey`, so a late reply cannot appear under another date or edition. */
  records: Record<string, DayRecord>;
  /** The keys of `records`, most recently retained first. */
  recentKeys: string[];
}

const EMPTY_RECORD: DayRecord = {
  publishedDay: null,
  provisionalDay: null,
  absenceReason: null,
  requestId: null,
};

const initialState: DaysState = { records: {}, recentKeys: [] };

function setRetainedKeys(state: DaysState, keys: string[]): void {
  for (const key of state.recentKeys) if (!keys.includes(key)) delete state.records[key];
  for (const key of keys) if (!(key in state.records)) state.records[key] = EMPTY_RECORD;
  state.recentKeys = keys;
}

function storePublishedDay(state: DaysState, { payload: day }: PayloadAction<DayEntry>): void {
  const record = state.records[getDayKey(day)];
  if (!record || (record.publishedDay && record.publishedDay.version >= day.version)) return;
  record.publishedDay = day;
  record.provisionalDay = null;
}

/** The few days that are held in memory. A day that is not retained is ignored when it arrives. */
export const daysSlice = createSlice({
  name: 'days',
  initialState,
  reducers: {
    daysRetained: (state, { payload: keys }: PayloadAction<string[]>) => {
      setRetainedKeys(state, [...new Set([...keys, ...state.recentKeys])].slice(0, MAX_DAY_COUNT));
    },
    dayLoadStarted: (
      state,
      { payload }: PayloadAction<{ key: string; requestId: string; isRetry: boolean }>,
    ) => {
      const record = state.records[payload.key];
      if (!record) return;
      record.requestId = payload.requestId;
      if (payload.isRetry) record.absenceReason = null;
    },
    dayLoaded: storePublishedDay,
    dayLoadFailed: (
      state,
      { payload }: PayloadAction<{ key: string } & Pick<DayRecord, 'requestId' | 'absenceReason'>>,
    ) => {
      const record = state.records[payload.key];
      if (record?.requestId === payload.requestId) record.absenceReason = payload.absenceReason;
    },
    provisionalDayGenerated: (state, { payload: day }: PayloadAction<DayEntry>) => {
      const record = state.records[getDayKey(day)];
      if (record && !record.publishedDay) record.provisionalDay = day;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(dayDownloaded, storePublishedDay)
      .addCase(cacheCleared, (state, { payload }) => setRetainedKeys(state, [payload.displayedKey]));
  },
  selectors: { selectDayRecord: (state, key: string) => state.records[key] ?? EMPTY_RECORD },
});

export const { daysRetained, dayLoadStarted, dayLoaded, dayLoadFailed, provisionalDayGenerated } =
  daysSlice.actions;
export const { selectDayRecord } = daysSlice.selectors;
