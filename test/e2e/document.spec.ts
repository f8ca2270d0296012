import { expect } from '@playwright/test';
import type { FrameLocator, Page } from '@playwright/test';

import { createDayFixture, createDaySaintFixture } from '../fixtures/createDayFixture';
import { createLongDayFixture, LONG_DAY_FOOTNOTE_COUNT } from '../fixtures/createLongDayFixture';
import { DayPage } from './support/DayPage';
import { test } from './support/test';

let frame: FrameLocator;

test.beforeEach(({ page }) => {
  frame = page.frameLocator('iframe[title="Богослужебные указания"]');
});

async function killRenderer(page: Page): Promise<void> {
  await frame.getByRole('heading', { name: 'Вечерня' }).waitFor();
  const frameDetached = page.waitForEvent('framedetached');
  await page.evaluate(() => window.dispatchEvent(new Event('terminate-webview')));
  await frameDetached;
}

test('each heading says when its service is held', async ({ app }) => {
  await app.launch({ days: [createDayFixture()] });
  await expect(frame.getByRole('heading')).toHaveText([
    'Вечерня · в субботу вечером',
    'Утреня · в субботу вечером',
    'Часы · в воскресенье',
    'Литургия · в воскресенье',
  ]);
});

test('a footnote marker has a 44 dp target', async ({ app }) => {
  await app.launch({ days: [createDayFixture()] });
  const box = await frame.getByRole('button', { name: 'Сноска 1' }).boundingBox();
  expect(box?.width).toBeGreaterThanOrEqual(44);
  expect(box?.height).toBeGreaterThanOrEqual(44);
});

test('each of two adjacent markers opens its own footnote', async ({ app, page }) => {
  const preambleHtml = '<p>Текст<a data-footnote="1">1</a><a data-footnote="2">2</a></p>';
  await app.launch({ days: [createDayFixture({ preambleHtml })] });
  await frame
    .getByRole('button', { name: 'Сноска 1' })
    .first()
    .click({ position: { x: 30, y: 22 } });
  await expect(page.getByRole('dialog')).toContainText('Текст первой сноски.');
});

test('markup outside the allowlist is reduced to its text', async ({ app }) => {
  const preambleHtml =
    '<p onclick="void 0" style="display:none">Один <img src="data:,"><a href="tel:112">два</a></p>';
  await app.launch({ days: [createDayFixture({ preambleHtml })] });
  await expect(frame.getByText('Один')).toHaveJSProperty(
    'outerHTML',
    '<p data-emphasis="normal">Один два</p>',
  );
});

test('the document runs no script but its own', async ({ app }) => {
  await app.launch({ days: [createDayFixture()] });
  const title = await frame.getByRole('heading', { name: 'Вечерня' }).evaluate((heading) => {
    heading.append(Object.assign(document.createElement('script'), { text: 'document.title = "ran"' }));
    return document.title;
  });
  expect(title).toBe('');
});

test('changes of day, theme and text size do not reload the document', async ({ app, page }) => {
  await app.launch({ days: [createDayFixture(), createDayFixture({ date: '2026-11-23' })] });
  await frame.getByRole('heading', { name: 'Вечерня' }).evaluate(() => (document.title = 'first load'));

  await page.getByRole('button', { name: 'Следующий день' }).click();
  await app.openTab('Инструменты');
  await page.getByRole('button', { name: 'Оформление' }).click();
  await page.getByRole('radio', { name: 'Тёмная' }).click();
  await page.getByRole('button', { name: 'Увеличить текст' }).click();
  await app.openTab('День');

  await expect(frame.getByRole('heading', { name: 'Вечерня' })).toContainText('в воскресенье вечером');
  await expect(frame.locator('html')).toHaveCSS('background-color', 'rgb(18, 18, 18)');
  await expect(frame.locator('html')).toHaveCSS('font-size', '19.8px');
  expect(await frame.locator('html').evaluate(() => document.title)).toBe('first load');
});

test.describe('a renderer that is killed three times', () => {
  const paragraphPrefix = '18.1 ';
  const saints = Array.from({ length: 30 }, (_, index) => createDaySaintFixture(`Святой ${index + 1}`));

  test.beforeEach(async ({ app, page }) => {
    await app.launch({ days: [createLongDayFixture({ saints })] });
    await new DayPage(page).scrollToParagraph(paragraphPrefix);
    for (let failureIndex = 0; failureIndex < 3; failureIndex += 1) await killRenderer(page);
  });

  test('gives an error in the viewport', async ({ page }) => {
    await expect(page.getByText('Не удалось показать текст')).toBeInViewport();
  });

  test('returns at the same paragraph after Retry', async ({ page }) => {
    await page.getByRole('button', { name: 'Повторить' }).click();

    await new DayPage(page).expectTopParagraph(paragraphPrefix);
  });
});

test("My church highlights the user's branch and mutes only the recognised others", async ({ app }) => {
  const preambleHtml =
    '<p>В храме Господском – один.</p><p>В храме святого – два.</p><p>В храме Архангелов – три.</p>';
  await app.launch({ days: [createDayFixture({ preambleHtml })], settings: { dedication: 'saint' } });

  await expect(frame.getByText('В храме святого')).toHaveAttribute('data-emphasis', 'emphasised');
  await expect(frame.getByText('В храме Господском')).toHaveCSS('color', 'rgb(99, 99, 99)');
  await expect(frame.getByText('В храме Архангелов')).toHaveCSS('color', 'rgb(33, 33, 33)');
});

test.describe('margin footnotes', () => {
  test.use({ viewport: { width: 1366, height: 1024 } });

  for (const textScale of [100, 200]) {
    test(`47 notes do not overlap at ${textScale}%`, async ({ app }) => {
      await app.launch({ days: [createLongDayFixture()], settings: { textScale } });
      const notes = frame.getByRole('button', { name: 'Пояснение к тексту' });
      await expect(notes).toHaveCount(LONG_DAY_FOOTNOTE_COUNT);

      const edges = await notes.evaluateAll((elements) =>
        elements
          .map((element) => element.getBoundingClientRect())
          .flatMap(({ top, bottom }) => [top, bottom]),
      );
      expect(edges).toEqual(edges.toSorted((first, second) => first - second));
    });
  }

  test('a clamped note opens its whole text', async ({ app, page }) => {
    await app.launch({ days: [createLongDayFixture()] });
    await frame.getByRole('button', { name: /^1 Пояснение/ }).click();
    await expect(page.getByRole('dialog')).toContainText('Конец сноски 1.');
  });
});
