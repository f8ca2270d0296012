import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderWithProviders } from '../../document/__tests__/renderWithProviders';
import { Sheet } from '../Sheet';

function createScreen(isOpen: boolean) {
  return (
    <View testID="screen">
      <Sheet isOpen={isOpen} title="Сноска" onClose={jest.fn()}>
        {null}
      </Sheet>
    </View>
  );
}

function getScreenContainer() {
  return screen.getByTestId('screen', { includeHiddenElements: true }).parent;
}

beforeEach(async () => {
  // The sheet warns that its scroll view has no native handle, which no view has in Jest.
  jest.spyOn(console, 'warn').mockImplementation();
  await renderWithProviders(createScreen(true));
  await screen.findByText('Сноска');
});

it('hides the screen from TalkBack while it is open', () => {
  expect(getScreenContainer()).toHaveProp('importantForAccessibility', 'no-hide-descendants');
});

it('exposes the screen again when it closes', async () => {
  await screen.rerender(createScreen(false));

  expect(getScreenContainer()).toHaveProp('importantForAccessibility', 'auto');
});

it('exposes the screen again when it is unmounted while open', async () => {
  await screen.rerender(<View testID="screen" />);

  expect(getScreenContainer()).toHaveProp('importantForAccessibility', 'auto');
});
