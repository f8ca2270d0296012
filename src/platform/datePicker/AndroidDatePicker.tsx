import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { getLocalDate } from '../../core/date/isoDate';
import type { DatePickerProps } from '../../core/dependencies/datePicker';
import { commonMessages } from '../../core/i18n/messages/commonMessages';
import { useMessages } from '../../presentation/hooks/useMessages';
import { getPickerDates } from './getPickerDates';

const MONDAY = 1;

/** Opens the dialog once. The library's component would reopen and reset it whenever a callback changes. */
export function AndroidDatePicker({
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const messages = useMessages(commonMessages);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerDates(initialDate, minimumDate, maximumDate),
      mode: 'date',
      firstDayOfWeek: MONDAY,
      positiveButton: { label: messages.done },
      negativeButton: { label: messages.cancel },
      onValueChange: (_event, date) => onConfirm(getLocalDate(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
