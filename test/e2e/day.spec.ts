import { expect } from '@playwright/test';

import type { DaySaint } from '../../src/core/day/dayEntry';
import { createDayFixture, createOrderFixture, createSectionFixtures } from '../fixtures/createDayFixture';
import { createLongDayFixture } from '../fixtures/createLongDayFixture';
import { createMySaintFixture, createMySaintsFiles } from '../fixtures/createMySaintFixture';
import { createReadingFixture } from '../fixtures/createReadingFixture';
import { DayPage } from './support/DayPage';
import { test } from './support/test';

const TOMORROW = createDayFixture({ date: '2026-11-23', sections: createSectionFixtures('Понедельник', 6) });
const DAY_WITH_READING = createDayFixture({
  readings: [createReadingFixture('EPH 4:1-3', { pericopeNumber: 224 })],
});
const DAY_WITH_ORDERS = createDayFixture({
  sections: [],
  hasOrders: true,
  defaultOrder: 'A',
  orders: {
    A: createOrderFixture(),
    B: createOrderFixture({
      label: 'Иконе',
      feastTitle: 'Праздник иконы',
      sections: createSectionFixtures('Второй порядок'),
    }),
  },
});

let day: DayPage;

test.beforeEach(({ page }) => {
  day = new DayPage(page);
});

test("acceptance check 2: Tomorrow shows tomorrow's essentials, and Today returns", async ({ app, page }) => {
  await app.launch({ days: [createDayFixture(), TOMORROW] });
  await app.waitUntilCached('2026-11-22');

  await page.getByRole('radio', { name: 'Завтра' }).click();
  await expect(day.essentials).toContainText('Память дня 2026-11-23');

  await page.getByRole('radio', { name: 'Сегодня' }).click();
  await expect(day.essentials).toContainText('Память дня 2026-11-22');
});

test('acceptance check 3: order B changes the text and stays selected when the day is reopened', async ({
  app,
  page,
}) => {
  await app.launch({ days: [DAY_WITH_ORDERS] });
  await expect(day.frame.getByText('Образец вечерни, абзац 1.')).toBeVisible();

  await page.getByRole('radio', { name: 'Б · Иконе' }).click();
  await expect(day.frame.getByText('Второй порядок вечерни, абзац 1.')).toBeVisible();
  await app.relaunch();

  await expect(page.getByRole('radio', { name: 'Б · Иконе' })).toBeChecked();
  await expect(day.essentials).toContainText('Праздник иконы');
  await expect(day.frame.getByText('Второй порядок вечерни, абзац 1.')).toBeVisible();
});

test('acceptance check 4: opening and closing a footnote leaves the scroll offset unchanged', async ({
  app,
  page,
}) => {
  await app.launch({ days: [createDayFixture({ sections: createSectionFixtures('Образец', 6) })] });
  await day.jumpToSection('Утреня');
  const expectedOffset = await day.readScrollOffset();

  await day.frame.getByRole('button', { name: 'Сноска 2' }).click();
  await expect(page.getByRole('dialog')).toContainText('Текст второй сноски.');
  await page.getByRole('button', { name: 'Закрыть' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  expect(await day.readScrollOffset()).toBe(expectedOffset);
});

test('acceptance check 6: offline, an uncached day shows the offline state, and Retry loads it', async ({
  app,
  page,
}) => {
  app.backend.setOffline(true);
  await app.launch({ days: [createDayFixture()] });
  await expect(page.getByRole('heading', { name: 'Указания не загружены' })).toBeVisible();
  await expect(page.getByText('Ни один сервер не отвечает')).toBeVisible();
  await expect(day.essentials).toContainText('Неделя 25-я по Пятидесятнице');

  app.backend.setOffline(false);
  await page.getByRole('button', { name: 'Повторить' }).click();

  await expect(day.frame.getByText('Образец вечерни, абзац 1.')).toBeVisible();
});

test('acceptance check 7: the Romanian edition has no instructions for 2027-01-05', async ({ app, page }) => {
  await app.launch({ locale: 'ro-RO', days: [createDayFixture({ edition: 'ro' })] });

  await page.getByRole('button', { name: 'Alegeți data' }).click();
  await app.pickDate('2027-01-05');

  await expect(page.getByText('5 ianuarie 2027')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Nu există rânduială pentru această zi' })).toBeVisible();
});

test('a date after the Romanian edition links to its last published day', async ({ app, page }) => {
  const days = [createDayFixture({ edition: 'ro', date: '2026-12-31' })];
  await app.launch({ now: '2027-01-05T10:00', settings: { edition: 'ro' }, days });

  await page.getByRole('button', { name: 'Открыть 31 декабря 2026' }).click();

  await expect(day.essentials).toContainText('Память дня 2026-12-31');
});

test('acceptance check 11: at 200% the body has double size and the header is not clipped', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await app.launch({ days: [createDayFixture()], settings: { textScale: 200 } });

  await expect(day.frame.getByText('Образец вечерни, абзац 1.')).toHaveCSS('font-size', '36px');
  for (const text of ['Воскресенье', '9 ноября ст. ст.', 'Сегодня', 'Завтра']) {
    const line = page.getByText(text, { exact: true });
    await expect(line).toBeInViewport({ ratio: 1 });
    expect(await line.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
  }
});

test('changes of order and date, also to a day without a text, do not reload the document', async ({
  app,
  page,
}) => {
  await app.launch({ days: [DAY_WITH_ORDERS] });
  const expectSameDocument = await day.markDocument();

  await page.getByRole('radio', { name: 'Б · Иконе' }).click();
  await page.getByRole('radio', { name: 'Завтра' }).click();
  await expect(page.getByText('Нет указаний на этот день')).toBeVisible();
  await page.getByRole('radio', { name: 'Сегодня' }).click();

  await expect(day.frame.getByText('Второй порядок вечерни, абзац 1.')).toBeVisible();
  await expectSameDocument();
});

test('a provisional order is shown on request, and its label stays in view', async ({ app, page }) => {
  await app.launch();

  await page.getByRole('button', { name: 'Предварительный порядок по Типикону' }).click();
  await day.jumpToSection('Утреня');

  await expect(page.getByText('Предварительный порядок, не официальный текст')).toBeInViewport();
});

test('the pinned chips highlight the section that is scrolled into view', async ({ app }) => {
  await app.launch({ days: [createLongDayFixture()], settings: { textScale: 200 } });

  await day.scrollToParagraph('111.1 ');

  await expect(day.getSectionTab('Литургия')).toHaveAttribute('aria-selected', 'true');
  await expect(day.getSectionTab('Литургия')).toBeInViewport({ ratio: 0.9 });
});

test('the header compacts without moving the text', async ({ app, page }) => {
  await app.launch({ days: [createLongDayFixture()] });
  await day.getSectionTab('Утреня').waitFor();
  const expectedBox = await day.scrollView.boundingBox();

  await day.scrollToParagraph('18.1 ');

  await expect(page.getByRole('radio', { name: 'Завтра' })).toBeHidden();
  expect(await day.scrollView.boundingBox()).toEqual(expectedBox);
});

test('a reading in the essentials opens its text', async ({ app, page }) => {
  await app.launch({ days: [DAY_WITH_READING] });

  await page.getByRole('link', { name: 'Еф. 4:1–3 зач. 224' }).click();

  await expect(page.getByText('К Ефесянам 4:1–3')).toBeVisible();
});

test('a saint is marked as served and as a name day, and opens Saint detail', async ({ app, page }) => {
  const mySaint = createMySaintFixture(1);
  const saint: DaySaint = {
    id: 'nicholas',
    name: 'Свт. Николая',
    served: true,
    personIds: [mySaint.saintId],
    feastSign: 4,
    printedSign: null,
  };
  const days = [createDayFixture({ date: '2026-12-19', saints: [saint] })];
  await app.launch({ now: '2026-12-19T10:00', days, files: createMySaintsFiles([mySaint]) });
  await expect(day.essentials).toContainText('Именины: Коля 1');

  await page.getByRole('button', { name: 'Свт. Николая Совершается служба Именины: Коля 1' }).click();

  await expect(page.getByRole('heading', { name: /^Николай/ })).toBeVisible();
});

test.describe('the clock', () => {
  test('at 00:30 in Moscow today is the local date, not the date in UTC', async ({ app }) => {
    await app.launch({ now: '2027-01-06T21:30Z' });

    await expect(day.dateButton).toHaveAccessibleName(/^7 января 2027/);
  });

  test('midnight in the foreground changes only the Today/Tomorrow control', async ({ app, page }) => {
    await page.clock.install({ time: '2026-11-22T23:50+03:00' });
    await app.launch({ now: null, days: [createLongDayFixture(), TOMORROW] });
    await day.scrollToParagraph('18.1 ');
    await page.getByRole('button', { name: 'Воскресенье', expanded: false }).click();
    await expect(page.getByRole('radio', { name: 'Сегодня' })).toBeChecked();

    await page.clock.fastForward('11:00');

    await expect(page.getByRole('radio', { name: 'Сегодня' })).not.toBeChecked();
    await expect(day.dateButton).toHaveAccessibleName(/^22 ноября 2026/);
    await day.expectTopParagraph('18.1 ');
  });
});
