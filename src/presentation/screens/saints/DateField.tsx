import { useState } from 'react';
import { Keyboard } from 'react-native';
import { View } from 'tamagui';

import type { IsoDate } from '../../../core/date/isoDate';
import { formatFullDate } from '../../../core/i18n/formatDate';
import { dateMessages } from '../../../core/i18n/messages/dateMessages';
import { saintsMessages } from '../../../core/i18n/messages/saintsMessages';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Card } from '../../components/surfaces';
import { useDependencies } from '../../hooks/useDependencies';
import { useMessages } from '../../hooks/useMessages';
import { useSetting } from '../../hooks/useSetting';
import { selectToday } from '../../store/dateSlice';
import { useAppSelector } from '../../store/hooks';

interface DateFieldProps {
  label: string;
  icon: string;
  date: IsoDate | null;
  summary?: string;
  onChange: (date: IsoDate) => void;
  /** Shows a button that removes the date. */
  onClear?: () => void;
}

// Between these dates both styles have the same leap years, so the civil picker offers every old-style date.
const MINIMUM_DATE = '1901-01-01';
const MAXIMUM_DATE = '2099-12-31';

/** A row that opens the system's date picker. */
export function DateField({ label, icon, date, summary, onChange, onClear }: DateFieldProps) {
  const { DatePicker } = useDependencies();
  const { chooseDate } = useMessages(dateMessages);
  const { clearDate } = useMessages(saintsMessages);
  const language = useSetting('language');
  const today = useAppSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isClearable = date !== null && onClear !== undefined;

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(pickedDate: IsoDate) {
    setIsPickerOpen(false);
    onChange(pickedDate);
  }

  return (
    <Card padding={0} borderRadius="$group" flexDirection="row" alignItems="center">
      <View flex={1}>
        <ListRow
          icon={icon}
          caption={label}
          title={date === null ? chooseDate : formatFullDate(date, language)}
          summary={summary}
          trailing={isClearable ? false : undefined}
          onPress={openPicker}
        />
      </View>
      {isClearable && <IconButton icon="times" label={clearDate} marginRight="$md" onPress={onClear} />}
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={date ?? today}
          minimumDate={MINIMUM_DATE}
          maximumDate={MAXIMUM_DATE}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
