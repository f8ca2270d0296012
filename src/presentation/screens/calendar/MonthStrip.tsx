import { useCallback, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import type { ScrollViewInstance } from 'react-native';
import { View } from 'tamagui';

import { getWeekday } from '../../../core/date/dayNumber';
import { parseIsoDate } from '../../../core/date/isoDate';
import type { IsoDate } from '../../../core/date/isoDate';
import type { DaySummary } from '../../../core/day/daySummary';
import { DayCell } from './DayCell';
import { useCellMarks } from './useCellMarks';
import { WeekdayLabel } from './WeekdayLabel';

const CELL_WIDTH = 47;
const PRECEDING_CELL_COUNT = 2;

interface MonthStripProps {
  days: DaySummary[];
  selectedDate: IsoDate;
  onDayPress: (date: IsoDate) => void;
}

/** The month in one row that scrolls sideways, for a pane that is narrower than seven touch targets. */
export function MonthStrip({ days, selectedDate, onDayPress }: MonthStripProps) {
  const getCellMarks = useCellMarks(days);
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);

  const revealSelectedDay = useCallback(() => {
    const firstVisibleIndex = Math.max(0, selectedIndex - PRECEDING_CELL_COUNT);
    scrollViewRef.current?.scrollTo({ x: firstVisibleIndex * CELL_WIDTH, animated: false });
  }, [selectedIndex]);

  useEffect(revealSelectedDay, [revealSelectedDay]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealSelectedDay}
    >
      {days.map((day) => (
        <View key={day.date} width={CELL_WIDTH}>
          <WeekdayLabel weekday={getWeekday(parseIsoDate(day.date))} />
          <DayCell
            day={day}
            {...getCellMarks(day)}
            isSelected={day.date === selectedDate}
            onPress={onDayPress}
          />
        </View>
      ))}
    </ScrollView>
  );
}
