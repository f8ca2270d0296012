import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { XStack } from 'tamagui';

import { getLocalDate } from '../../core/date/isoDate';
import type { DatePickerProps } from '../../core/dependencies/datePicker';
import { commonMessages } from '../../core/i18n/messages/commonMessages';
import { AppText } from '../../presentation/components/AppText';
import { Button } from '../../presentation/components/Button';
import { Dialog } from '../../presentation/components/Dialog';
import { useMessages } from '../../presentation/hooks/useMessages';
import { useSetting } from '../../presentation/hooks/useSetting';
import { usePalette } from '../../presentation/theme/AccentProvider';
import { getPickerDates } from './getPickerDates';

/** iOS has no picker dialog. The wheels are its only style that takes a text colour, which the church theme needs. */
export function IosDatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const messages = useMessages(commonMessages);
  const language = useSetting('language');
  const { primaryText } = usePalette();
  const [date, setDate] = useState(initialDate);
  return (
    <Dialog isOpen title={title} onClose={onCancel}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <DateTimePicker
        {...getPickerDates(date, minimumDate, maximumDate)}
        mode="date"
        display="spinner"
        locale={language}
        textColor={primaryText}
        style={{ alignSelf: 'center' }}
        testID="date-wheels"
        onValueChange={(_event, instant) => setDate(getLocalDate(instant))}
      />
      <XStack gap="$sm">
        <Button variant="secondary" title={messages.cancel} flexGrow={1} onPress={onCancel} />
        <Button title={messages.done} flexGrow={1} onPress={() => onConfirm(date)} />
      </XStack>
    </Dialog>
  );
}
