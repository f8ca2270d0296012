import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '../../presentation/document/__tests__/renderWithProviders';
import { setUpTimeZone } from '../../../test/setUpTimeZone';
import { AndroidDatePicker } from '../datePicker/AndroidDatePicker';
import { IosDatePicker } from '../datePicker/IosDatePicker';

// The Android half of the library cannot be imported without its native module.
jest.mock('@react-native-community/datetimepicker', () =>
  process.env.EXPO_OS === 'ios'
    ? jest.requireActual<object>('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } },
);

/** 00:30 on 7 January in Moscow. */
const PICKED_TIME = new Date('2027-01-06T21:30Z');
const PICK_EVENT = { nativeEvent: { timestamp: PICKED_TIME.getTime(), utcOffset: 180 } };

function createProps() {
  return { title: 'Дата', initialDate: '2026-11-22', onConfirm: jest.fn(), onCancel: jest.fn() };
}

setUpTimeZone('Europe/Moscow');

if (Platform.OS === 'ios') {
  it('confirms the local date on the wheels', async () => {
    const props = createProps();
    await renderWithProviders(<IosDatePicker {...props} />);
    await fireEvent(screen.getByTestId('date-wheels'), 'change', PICK_EVENT);
    await fireEvent.press(screen.getByRole('button', { name: 'Готово' }));
    expect(props.onConfirm).toHaveBeenCalledWith('2027-01-07');
  });
} else {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  beforeEach(() => openDialog.mockClear());

  it('confirms the local date in the dialog', async () => {
    const props = createProps();
    await renderWithProviders(<AndroidDatePicker {...props} />);
    openDialog.mock.lastCall?.[0].onValueChange?.(PICK_EVENT, PICKED_TIME);
    expect(props.onConfirm).toHaveBeenCalledWith('2027-01-07');
  });

  it('does not reopen the dialog when its callbacks change', async () => {
    await renderWithProviders(<AndroidDatePicker {...createProps()} />);
    await screen.rerender(<AndroidDatePicker {...createProps()} />);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });
}
