import { render, screen, userEvent } from '@testing-library/react-native';

import { createFakeAppDependencies } from '../../test/fakes/createFakeAppDependencies';
import { App } from '../App';

async function openTab(name: string): Promise<void> {
  await render(<App dependencies={createFakeAppDependencies({ settings: { welcomeDone: true } })} />);
  await userEvent.press(await screen.findByRole('tab', { name }));
}

it('starts a new installation on Welcome', async () => {
  await render(<App dependencies={createFakeAppDependencies({ deviceLocale: 'ro-MD' })} />);

  expect(await screen.findByText('Biserica Ortodoxă Română')).toBeOnTheScreen();
});

it('gives the system the page colour of the church theme', async () => {
  const dependencies = createFakeAppDependencies({ settings: { theme: 'church' } });
  await render(<App dependencies={dependencies} />);
  await screen.findByText('Канонарх');

  expect(dependencies.applySystemAppearance).toHaveBeenLastCalledWith({
    colorScheme: 'dark',
    backgroundColor: '#0D0906',
  });
});

it.each([
  ['Календарь', 'Праздники месяца'],
  ['Чтения', 'К Ефесянам 4:1–6'],
])('renders the tab %s', async (tabName, expectedText) => {
  await openTab(tabName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Пасхалия', 'Пасха 2027 года'],
  ['Регион и язык', 'Сейчас отвечает: Европа'],
  ['Оформление', 'Храмовая'],
  ['Мой храм', 'Храм Богородицы'],
  ['Загрузки', 'Загрузить следующие 60 дней'],
  ['О приложении', 'Версия 1.2.3'],
])('renders the tool %s', async (title, expectedText) => {
  await openTab('Инструменты');

  await userEvent.press(await screen.findByText(title));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
