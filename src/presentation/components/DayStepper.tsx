import { View, XStack } from 'tamagui';

import { addDays } from '../../core/date/isoDate';
import type { IsoDate } from '../../core/date/isoDate';
import { NAVIGABLE_RANGE } from '../../core/day/editionRange';
import { dateMessages } from '../../core/i18n/messages/dateMessages';
import { useMessages } from '../hooks/useMessages';
import { selectDisplayedDate, selectToday } from '../store/dateSlice';
import { showDate } from '../store/dayThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { IconButton } from './IconButton';
import { SegmentedControl } from './SegmentedControl';

/** Today/Tomorrow between the previous-day and next-day arrows. It changes the displayed date. */
export function DayStepper() {
  const messages = useMessages(dateMessages);
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const displayedDate = useAppSelector(selectDisplayedDate);
  const selectDate = (date: IsoDate) => void dispatch(showDate(date));
  return (
    <XStack alignItems="center" gap="$sm">
      <IconButton
        icon="chevron-left"
        label={messages.previousDay}
        isDisabled={displayedDate <= NAVIGABLE_RANGE.firstDate}
        onPress={() => selectDate(addDays(displayedDate, -1))}
      />
      <View flex={1}>
        <SegmentedControl
          label={messages.chooseDate}
          options={[
            { value: today, title: messages.today },
            { value: addDays(today, 1), title: messages.tomorrow },
          ]}
          value={displayedDate}
          maxTextScale={1.2}
          onChange={selectDate}
        />
      </View>
      <IconButton
        icon="chevron-right"
        label={messages.nextDay}
        isDisabled={displayedDate >= NAVIGABLE_RANGE.lastDate}
        onPress={() => selectDate(addDays(displayedDate, 1))}
      />
    </XStack>
  );
}
