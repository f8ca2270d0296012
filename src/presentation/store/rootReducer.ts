import { combineSlices } from '@reduxjs/toolkit';

import { dateSlice } from './dateSlice';
import { daysSlice } from './daysSlice';
import { downloadsSlice } from './downloadsSlice';
import { manifestRangesSlice } from './manifestRangesSlice';
import { mySaintsSlice } from './mySaintsSlice';
import { orderChoicesSlice } from './orderChoicesSlice';
import { readingPositionsSlice } from './readingPositionsSlice';
import { serverSlice } from './serverSlice';
import { settingsSlice } from './settingsSlice';
import { storageProblemsSlice } from './storageProblemsSlice';
import { summariesSlice } from './summariesSlice';

export const rootReducer = combineSlices(
  dateSlice,
  daysSlice,
  downloadsSlice,
  manifestRangesSlice,
  mySaintsSlice,
  orderChoicesSlice,
  readingPositionsSlice,
  serverSlice,
  settingsSlice,
  storageProblemsSlice,
  summariesSlice,
);
