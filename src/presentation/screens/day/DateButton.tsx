import { useState } from 'react';

import type { IsoDate } from '../../../core/date/isoDate';
import { NAVIGABLE_RANGE } from '../../../core/day/editionRange';
import { formatFullDate } from '../../../core/i18n/formatDate';
import { dateMessages } from '../../../core/i18n/messages/dateMessages';
import { DateTile } from '../../components/DateTile';
import { Touchable } from '../../components/Touchable';
import { useDependencies } from '../../hooks/useDependencies';
import { useSetting } from '../../hooks/useSetting';
import { showDate } from '../../store/dayThunks';
import { useAppDispatch } from '../../store/hooks';

/** The displayed date's tile, which opens the date picker. */
export function DateButton({ date }: { date: IsoDate }) {
  const { DatePicker } = useDependencies();
  const dispatch = useAppDispatch();
  const language = useSetting('language');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { chooseDate } = dateMessages[language];

  function selectDate(selectedDate: IsoDate) {
    setIsPickerOpen(false);
    void dispatch(showDate(selectedDate));
  }

  return (
    <>
      <Touchable
        label={`${formatFullDate(date, language)}. ${chooseDate}`}
        onPress={() => setIsPickerOpen(true)}
      >
        <DateTile date={date} />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          title={chooseDate}
          initialDate={date}
          minimumDate={NAVIGABLE_RANGE.firstDate}
          maximumDate={NAVIGABLE_RANGE.lastDate}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
