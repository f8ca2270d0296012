import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { OrderId } from '../../core/day/dayEntry';
import { getDayKey } from '../../core/day/dayKey';
import type { DayId } from '../../core/day/dayKey';
import type { OrderChoices } from '../../data/local/orderChoiceRepository';
import type { AppThunk } from './storeTypes';

const initialState: OrderChoices = {};

export const orderChoicesSlice = createSlice({
  name: 'orderChoices',
  initialState,
  reducers: {
    orderChoicesChanged: (state, { payload }: PayloadAction<OrderChoices>) => {
      Object.assign(state, payload);
    },
  },
});

const { orderChoicesChanged } = orderChoicesSlice.actions;

export function loadOrderChoices(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(orderChoicesChanged(await services.orderChoices.load()));
  };
}

export function chooseOrder(dayId: DayId, orderId: OrderId): AppThunk {
  return (dispatch, _getState, { services }) => {
    const changes = { [getDayKey(dayId)]: orderId };
    dispatch(orderChoicesChanged(changes));
    return services.orderChoices.saveChanges(changes);
  };
}
