import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeServiceDependencies } from '../../../../test/fakes/createFakeServiceDependencies';
import { FakeFileStore } from '../../../../test/fakes/FakeFileStore';
import { createServices } from '../../../domain/createServices';
import { createManifestFile } from '../manifestCache';

/** Files as the first release wrote them. Later releases must open them, so they are never edited. */
const FIXTURE_DIRECTORY = path.join(__dirname, '../../../../test/fixtures/storage/v1');

function loadFixture(filePath: string) {
  const fileStore = new FakeFileStore({
    [filePath]: readFileSync(path.join(FIXTURE_DIRECTORY, filePath), 'utf8'),
  });
  return { fileStore, services: createServices(createFakeServiceDependencies({ fileStore })) };
}

it('opens version 1 settings', async () => {
  const { services } = loadFixture('settings.json');
  expect(await services.settings.load()).toMatchObject({
    language: 'ro',
    theme: 'church',
    textScale: 150,
    welcomeDone: true,
  });
});

it('opens version 1 My saints', async () => {
  const { services } = loadFixture('mySaints.json');
  expect(await services.mySaints.load()).toMatchObject([
    { saintId: 'nikolay-chudotvorets', personLabel: 'Крестник Коля', relation: 'godchild' },
  ]);
});

it('opens version 1 order choices', async () => {
  const { services } = loadFixture('orderChoices.json');
  expect(await services.orderChoices.load()).toEqual({ 'ru/2026-11-22': 'B' });
});

it('opens version 1 reading positions', async () => {
  const { services } = loadFixture('readingPositions.json');
  expect(await services.readingPositions.load()).toMatchObject({
    'ru/2026-11-22/instructions': { lecternPage: 3, anchor: { paragraphIndex: 18, characterOffset: 42 } },
  });
});

it('opens a version 1 day', async () => {
  const { services } = loadFixture('cache/days/ru/2026-11-22.json');
  const day = await services.readCachedDay({ edition: 'ru', date: '2026-11-22' });
  expect(day?.orders?.B.label).toBe('Второй');
});

it('opens version 1 month summaries', async () => {
  const { services } = loadFixture('cache/summaries/ru/2026-11.json');
  expect(await services.readMonthSummaries('ru', '2026-11')).toMatchObject([
    { date: '2026-11-22', hasOrders: true },
  ]);
});

it('opens a version 1 manifest', async () => {
  const { fileStore } = loadFixture('cache/manifests/ru.json');
  expect(await createManifestFile(fileStore, 'ru').read()).toMatchObject({ lastDate: '2026-11-22' });
});
