import { useMemo } from 'react';
import { View, XStack } from 'tamagui';

import { SUNDAY } from '../../../core/date/dayNumber';
import type { IsoDate } from '../../../core/date/isoDate';
import type { DaySummary } from '../../../core/day/daySummary';
import { isInRange } from '../../../core/day/editionRange';
import { dateMessages } from '../../../core/i18n/messages/dateMessages';
import { buildMonthGrid, GRID_WEEKDAYS } from '../../../core/month/monthGrid';
import { AppText } from '../../components/AppText';
import { useEditionRange } from '../../hooks/useEditionRange';
import { useMessages } from '../../hooks/useMessages';
import { useNameDays } from '../../hooks/useNameDays';
import { selectToday } from '../../store/dateSlice';
import { useAppSelector } from '../../store/hooks';
import { DayCell } from './DayCell';
import { SwipeArea } from './SwipeArea';

interface MonthGridProps {
  days: DaySummary[];
  selectedDate?: IsoDate;
  onDayPress: (date: IsoDate) => void;
  onMonthStep: (monthCount: number) => void;
}

export function MonthGrid({ days, selectedDate, onDayPress, onMonthStep }: MonthGridProps) {
  const { shortWeekdays } = useMessages(dateMessages);
  const today = useAppSelector(selectToday);
  const editionRange = useEditionRange();
  const nameDays = useNameDays(useMemo(() => days.map(({ date }) => date), [days]));
  return (
    <SwipeArea onSwipe={onMonthStep}>
      <XStack paddingVertical={6} aria-hidden>
        {GRID_WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            variant="label"
            maxScale={1.2}
            flex={1}
            flexBasis={0}
            textAlign="center"
            color={weekday === SUNDAY ? '$rubricText' : '$secondaryText'}
          >
            {shortWeekdays[weekday]}
          </AppText>
        ))}
      </XStack>
      {buildMonthGrid(days).map((week, rowIndex) => (
        <XStack key={rowIndex}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} flex={1} flexBasis={0}>
              {day && (
                <DayCell
                  day={day}
                  isToday={day.date === today}
                  isSelected={day.date === selectedDate}
                  isOutsideEdition={!isInRange(day.date, editionRange)}
                  hasNameDay={nameDays.has(day.date)}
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
