import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { getReadingPositionKey } from '../../core/day/readingPosition';
import type { ReadingPosition, ReadingPositionId } from '../../core/day/readingPosition';
import type { ReadingPositions } from '../../data/local/readingPositionRepository';
import type { AppThunk } from './storeTypes';

const START_POSITION = {
  orderId: null,
  section: null,
  scrollOffset: 0,
  lecternPage: 0,
  anchor: null,
  anchorContext: [],
};

const initialState: ReadingPositions = {};

export const readingPositionsSlice = createSlice({
  name: 'readingPositions',
  initialState,
  reducers: {
    readingPositionsChanged: (state, { payload }: PayloadAction<ReadingPositions>) => {
      Object.assign(state, payload);
    },
  },
});

const { readingPositionsChanged } = readingPositionsSlice.actions;

export function loadReadingPositions(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(readingPositionsChanged(await services.readingPositions.load()));
  };
}

/** A thunk rather than a selector, so that saving a position re-renders nothing. */
export function getReadingPosition(positionId: ReadingPositionId): AppThunk<ReadingPosition | null> {
  return (_dispatch, getState) => getState().readingPositions[getReadingPositionKey(positionId)] ?? null;
}

/** Fields that `changes` omits retain their values. The caller debounces scrolling. */
export function saveReadingPosition(changes: ReadingPositionId & Partial<ReadingPosition>): AppThunk {
  return (dispatch, _getState, { services }) => {
    const position: ReadingPosition = {
      ...START_POSITION,
      ...dispatch(getReadingPosition(changes)),
      ...changes,
      updatedAt: services.getCurrentTime().toISOString(),
    };
    const positions = { [getReadingPositionKey(position)]: position };
    dispatch(readingPositionsChanged(positions));
    return services.readingPositions.saveChanges(positions);
  };
}
