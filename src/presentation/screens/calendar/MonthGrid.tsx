import { View } from 'react-native';
import { XStack } from 'tamagui';

import type { IsoDate } from '../../../core/date/isoDate';
import type { DaySummary } from '../../../core/day/daySummary';
import { buildMonthGrid, GRID_WEEKDAYS } from '../../../core/month/monthGrid';
import { DayCell } from './DayCell';
import { SwipeArea } from './SwipeArea';
import { useCellMarks } from './useCellMarks';
import { WeekdayLabel } from './WeekdayLabel';

/** The grid has up to 49 such views, so they bypass Tamagui's style resolution. */
const COLUMN_STYLE = { flex: 1 };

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
          <View key={weekday} style={COLUMN_STYLE}>
            <WeekdayLabel weekday={weekday} />
          </View>
        ))}
      </XStack>
      {buildMonthGrid(days).map((week, rowIndex) => (
        <XStack key={rowIndex}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} style={COLUMN_STYLE}>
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
