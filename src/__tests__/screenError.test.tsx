import { render, screen, userEvent } from '@testing-library/react-native';

import { createFakeAppDependencies } from '../../test/fakes/createFakeAppDependencies';
import { App } from '../App';

jest.mock('../presentation/screens/calendar/CalendarScreen', () => ({
  CalendarScreen: () => {
    throw new Error('injected render error');
  },
}));

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await render(<App dependencies={createFakeAppDependencies({ settings: { welcomeDone: true } })} />);
  await userEvent.press(await screen.findByRole('tab', { name: 'Календарь' }));
});

it('shows an error in a screen that throws', () => {
  expect(screen.getByText('Не удалось открыть этот экран')).toBeOnTheScreen();
});

it('leaves the other tabs usable after a screen throws', async () => {
  await userEvent.press(screen.getByRole('tab', { name: 'Инструменты' }));

  expect(await screen.findByText('Регион и язык')).toBeOnTheScreen();
});
