import { act, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';

import { createFakeAppDependencies } from '../../test/fakes/createFakeAppDependencies';
import { App } from '../App';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Calls the navigator's listener. Resolves to false when the system would leave the app. */
async function pressBack(): Promise<boolean> {
  const listener = addBackListener.mock.lastCall?.[1] as () => boolean;
  return await act(listener);
}

beforeEach(async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  await render(<App dependencies={createFakeAppDependencies({ settings: { welcomeDone: true } })} />);
  await screen.findByRole('tab', { name: 'День' });
});

it('closes the lectern', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Аналой' }));
  const closeButton = screen.getByRole('button', { name: 'Закрыть аналой' });

  await pressBack();

  expect(closeButton).not.toBeOnTheScreen();
});

it('goes from a tool to Tools, then to Day, then out of the app', async () => {
  await userEvent.press(screen.getByRole('tab', { name: 'Инструменты' }));
  await userEvent.press(await screen.findByText('О приложении'));

  await pressBack();
  expect(screen.getByRole('tab', { name: 'Инструменты' })).toBeSelected();
  await pressBack();
  expect(screen.getByRole('tab', { name: 'День' })).toBeSelected();
  expect(await pressBack()).toBe(false);
});
