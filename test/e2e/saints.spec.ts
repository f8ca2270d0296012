import { expect } from '@playwright/test';

import { test } from './support/test';

test.beforeEach(({ app }) => app.launch());

test('a familiar name finds the saint and states the church name', async ({ app, page }) => {
  await app.openTool('Святые');
  await page.getByRole('textbox', { name: 'Имя святого' }).pressSequentially('егор побед');

  await expect(page.getByRole('heading', { name: 'Найдено: 1', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Георгий Победоносец' })).toBeVisible();
  await expect(page.getByText('Егор в святцах — Георгий')).toBeVisible();
});

test('a search without results says what to try', async ({ app, page }) => {
  await app.openTool('Святые');
  await page.getByRole('textbox', { name: 'Имя святого' }).fill('Эдуард');

  await expect(page.getByRole('heading', { name: 'Святой не найден' })).toBeVisible();
});

test('a search with a thousand results renders only the rows near the viewport', async ({ app, page }) => {
  await app.openTool('Святые');
  await page.getByRole('textbox', { name: 'Имя святого' }).fill('мученик');

  await expect(page.getByRole('heading', { name: /Найдено: \d{4}/ })).toBeVisible();
  expect(await page.getByRole('button', { name: 'Мученик' }).count()).toBeLessThan(100);
});

test('an old-style date lists its saints and states the new-style date', async ({ app, page }) => {
  await app.openTool('Святые');
  await page.getByRole('button', { name: 'По дате', exact: true }).click();
  await page.getByRole('radio', { name: 'Старый стиль' }).click();
  await page.getByRole('button', { name: 'Дата по старому стилю' }).click();
  await app.pickDate('2026-12-06');

  await expect(page.getByText('19 декабря по новому стилю')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Николай Чудотворец' })).toBeVisible();
});

test('a memorial, shown in both styles, opens its day', async ({ app, page }) => {
  await app.openTool('Святые');
  await page.getByRole('textbox', { name: 'Имя святого' }).fill('Николай');
  await page.getByRole('button', { name: 'Николай Чудотворец' }).click();
  await page.getByRole('button', { name: 'Перенесение мощей 22 мая 2027 9 мая по старому стилю' }).click();

  await expect(page.getByRole('tab', { name: 'День', exact: true, selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: /Перенесение мощей .* Николая/ })).toBeVisible();
});

test('name days highlight the first one on or after the birthday', async ({ app, page }) => {
  await app.openTool('Именины');
  await page.getByRole('textbox', { name: 'Имя' }).fill('окс');
  await page.getByRole('button', { name: 'Оксана' }).click();
  await page.getByRole('button', { name: 'День рождения' }).click();
  await app.pickDate('1990-04-01');

  await expect(page.getByRole('region', { name: 'Первые именины со дня рождения' })).toContainText(
    /6 июня.*Ксения Петербургская/,
  );
});

test('baptismal names are grouped by day and filtered for a girl', async ({ app, page }) => {
  await app.openTool('Имя для крещения');
  await page.getByRole('button', { name: 'Дата рождения' }).click();
  await app.pickDate('2026-12-09');
  await expect(page.getByRole('button', { name: 'Иоанн Дамаскин' })).toBeVisible();
  await page.getByRole('radio', { name: 'Девочка' }).click();

  await expect(page.getByRole('heading', { name: '8-й день · 17 декабря' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Варвара Илиопольская' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Иоанн Дамаскин' })).toBeHidden();
});

test('a commemoration of several saints on Day leads to each of them', async ({ page }) => {
  await page.getByRole('button', { name: /Мучеников Онисифора и Порфирия/ }).click();
  await page.getByRole('button', { name: /^Порфирий/ }).click();

  await expect(page.getByRole('heading', { name: 'Порфирий', exact: true })).toBeVisible();
});

test('a typed name survives a switch to the search by date', async ({ app, page }) => {
  await app.openTool('Святые');
  await page.getByRole('textbox').fill('Ксения');

  await page.getByText('По дате', { exact: true }).click();
  await page.getByText('По имени', { exact: true }).click();

  await expect(page.getByRole('textbox')).toHaveValue('Ксения');
});
