import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { IsoDate } from '../../../core/date/isoDate';
import { getDayKey } from '../../../core/day/dayKey';
import type { DayId } from '../../../core/day/dayKey';
import type { ScrollTarget } from '../../../core/document/scrollTarget';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { selectToday } from '../../store/dateSlice';
import { showDate } from '../../store/dayThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { PositionTracker } from './position/PositionTracker';

interface FollowedLink {
  originDate: IsoDate;
  originTarget: ScrollTarget;
  destinationKey: string;
}

/** Links to other days. Any other change of the displayed day clears their history. */
export function useDayLinks({ edition, date }: DayId, tracker: PositionTracker) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [history, setHistory] = useState<FollowedLink[]>([]);
  const dayKey = getDayKey({ edition, date });
  const lastLink = history.at(-1);
  const activeLink = lastLink?.destinationKey === dayKey ? lastLink : null;

  const [previousDayKey, setPreviousDayKey] = useState(dayKey);
  if (dayKey !== previousDayKey) {
    setPreviousDayKey(dayKey);
    if (!activeLink) setHistory([]);
  }

  // On the morning after the link to tonight's service, Back must not lead to yesterday.
  const today = useAppSelector(selectToday);
  const [previousToday, setPreviousToday] = useState(today);
  if (today !== previousToday) {
    setPreviousToday(today);
    if (date === today) setHistory([]);
  }

  const followLink = useCallback(
    (linkedDate: IsoDate, target?: ScrollTarget) => {
      if (linkedDate === date) return;
      const destinationKey = getDayKey({ edition, date: linkedDate });
      const link = { originDate: date, originTarget: tracker.getTarget(), destinationKey };
      setHistory((links) => [...links, link]);
      if (target) tracker.requestTarget(linkedDate, target);
      void dispatch(showDate(linkedDate));
    },
    [dispatch, tracker, edition, date],
  );

  function returnToOrigin() {
    if (!activeLink) return;
    setHistory(history.slice(0, -1));
    tracker.requestTarget(activeLink.originDate, activeLink.originTarget);
    void dispatch(showDate(activeLink.originDate));
  }

  useHardwareBack(isFocused && activeLink !== null, returnToOrigin);

  return {
    originDate: activeLink?.originDate ?? null,
    followLink,
    returnToOrigin,
    clearHistory: () => setHistory([]),
  };
}
