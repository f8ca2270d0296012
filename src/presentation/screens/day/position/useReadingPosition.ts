import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { OrderedDay } from '../../../../core/day/orders';
import type { DayPart } from '../../../../core/document/scrollTarget';
import { useAppDispatch } from '../../../store/hooks';
import { getReadingPosition, saveReadingPosition } from '../../../store/readingPositionsSlice';
import { PositionTracker } from './PositionTracker';

/** Tracks the position in `day`. The caller re-renders only when a returned value changes, not on each scroll event. */
export function useReadingPosition(day: OrderedDay) {
  const dispatch = useAppDispatch();
  const [currentPart, setCurrentPart] = useState<DayPart>('essentials');
  const [isInText, setIsInText] = useState(false);
  const [isHeaderExpanded, setIsHeaderExpanded] = useState(false);
  const [tracker] = useState(
    () =>
      new PositionTracker(day, {
        readPosition: (positionId) => dispatch(getReadingPosition(positionId)),
        savePosition: (changes) => void dispatch(saveReadingPosition(changes)),
        onViewportChange: (viewport) => {
          setCurrentPart(viewport.part);
          setIsInText(viewport.isInText);
        },
        onUserMove: () => setIsHeaderExpanded(false),
      }),
  );

  // The day arrows stay under the user's finger even when the new date opens in the middle of its text.
  const [previousDate, setPreviousDate] = useState(day.date);
  if (previousDate !== day.date) {
    setPreviousDate(day.date);
    setIsHeaderExpanded(true);
  }

  useLayoutEffect(() => tracker.setDay(day), [tracker, day]);

  useScrollToTop(useRef({ scrollToTop: tracker.toggleTop }));

  useFocusEffect(
    useCallback(() => {
      tracker.setFocused(true);
      const subscription = AppState.addEventListener('change', () => tracker.flush());
      return () => {
        subscription.remove();
        tracker.setFocused(false);
      };
    }, [tracker]),
  );

  return {
    tracker,
    currentPart,
    isHeaderCompact: isInText && !isHeaderExpanded,
    /** Undefined above the text, where the header is always expanded. */
    toggleHeader: isInText ? () => setIsHeaderExpanded(!isHeaderExpanded) : undefined,
  };
}
