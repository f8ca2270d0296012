import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from './PreviewApp';

/** Provides `app`, and fails a test in which the page threw an uncaught error. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await runTest(new PreviewApp(page));
    expect(pageErrors).toEqual([]);
  },
});
