import { expect } from '@playwright/test';
import type { Locator } from '@playwright/test';

import type { DayEntry } from '../../src/core/day/dayEntry';
import { createDayFixture, createOrderFixture } from '../fixtures/createDayFixture';
import { createReadingFixture } from '../fixtures/createReadingFixture';
import { LecternPage } from './support/LecternPage';
import type { LaunchOptions, PreviewApp } from './support/PreviewApp';
import { test } from './support/test';

const EPISTLE = createReadingFixture('EPH 4:1-3', { pericopeNumber: 224, label: 'Ряд.' });
const SAINT_EPISTLE = createReadingFixture('EPH 4:2', { label: 'Прп.', note: 'Если служба бденная.' });
const GOSPEL = createReadingFixture('LUK 8:56-9:1', { pericopeNumber: 39 });
const ROMANIAN_DAY: Partial<DayEntry> = {
  edition: 'ro',
  readings: [createReadingFixture('EPH 4:1-3', { ref: 'Efeseni 4, 1-3', label: 'Înălțarea' })],
};

async function openReadings(app: PreviewApp, day: Partial<DayEntry> = {}, options: LaunchOptions = {}) {
  await app.launch({ days: [createDayFixture({ readings: [EPISTLE, GOSPEL], ...day })], ...options });
  await app.waitUntilCached('2026-11-22', day.edition);
  await app.openTab('Чтения');
}

/** The distance from the highest or lowest mark to the edge of its line, at which a phone clips text. */
function measureInkClearance(text: Locator): Promise<number> {
  return text.evaluate((element) => {
    const { fontSize, fontFamily, lineHeight } = getComputedStyle(element);
    const context = document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
    context.font = `${fontSize} ${fontFamily}`;
    const metrics = context.measureText(element.textContent);
    const halfLeading =
      (parseFloat(lineHeight) - metrics.fontBoundingBoxAscent - metrics.fontBoundingBoxDescent) / 2;
    return (
      halfLeading +
      Math.min(
        metrics.fontBoundingBoxAscent - metrics.actualBoundingBoxAscent,
        metrics.fontBoundingBoxDescent - metrics.actualBoundingBoxDescent,
      )
    );
  });
}

test('acceptance check 5: a downloaded day shows its full text and readings offline', async ({
  app,
  page,
}) => {
  await app.launch({ days: [createDayFixture({ readings: [EPISTLE, GOSPEL] })] });
  await app.waitUntilCached('2026-11-22');
  app.backend.setOffline(true);
  await app.relaunch();

  const instructions = page.frameLocator('iframe');
  await expect(instructions.getByText('Образец вечерни, абзац 1.')).toBeVisible();
  await expect(instructions.getByText('Образец Литургии, абзац 2.')).toBeVisible();
  await app.openTab('Чтения');
  await expect(page.getByTestId('verse')).toHaveText([/^1.*пе́рвый сті́хъ/, /^2\s+вторы́й/, /^3\s+тре́тїй/]);
  await app.openTab('Евангелие');
  await expect(page.getByTestId('verse')).toHaveText([/^56\s+Коне́цъ/, /^9:1\s+Нача́ло/]);
});

test('a heading has the reference, label, pericope number and condition', async ({ app, page }) => {
  await openReadings(app, { readings: [EPISTLE, SAINT_EPISTLE] });

  await expect(page.getByRole('button', { name: 'К Ефесянам 4:1–3 Рядовое чтение зач. 224' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'К Ефесянам 4:2 Прп. Если служба бденная.' })).toBeVisible();
});

test('the essentials card opens its reading', async ({ app, page }) => {
  await app.launch({ days: [createDayFixture({ readings: [EPISTLE, GOSPEL] })] });
  await page.getByRole('link', { name: GOSPEL.ref }).click();

  await expect(page.getByTestId('verse').first()).toContainText('Коне́цъ главы̀');
});

test('the choice of the Russian text survives a relaunch', async ({ app, page }) => {
  await openReadings(app);
  await page.getByRole('radio', { name: 'Русский' }).click();
  await expect.poll(() => app.readFile('settings.json')).toContain('"russian"');
  await app.relaunch();
  await app.openTab('Чтения');

  await expect(page.getByTestId('verse').first()).toContainText('Первый стих образца');
});

test('the civil script replaces the titla', async ({ app, page }) => {
  await openReadings(app);
  await page.getByRole('button', { name: 'Шрифт и размер' }).click();
  await page.getByRole('radio', { name: 'Гражданский шрифт' }).click();

  await expect(page.getByTestId('verse').first()).toContainText('О́тче наш');
});

test('a reading of another order is not shown', async ({ app, page }) => {
  await openReadings(app, {
    hasOrders: true,
    defaultOrder: 'A',
    orders: { A: createOrderFixture(), B: createOrderFixture() },
    readings: [EPISTLE, { ...SAINT_EPISTLE, orderIds: ['B'] }],
  });

  await expect(page.getByRole('button', { name: 'К Ефесянам' })).toHaveText([/4:1–3/]);
});

test('a wide window aligns both texts, including a verse that only one has', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openReadings(app);
  const verses = page.getByTestId('verse');

  await expect(verses).toHaveText([/пе́рвый/, /Первый/, /вторы́й/, /второй/, /тре́тїй/, /нет стиха/]);
  expect((await verses.nth(5).boundingBox())?.y).toBe((await verses.nth(4).boundingBox())?.y);
});

test('a service with twelve Gospels renders the verses of the opened one only', async ({ app, page }) => {
  const readings = Array.from({ length: 12 }, (_, index) =>
    createReadingFixture('LUK 8:56-9:1', { service: 'matins', label: `${index + 1}-е Евангелие` }),
  );
  await openReadings(app, { readings });
  await page.getByRole('button', { name: '12-е Евангелие', expanded: false }).click();

  await expect(page.getByTestId('verse')).toHaveCount(2);
});

test('"Read aloud" opens the chosen Epistle with its announcement and rubric', async ({ app, page }) => {
  await openReadings(app, { readings: [EPISTLE, SAINT_EPISTLE] });
  await page.getByRole('button', { name: 'Читать вслух' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'К Ефесянам 4:2' }).click();

  await expect(page.locator('iframe').last().contentFrame().locator('body')).toContainText(
    /сверьте начало с книгой.*Ко є҆фесе́ємъ посла́нїѧ.*чте́нїе\.\s*2\s*вторы́й/s,
  );
});

test('"Read aloud" closes when a night in the background changes the day', async ({ app, page }) => {
  const lectern = new LecternPage(page);
  await page.clock.install({ time: '2026-11-22T10:00+03:00' });
  await openReadings(app, {}, { now: null });
  await page.getByRole('button', { name: 'Читать вслух' }).click();
  await lectern.waitUntilReady();

  await app.suspend('23:00:00');

  await expect(lectern.frameElement).toBeHidden();
  await expect(page.getByText('Понедельник, 23 ноября')).toBeVisible();
});

test('a Lenten weekday lists its Old Testament references when the build has no texts', async ({
  app,
  page,
}) => {
  await app.launch({ now: '2024-04-08T10:00' });
  await app.openTab('Чтения');

  await expect(page.getByText('Показаны только ссылки')).toBeVisible();
  await expect(page.getByText('Книга пророка Исаии 14:24–32')).toBeVisible();
});

test('readings that the device computed are marked as such', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Чтения');

  await expect(page.getByText('Чтения рассчитаны приложением')).toBeVisible();
});

test('a misprinted reference is explained and cannot be read aloud', async ({ app, page }) => {
  await openReadings(app, { readings: [createReadingFixture('EPH 4:1-31')] });

  await expect(page.getByText('В ссылке опечатка')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Читать вслух' })).toBeDisabled();
});

test('the Romanian edition shows references only', async ({ app, page }) => {
  await openReadings(app, ROMANIAN_DAY, { settings: { edition: 'ro' } });

  await expect(page.getByText('Апостол · Înălțarea')).toBeVisible();
  await expect(page.getByTestId('verse')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Читать вслух' })).toHaveCount(0);
});

test('every Slavonic mark fits in its line at 200%', async ({ app, page }) => {
  await openReadings(app, {}, { settings: { textScale: 200 } });
  const verse = page.getByTestId('verse').filter({ hasText: 'Ѻ҆́ч҃е на́шъ' });

  await expect(verse).toHaveCSS('font-size', '44px');
  await expect(verse).toHaveCSS('font-family', /Ponomar/);
  expect(await measureInkClearance(verse)).toBeGreaterThanOrEqual(0);
});

test('every Romanian mark fits in its line at 200%', async ({ app, page }) => {
  await openReadings(app, ROMANIAN_DAY, { settings: { edition: 'ro', textScale: 200 } });

  expect(await measureInkClearance(page.getByText('Апостол · Înălțarea'))).toBeGreaterThanOrEqual(0);
});
