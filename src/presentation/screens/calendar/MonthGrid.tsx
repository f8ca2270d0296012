import { View, XStack } from 'tamagui';

import type { IsoDate } from '../../../core/date/isoDate';
import type { DaySummary } from '../../../core/day/daySummary';
import { buildMonthGrid, GRID_WEEKDAYS } from '../../../core/month/monthGrid';
import { DayCell } from './DayCell';
import { SwipeArea } from './SwipeArea';
import { useCellMarks } from './useCellMarks';
import { WeekdayLabel } from './WeekdayLabel';

interface MonthGridProps {
  days: DaySummary[];
  selectedDate?: IsoDate;
  hasTitles?: boolean;
  onDayPress: (date: IsoDate) => void;
  onMonthStep: (monthCount: number) => void;
}

export function MonthGrid({ days, selectedDate, hasTitles, onDayPress, onMonthStep }: MonthGridProps) {
  const getCellMarks = useCellMarks(days);
  return (
    <SwipeArea onSwipe={onMonthStep}>
      <XStack>
        {GRID_WEEKDAYS.map((weekday) => (
          <View key={weekday} flex={1} flexBasis={0}>
            <WeekdayLabel weekday={weekday} />
          </View>
        ))}
      </XStack>
      {buildMonthGrid(days).map((week, rowIndex) => (
        <XStack key={rowIndex}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} flex={1} flexBasis={0}>
              {day && (
                <DayCell
                  day={day}
                  {...getCellMarks(day)}
                  isSelected={day.date === selectedDate}
                  hasTitle={hasTitles}
                  onPress={onDayPress}
                />
              )}
            </View>
          ))}
        </XStack>
      ))}
    </SwipeArea>
  );
}
