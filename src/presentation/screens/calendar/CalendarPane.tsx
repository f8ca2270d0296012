import { memo, useCallback } from 'react';
import { View, YStack } from 'tamagui';

import type { IsoDate } from '../../../core/date/isoDate';
import type { DayLayout } from '../../../core/layout/dayLayout';
import { useMonthSummaries } from '../../hooks/useMonthSummaries';
import { selectDisplayedDate } from '../../store/dateSlice';
import { showDate } from '../../store/dayThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { MonthFeastList } from './MonthFeastList';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthStrip } from './MonthStrip';
import { useVisibleMonth } from './useVisibleMonth';

type CalendarPaneProps = Pick<DayLayout, 'hasMonthGrid' | 'hasFeastList'>;

/** The month beside the day's text in a wide window. Pressing a day changes the displayed date. */
export const CalendarPane = memo(function CalendarPane({ hasMonthGrid, hasFeastList }: CalendarPaneProps) {
  const dispatch = useAppDispatch();
  const displayedDate = useAppSelector(selectDisplayedDate);
  const visibleMonth = useVisibleMonth();
  const days = useMonthSummaries(visibleMonth.month);
  const selectDate = useCallback((date: IsoDate) => void dispatch(showDate(date)), [dispatch]);
  return (
    <YStack gap="$sm">
      <View paddingHorizontal="$xs">
        <MonthHeader visibleMonth={visibleMonth} isCompact />
      </View>
      {hasMonthGrid ? (
        <MonthGrid
          days={days}
          selectedDate={displayedDate}
          onDayPress={selectDate}
          onMonthStep={visibleMonth.stepMonth}
        />
      ) : (
        <MonthStrip days={days} selectedDate={displayedDate} onDayPress={selectDate} />
      )}
      {hasFeastList && <MonthFeastList days={days} onDayPress={selectDate} />}
    </YStack>
  );
});
