import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeAppDependencies } from '../../../../../test/fakes/createFakeAppDependencies';
import { FakeFileStore } from '../../../../../test/fakes/FakeFileStore';
import { createMySaintFixture, createMySaintsFiles } from '../../../../../test/fixtures/createMySaintFixture';
import { App } from '../../../../App';

async function pressButton(name: RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function openMySaints(files: Record<string, string>): Promise<void> {
  const fileStore = new FakeFileStore(files);
  await render(
    <App dependencies={createFakeAppDependencies({ fileStore, settings: { welcomeDone: true } })} />,
  );
  await fireEvent.press(await screen.findByRole('tab', { name: 'Инструменты' }));
  await pressButton(/Мои святые/);
}

it('requires a label for a saint chosen in the search', async () => {
  await openMySaints({});
  await pressButton(/Добавить святого/);
  await fireEvent.changeText(screen.getByLabelText('Имя святого'), 'Маша Египетская');
  await pressButton(/Мария Египетская/);
  await pressButton(/Сохранить/);

  expect(screen.getByText('Укажите, чей это святой.')).toBeOnTheScreen();
});

it('lists an entry whose saint has no record', async () => {
  await openMySaints(createMySaintsFiles([createMySaintFixture(1, { saintId: 'unknown' })]));

  expect(screen.getByRole('button', { name: /Коля 1.*Сведений об этом святом нет/ })).toBeOnTheScreen();
});

it('shows an error instead of an empty list when the file cannot be read', async () => {
  await openMySaints({ 'mySaints.json': '{"schemaVersion":2}' });

  expect(screen.getByText('Не удалось открыть список')).toBeOnTheScreen();
});
