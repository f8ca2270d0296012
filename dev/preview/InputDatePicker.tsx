import { useState } from 'react';

import type { DatePickerProps } from '../../src/core/dependencies/datePicker';
import { commonMessages } from '../../src/core/i18n/messages/commonMessages';
import { Button } from '../../src/presentation/components/Button';
import { Sheet } from '../../src/presentation/components/Sheet';
import { useMessages } from '../../src/presentation/hooks/useMessages';

/** Stands in for the system date picker with the browser's date input. */
export function InputDatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate = '9999-12-31',
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const messages = useMessages(commonMessages);
  const [input, setInput] = useState({ date: initialDate, isValid: true });
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <input
        type="date"
        required
        aria-label={title}
        value={input.date}
        min={minimumDate}
        max={maximumDate}
        onChange={({ target }) => setInput({ date: target.value, isValid: target.validity.valid })}
        style={{ fontSize: 18, padding: 12 }}
      />
      <Button
        title={messages.done}
        isDisabled={!input.isValid}
        testID="confirm-date"
        onPress={() => onConfirm(input.date)}
      />
    </Sheet>
  );
}
