import { expect } from '@playwright/test';

import { listDates } from '../../src/core/date/isoDate';
import { createDayFixture } from '../fixtures/createDayFixture';
import { test } from './support/test';

function createDays(firstDate: string, lastDate: string) {
  return listDates(firstDate, lastDate).map((date) => createDayFixture({ date }));
}

test.beforeEach(async ({ app, page }) => {
  await app.launch({ days: createDays('2026-11-22', '2026-11-24'), settings: { theme: 'dark' } });
  await app.openTool('Загрузки');
  await page.getByText(/^3 дня · /).waitFor();
});

test('Downloads shows the cached range', async ({ page }) => {
  await expect(page.getByText('22 ноября 2026 — 24 ноября 2026')).toBeVisible();
});

test('a download reports how many days are not published yet', async ({ app, page }) => {
  app.backend.publishDays(createDays('2026-11-25', '2026-11-26'));

  await page.getByRole('button', { name: 'Загрузить следующие 60 дней' }).click();

  await expect(page.getByText('Загружено: 2. Уже было: 3. Не опубликовано: 56.')).toBeVisible();
});

test('a download reports a day that failed', async ({ app, page }) => {
  app.backend.publishDays(createDays('2026-11-25', '2026-11-25'));
  for (const server of Object.values(app.backend.servers)) {
    server.interceptRequest = (path) => {
      if (path.endsWith('2026-11-25')) throw new Error(`injected failure of "${path}"`);
    };
  }

  await page.getByRole('button', { name: 'Загрузить следующие 60 дней' }).click();

  await expect(page.getByRole('alert')).toContainText('Не удалось загрузить: 1.');
});

test('Cancel stops a running download', async ({ app, page }) => {
  app.backend.publishDays(createDays('2026-11-25', '2026-12-25'));
  for (const server of Object.values(app.backend.servers)) server.suspendRequests(/days/);
  await page.getByRole('button', { name: 'Загрузить следующие 60 дней' }).click();
  await page.getByText('3 из 61').waitFor();

  await page.getByRole('button', { name: 'Отмена' }).click();

  await expect(page.getByText('Загрузка остановлена')).toBeVisible();
});

test('a confirmed clearing empties the cache', async ({ page }) => {
  await page.getByRole('button', { name: 'Удалить загруженные дни' }).click();
  await page.getByRole('button', { name: 'Удалить', exact: true }).click();

  await expect(page.getByText('Ничего не загружено').filter({ visible: true })).toBeVisible();
});

test('a cancelled clearing keeps the cached days', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Удалить загруженные дни' }).click();
  await page.getByRole('button', { name: 'Отмена' }).click();

  expect(await app.readFile('cache/days/ru/2026-11-24.json')).toContain('Память дня 2026-11-24');
});
