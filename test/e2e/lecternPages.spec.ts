import { expect } from '@playwright/test';

import { createDayFixture, createSectionFixtures } from '../fixtures/createDayFixture';
import { createLongDayFixture } from '../fixtures/createLongDayFixture';
import { createReadingFixture } from '../fixtures/createReadingFixture';
import { LecternPage, removeSpaces } from './support/LecternPage';
import { test } from './support/test';

const LONG_DAY = createLongDayFixture();
const HEADINGS = [
  'Вечерня · в субботу вечером',
  'Утреня · в субботу вечером',
  'Часы · в воскресенье',
  'Литургия · в воскресенье',
];
const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };
/** The number of characters that identify the first line of a page. */
const OPENING_LENGTH = 12;

let lectern: LecternPage;

test.beforeEach(({ page }) => {
  lectern = new LecternPage(page);
});

for (const textScale of [100, 200]) {
  test(`the pages of a 43,000-character day, joined, equal its text at ${textScale}%`, async ({ app }) => {
    test.slow();
    const dayText = LONG_DAY.sections
      .map(({ html }, index) => `${HEADINGS[index]}${html.replace(/<[^>]*>/g, '')}`)
      .join('');
    await app.launch({ days: [LONG_DAY], settings: { textScale } });
    await lectern.open();

    const pageTexts = await lectern.readAllPages();

    expect(dayText.length).toBeGreaterThan(43_000);
    expect(pageTexts.join('')).toBe(removeSpaces(dayText));
  });
}

test('every Romanian diacritic is visible on the first and last lines of a page at 200%', async ({ app }) => {
  const html = `<p>${'Înălțarea '.repeat(40)}</p>`;
  await app.launch({ days: [createDayFixture({ preambleHtml: html })], settings: { textScale: 200 } });
  await lectern.open();

  const renderedText = await lectern.frame.getByRole('paragraph').innerText();
  expect(await lectern.readVisibleText()).toBe(removeSpaces(renderedText));
});

test('every mark of «Ѻ҆́ч҃е на́шъ» is visible on the first line of a page at 200%', async ({ app, page }) => {
  await page.setViewportSize(LANDSCAPE);
  const day = createDayFixture({ readings: [createReadingFixture('EPH 4:1-3')] });
  await app.launch({ days: [day], settings: { textScale: 200 } });
  await app.waitUntilCached(day.date);
  await app.openTab('Чтения');
  await page.getByRole('button', { name: 'Читать вслух' }).click();
  await lectern.waitUntilReady();

  expect(await lectern.readAllPages()).toContainEqual(expect.stringMatching(/^1Ѻ҆́ч҃ена́шъ,І҆и҃съ,Гдⷭ҇ь,Оу҆́бѡ,Ѽ,/));
});

test('paragraph 18 stays in view through three rotations and returns', async ({ app, page }) => {
  await app.launch({ days: [LONG_DAY] });
  await lectern.open();
  let portraitText = '';
  while (!portraitText.includes('18.1')) portraitText = await lectern.turnPage();

  for (let rotationIndex = 0; rotationIndex < 3; rotationIndex += 1) {
    await page.setViewportSize(LANDSCAPE);
    await expect.poll(() => lectern.readVisibleText()).toContain(portraitText.slice(0, OPENING_LENGTH));
    await page.setViewportSize(PORTRAIT);
    await expect.poll(() => lectern.readVisibleText()).toBe(portraitText);
  }
});

test('a larger text size keeps the first words of the page in view', async ({ app, page }) => {
  await app.launch({ days: [LONG_DAY] });
  await lectern.open();
  await lectern.jumpToSection('Часы');
  const openingWords = (await lectern.turnPage()).slice(0, OPENING_LENGTH);

  await page.getByRole('button', { name: 'Размер текста' }).click();
  const largerText = await lectern.readTextAfter(() =>
    page.getByRole('button', { name: 'Увеличить текст' }).click(),
  );

  expect(largerText).toContain(openingWords);
});

test('the lectern opens at the words that the Day screen shows', async ({ app, page }) => {
  await app.launch({ days: [LONG_DAY] });
  await page.frameLocator('iframe').getByRole('heading', { name: 'Часы' }).waitFor();
  await page.getByRole('tab', { name: 'Часы' }).click();
  await expect(page.frameLocator('iframe').getByRole('heading', { name: 'Часы' })).toBeInViewport();

  await lectern.open();

  expect(await lectern.readVisibleText()).toMatch(/^Часы·ввоскресенье69\.1/);
});

test('the Day screen returns to the words that the lectern showed', async ({ app, page }) => {
  await app.launch({ days: [LONG_DAY] });
  await lectern.open();
  await lectern.jumpToSection('Литургия');

  await lectern.close();

  await expect(page.frameLocator('iframe').getByRole('heading', { name: 'Литургия' })).toBeInViewport();
});

test('leaving and entering three times keeps the page', async ({ app }) => {
  await app.launch({ days: [LONG_DAY] });
  await lectern.open();
  await lectern.jumpToSection('Утреня');
  const expectedText = await lectern.turnPage();

  for (let visitIndex = 0; visitIndex < 3; visitIndex += 1) {
    await lectern.close();
    await lectern.open();
  }

  expect(await lectern.readVisibleText()).toBe(expectedText);
});

test('a killed WebView returns with the same page', async ({ app, page }) => {
  await app.launch({ days: [LONG_DAY] });
  await lectern.open();
  const expectedText = await lectern.turnPage();
  const killedFrame = await lectern.frameElement.elementHandle();

  await page.evaluate(() => window.dispatchEvent(new Event('terminate-webview')));
  await killedFrame?.waitForElementState('hidden');

  await expect.poll(() => lectern.readVisibleText()).toBe(expectedText);
});

test('half folded, the text is above the hinge and every control is below it', async ({ app, page }) => {
  const hingeOffset = 420;
  await page.setViewportSize({ width: 673, height: 2 * hingeOffset });
  await app.launch({ days: [LONG_DAY] });
  await lectern.open();

  await lectern.readTextAfter(() => page.keyboard.press('F8'));

  expect(await lectern.frameElement.boundingBox()).toMatchObject({ y: 0, height: hingeOffset });
  const controlTops = await page
    .getByRole('button')
    .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().top));
  expect(controlTops.map((top) => top >= hingeOffset)).toEqual([true, true, true, true, true]);
});

test('a link opens the other day, and Back returns to the same page', async ({ app, page }) => {
  const sections = createSectionFixtures().map((section) => ({
    ...section,
    html: '<p>См. <a data-date="2026-11-23">10 ноября</a>.</p>',
  }));
  await app.launch({ days: [createDayFixture({ sections }), createDayFixture({ date: '2026-11-23' })] });
  await lectern.open();
  await lectern.turnPage();

  await lectern.frame.getByRole('link', { name: '10 ноября' }).click();
  await expect(page.getByText('Вечерня · 23 ноября')).toBeVisible();
  await page.getByRole('button', { name: 'Назад' }).click();

  await expect(page.getByText('Утреня · 22 ноября')).toBeVisible();
});

test('generated text is labelled on later pages too', async ({ app, page }) => {
  await app.launch({
    days: [createDayFixture({ edition: 'ro', sourceType: 'generated' })],
    settings: { edition: 'ro' },
  });
  await lectern.open();
  await lectern.turnPage();

  await expect(
    page.getByText('Составлено программой, не официальный текст').filter({ visible: true }),
  ).toBeVisible();
});

test('a provisional order is labelled as such', async ({ app, page }) => {
  await app.launch();
  await page.getByRole('button', { name: 'предварительный порядок' }).click();
  await lectern.open();

  const notice = page.getByText('Предварительный порядок, не официальный текст');
  await expect(notice.filter({ visible: true })).toBeVisible();
});
