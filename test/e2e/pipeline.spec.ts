import { expect } from '@playwright/test';
import type { FastifyInstance } from 'fastify';

import { createFakeOfficialApi } from '../../dev/officialApi/createFakeOfficialApi';
import { createDayServer } from '../../server/http/createDayServer';
import { publishEdition } from '../../server/publisher/publishEdition';
import { createConsoleReporter } from '../../server/publisher/reporter';
import { DayPage } from './support/DayPage';
import { test } from './support/test';

/** The reference data has no day of 2019, so the fake official API replies with samples. */
const RANGE = { firstDate: '2019-11-16', lastDate: '2019-11-17' };
const LISTEN_OPTIONS = { host: '127.0.0.1', port: 0 };

let officialApi: FastifyInstance;
let dayServer: FastifyInstance;

test.beforeEach(async ({ app }, testInfo) => {
  const outputDirectory = testInfo.outputPath('published');
  officialApi = createFakeOfficialApi();
  const sourceUrl = await officialApi.listen(LISTEN_OPTIONS);
  await publishEdition({
    edition: 'ru',
    range: RANGE,
    outputDirectory,
    sourceUrl,
    requestIntervalMs: 0,
    reporter: createConsoleReporter('ru'),
  });

  dayServer = await createDayServer(outputDirectory);
  await app.launch({ now: '2019-11-16T10:00', serverUrl: await dayServer.listen(LISTEN_OPTIONS) });
});

test.afterEach(() => Promise.all([officialApi.close(), dayServer.close()]));

test("tomorrow's text from the real publisher and server opens after the server stops", async ({
  app,
  page,
}) => {
  const day = new DayPage(page);
  await app.waitUntilCached('2019-11-17');
  await dayServer.close();
  await app.relaunch();

  await page.getByRole('radio', { name: 'Завтра' }).click();
  await expect(day.frame.getByText('Образец для разработки')).toBeVisible();
  await day.jumpToSection('Утреня');
  await day.frame.getByRole('button', { name: 'Сноска' }).first().click();

  await expect(page.getByRole('dialog')).toContainText('Типикон');
});
