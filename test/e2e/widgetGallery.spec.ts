import { expect } from '@playwright/test';

import { test } from './support/test';

test('the gallery draws the coming feast in all eight widgets', async ({ app, page }) => {
  await app.launch({ now: '2026-12-03T19:00', parameters: { gallery: 'widgets' } });
  await expect(page.getByRole('figure').filter({ hasText: 'Введение во храм Богородицы' })).toHaveCount(8);
});
