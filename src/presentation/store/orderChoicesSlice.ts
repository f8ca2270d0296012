import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { DayEntry, OrderId } from '../../core/day/dayEntry';
import { getOrderChoiceKey } from '../../data/local/orderChoiceRepository';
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
  selectors: {
    selectOrderChoice: (state, day: DayEntry) => state[getOrderChoiceKey(day)] ?? null,
  },
});

export const { selectOrderChoice } = orderChoicesSlice.selectors;
const { orderChoicesChanged } = orderChoicesSlice.actions;

export function loadOrderChoices(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(orderChoicesChanged(await services.orderChoices.load()));
  };
}

export function chooseOrder(day: DayEntry, orderId: OrderId): AppThunk {
  return (dispatch, _getState, { services }) => {
    const changes = { [getOrderChoiceKey(day)]: orderId };
    dispatch(orderChoicesChanged(changes));
    return services.orderChoices.saveChanges(changes);
  };
}
