import { render, screen, userEvent } from '@testing-library/react-native';

import { createFakeAppDependencies } from '../../test/fakes/createFakeAppDependencies';
import { App } from '../App';
import type { ThemeName } from '../core/settings/settings';

async function openTools(theme: ThemeName): Promise<void> {
  await render(<App dependencies={createFakeAppDependencies({ settings: { welcomeDone: true, theme } })} />);
  await userEvent.press(await screen.findByRole('tab', { name: 'Инструменты' }));
}

/** The props of the native screen that the system asks for the status bar. */
function getTopScreenProps() {
  return screen.container.queryAll(({ props }) => props.statusBarStyle !== undefined).at(-1)?.props;
}

it('gives the church theme a light status bar', async () => {
  await openTools('church');
  expect(getTopScreenProps()).toMatchObject({ statusBarStyle: 'light' });
});

it('hides the status bar on the bedside screen', async () => {
  await openTools('light');
  await userEvent.press(await screen.findByText('Ночной экран'));
  expect(getTopScreenProps()).toMatchObject({ statusBarHidden: true });
});
