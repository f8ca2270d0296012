import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { SyncProgress, SyncResult } from '../../domain/daySync';
import { cacheCleared, dayDownloaded } from './cacheActions';

/** The download that the user started. Automatic syncs do not appear here. */
type Download =
  | { status: 'idle' }
  | { status: 'running'; progress: SyncProgress }
  | { status: 'finished'; result: SyncResult };

interface DownloadsState {
  download: Download;
  /** The end of the latest automatic sync if it had no failure, else null. */
  lastSyncTimeMs: number | null;
  /** Incremented whenever the content of the cache may have changed. */
  cacheRevision: number;
  /** Returns to the foreground. Before each, the background task may have written to the cache. */
  resumeCount: number;
}

const initialState: DownloadsState = {
  download: { status: 'idle' },
  lastSyncTimeMs: null,
  cacheRevision: 0,
  resumeCount: 0,
};

function incrementCacheRevision(state: DownloadsState): void {
  state.cacheRevision += 1;
}

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloadChanged: (state, { payload }: PayloadAction<Download>) => {
      state.download = payload;
    },
    lastSyncTimeChanged: (state, { payload }: PayloadAction<number | null>) => {
      state.lastSyncTimeMs = payload;
    },
    appResumed: (state) => {
      state.resumeCount += 1;
      incrementCacheRevision(state);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(dayDownloaded, incrementCacheRevision).addCase(cacheCleared, incrementCacheRevision);
  },
  selectors: {
    selectDownload: (state) => state.download,
    selectCacheRevision: (state) => state.cacheRevision,
  },
});

export const { downloadChanged, lastSyncTimeChanged, appResumed } = downloadsSlice.actions;
export const { selectDownload, selectCacheRevision } = downloadsSlice.selectors;
