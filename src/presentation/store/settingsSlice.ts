import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { createDefaultSettings } from '../../core/settings/settings';
import type { Settings } from '../../core/settings/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings('ru'),
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectSettings: (state) => state,
    selectEdition: (state) => state.edition,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectEdition } = settingsSlice.selectors;
