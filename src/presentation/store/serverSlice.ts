import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { ServerId } from '../../core/settings/settings';

/** The server that answered the latest request; `unknown` until a request to the selected server ends. */
type ServerStatus = ServerId | 'unreachable' | 'unknown';

const initialState: { status: ServerStatus } = { status: 'unknown' };

export const serverSlice = createSlice({
  name: 'server',
  initialState,
  reducers: {
    serverStatusChanged: (state, { payload }: PayloadAction<ServerStatus>) => {
      state.status = payload;
    },
  },
  selectors: { selectServerStatus: (state) => state.status },
});

export const { serverStatusChanged } = serverSlice.actions;
export const { selectServerStatus } = serverSlice.selectors;
