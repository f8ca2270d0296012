import { useCallback } from 'react';

import type { OrderedDay } from '../../core/day/orders';
import { selectDisplayedDay, selectDisplayedDayStatus } from '../store/daySelectors';
import type { DayStatus } from '../store/daySelectors';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { syncDays } from '../store/syncThunks';

interface DisplayedDay {
  /** Always of the displayed date and edition. It has sections only when `status` is `ready` or `provisional`. */
  day: OrderedDay;
  status: DayStatus;
  retry: () => void;
}

export function useDisplayedDay(): DisplayedDay {
  const dispatch = useAppDispatch();
  const day = useAppSelector(selectDisplayedDay);
  const status = useAppSelector(selectDisplayedDayStatus);
  const retry = useCallback(() => void dispatch(syncDays({ isRetry: true })), [dispatch]);
  return { day, status, retry };
}
