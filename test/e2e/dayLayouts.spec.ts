import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { createDayFixture } from '../fixtures/createDayFixture';
import { DayPage } from './support/DayPage';
import { test } from './support/test';

/** Parts whose left edges are closer than this are in the same column. */
const COLUMN_TOLERANCE = 40;

/** The parts of the Day screen that are present, in columns from left to right. */
async function readColumns(page: Page): Promise<string[][]> {
  const day = new DayPage(page);
  const locators = {
    calendar: page.getByText('Ноябрь 2026'),
    contents: page.getByRole('tablist', { name: 'Содержание' }),
    essentials: day.essentials,
    text: day.frame.owner(),
  };
  const columns: { left: number; names: string[] }[] = [];
  for (const [name, locator] of Object.entries(locators)) {
    const box = (await locator.isVisible()) ? await locator.boundingBox() : null;
    if (!box) continue;
    const column = columns.find(({ left }) => Math.abs(left - box.x) < COLUMN_TOLERANCE);
    if (column) column.names.push(name);
    else columns.push({ left: box.x, names: [name] });
  }
  return columns.sort((first, second) => first.left - second.left).map(({ names }) => names);
}

const SHARED_COLUMN = [
  ['calendar', 'contents'],
  ['essentials', 'text'],
];

for (const { width, height, expectedColumns } of [
  { width: 390, height: 844, expectedColumns: [['essentials', 'text']] },
  { width: 673, height: 841, expectedColumns: SHARED_COLUMN },
  { width: 820, height: 1180, expectedColumns: SHARED_COLUMN },
  { width: 841, height: 673, expectedColumns: [['essentials'], ['text']] },
  { width: 1366, height: 1024, expectedColumns: [['calendar'], ['essentials', 'text'], ['contents']] },
]) {
  test(`${width}x${height} has the columns ${expectedColumns.join(' | ')}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.launch({ days: [createDayFixture()] });

    await expect.poll(() => readColumns(page)).toEqual(expectedColumns);
  });
}
