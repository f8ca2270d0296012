import { render, screen, userEvent } from '@testing-library/react-native';

import { createFakeAppDependencies } from '../../test/fakes/createFakeAppDependencies';
import { createDayFixture } from '../../test/fixtures/createDayFixture';
import { App } from '../App';

function mockThrowingScreen(): never {
  throw new Error('injected render error');
}

jest.mock('../presentation/screens/calendar/CalendarScreen', () => ({ CalendarScreen: mockThrowingScreen }));
jest.mock('../presentation/screens/lectern/LecternScreen', () => ({ LecternScreen: mockThrowingScreen }));

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const dependencies = createFakeAppDependencies({
    days: [createDayFixture()],
    settings: { welcomeDone: true },
  });
  await render(<App dependencies={dependencies} />);
});

describe('a tab that throws', () => {
  beforeEach(async () => {
    await userEvent.press(await screen.findByRole('tab', { name: 'Календарь' }));
  });

  it('shows an error', () => {
    expect(screen.getByText('Не удалось открыть этот экран')).toBeOnTheScreen();
  });

  it('leaves the other tabs usable', async () => {
    await userEvent.press(screen.getByRole('tab', { name: 'Инструменты' }));

    expect(await screen.findByText('Регион и язык')).toBeOnTheScreen();
  });
});

it('returns to the tabs from a screen that covers them and throws', async () => {
  await userEvent.press(await screen.findByRole('button', { name: 'Аналой' }));

  await userEvent.press(screen.getByRole('button', { name: 'Назад' }));

  expect(await screen.findByRole('tab', { name: 'День', selected: true })).toBeOnTheScreen();
  expect(screen.queryByText('Не удалось открыть этот экран')).not.toBeOnTheScreen();
});
