import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { MySaint, MySaintDraft } from '../../core/saints/mySaint';
import type { MySaintRepository } from '../../data/local/mySaintRepository';
import type { AppThunk } from './storeTypes';

interface MySaintsState {
  /** Only what the file holds: a change appears here after it is written. */
  entries: MySaint[];
  /** False after start-up when the file could not be read. */
  isLoaded: boolean;
}

const initialState: MySaintsState = { entries: [], isLoaded: false };

export const mySaintsSlice = createSlice({
  name: 'mySaints',
  initialState,
  reducers: {
    mySaintsStored: (_state, { payload }: PayloadAction<MySaint[]>) => ({ entries: payload, isLoaded: true }),
  },
  selectors: {
    selectMySaints: (state) => state.entries,
    selectAreMySaintsLoaded: (state) => state.isLoaded,
  },
});

export const { selectMySaints, selectAreMySaintsLoaded } = mySaintsSlice.selectors;

/** Resolves to whether the operation succeeded. The repository reports a failure to the user. */
type MySaintsThunk = AppThunk<Promise<boolean>>;

function createThunk(operation: (repository: MySaintRepository) => Promise<MySaint[]>): MySaintsThunk {
  return async (dispatch, _getState, { services }) => {
    const entries = await operation(services.mySaints).catch(() => null);
    if (entries) dispatch(mySaintsSlice.actions.mySaintsStored(entries));
    return entries !== null;
  };
}

export function loadMySaints(): MySaintsThunk {
  return createThunk((repository) => repository.load());
}

export function saveMySaint(draft: MySaintDraft): MySaintsThunk {
  return createThunk((repository) => repository.saveEntry(draft));
}

export function deleteMySaint(entryId: string): MySaintsThunk {
  return createThunk((repository) => repository.deleteEntry(entryId));
}
