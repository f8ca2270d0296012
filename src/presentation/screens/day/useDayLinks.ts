import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';

import type { IsoDate } from '../../../core/date/isoDate';
import type { ScrollTarget } from '../../../core/document/scrollTarget';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { linkOriginsChanged, selectLinkOrigins } from '../../store/dateSlice';
import { followDayLink, returnFromDayLink } from '../../store/dayLinkThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { PositionTracker } from './position/PositionTracker';

/** Links to other days, and the way back from the latest one, also when it was followed at the lectern. */
export function useDayLinks(tracker: PositionTracker) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const origin = useAppSelector((state) => selectLinkOrigins(state).at(-1));

  const followLink = useCallback(
    (linkedDate: IsoDate, target?: ScrollTarget) => {
      if (target) tracker.requestTarget(linkedDate, target);
      dispatch(followDayLink(linkedDate, tracker.getTarget()));
    },
    [dispatch, tracker],
  );

  function returnToOrigin() {
    if (origin?.target) tracker.requestTarget(origin.date, origin.target);
    dispatch(returnFromDayLink());
  }

  useHardwareBack(isFocused && origin !== undefined, returnToOrigin);

  return {
    originDate: origin?.date ?? null,
    followLink,
    returnToOrigin,
    clearHistory: () => void dispatch(linkOriginsChanged([])),
  };
}
