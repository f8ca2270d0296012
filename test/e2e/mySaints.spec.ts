import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import type { MySaint } from '../../src/core/saints/mySaint';
import { createMySaintFixture, createMySaintsFiles } from '../fixtures/createMySaintFixture';
import type { PreviewApp } from './support/PreviewApp';
import { test } from './support/test';

const storedEntry = createMySaintFixture(1, { personLabel: 'Дядя Коля' });

async function openMySaints(app: PreviewApp, entries: MySaint[]): Promise<void> {
  await app.launch({ files: createMySaintsFiles(entries) });
  await app.openTool('Мои святые');
}

function getLabelField(page: Page) {
  return page.getByRole('textbox', { name: 'Чей это святой' });
}

async function chooseSaint(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Имя святого' }).fill(name);
  await page.getByRole('button', { name }).click();
}

async function fillNewEntry(page: Page, personLabel: string): Promise<void> {
  await page.getByRole('button', { name: 'Добавить святого' }).click();
  await chooseSaint(page, 'Николай Чудотворец');
  await getLabelField(page).fill(personLabel);
}

test('acceptance check 9: an added saint appears with its next name day, and deleting it empties the list', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTool('Мои святые');
  await fillNewEntry(page, 'Godson');
  await page.getByRole('radio', { name: 'Крестник или крестница' }).click();
  await page.getByRole('button', { name: 'Сохранить' }).click();

  await page
    .getByRole('button', { name: '19 декабря Крестники · через 27 дней Godson Николай Чудотворец' })
    .click();
  await page.getByRole('button', { name: 'Удалить запись' }).click();
  await page.getByRole('button', { name: 'Удалить', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Список пока пуст' })).toBeVisible();
});

test('a saint added from the detail screen is on the Tools row after a relaunch', async ({ app, page }) => {
  await app.launch();
  await app.openTool('Святые');
  await chooseSaint(page, 'Николай Чудотворец');
  await page.getByRole('button', { name: 'Добавить в «Мои святые»' }).click();
  await getLabelField(page).fill('Папа');
  await page.getByRole('button', { name: 'Сохранить' }).click();
  await expect(page.getByRole('button', { name: 'Папа Член семьи' })).toBeVisible();
  await app.relaunch();
  await app.openTab('Инструменты');

  await expect(page.getByRole('button', { name: 'Мои святые Папа — через 27 дней' })).toBeVisible();
});

test('editing changes the label and the saint of an entry', async ({ app, page }) => {
  await openMySaints(app, [storedEntry]);
  await page.getByRole('button', { name: 'Дядя Коля' }).click();
  await getLabelField(page).fill('Мама');
  await page.getByRole('button', { name: 'Выбрать другого святого' }).click();
  await chooseSaint(page, 'Мария Магдалина');
  await page.getByRole('button', { name: 'Сохранить' }).click();

  await expect(page.getByRole('button', { name: 'Семья' })).toHaveText([/Мама.*Мария Магдалина/]);
});

test('a duplicate in another case and spacing shows an inline error', async ({ app, page }) => {
  await openMySaints(app, [storedEntry]);
  await fillNewEntry(page, ' дядя  КОЛЯ');
  await page.getByRole('button', { name: 'Сохранить' }).click();

  await expect(page.getByRole('alert')).toHaveText('Этот святой с такой подписью уже есть в списке.');
});

test('cancelling the confirmation deletes nothing', async ({ app, page }) => {
  await openMySaints(app, [storedEntry]);
  await page.getByRole('button', { name: 'Дядя Коля' }).click();
  await page.getByRole('button', { name: 'Удалить запись' }).click();
  await page.getByRole('button', { name: 'Отмена' }).click();
  await page.getByRole('button', { name: 'Назад' }).click();

  await expect(page.getByRole('button', { name: 'Дядя Коля' })).toBeVisible();
});

test('leaving an edited form discards it only after a confirmation', async ({ app, page }) => {
  await openMySaints(app, []);
  await fillNewEntry(page, 'Папа');
  await page.getByRole('button', { name: 'Назад' }).click();
  await page.getByRole('button', { name: 'Не сохранять' }).click();

  await expect(page.getByRole('heading', { name: 'Список пока пуст' })).toBeVisible();
});

test('a failed save is reported and loses neither the draft nor a stored entry', async ({ app, page }) => {
  await openMySaints(app, [storedEntry]);
  await fillNewEntry(page, 'Папа');
  await app.failWrites();
  await page.getByRole('button', { name: 'Сохранить' }).click();

  await expect(page.getByRole('alert')).toContainText('Не удалось сохранить изменения');
  await expect(getLabelField(page)).toHaveValue('Папа');
  expect(await app.readFile('mySaints.json')).toContain('Дядя Коля');
});
