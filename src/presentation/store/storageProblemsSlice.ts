import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { StorageProblem } from '../../data/local/storageProblem';

const initialState: StorageProblem[] = [];

/** The problems that the user has not dismissed, oldest first and each once. */
export const storageProblemsSlice = createSlice({
  name: 'storageProblems',
  initialState,
  reducers: {
    storageProblemReported: (state, { payload }: PayloadAction<StorageProblem>) => {
      if (!state.includes(payload)) state.push(payload);
    },
    storageProblemDismissed: (state) => state.slice(1),
  },
  selectors: { selectStorageProblem: (state) => state[0] ?? null },
});

export const { storageProblemReported, storageProblemDismissed } = storageProblemsSlice.actions;
export const { selectStorageProblem } = storageProblemsSlice.selectors;
