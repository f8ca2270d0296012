import fc from 'fast-check';

import { FakeFileStore } from '../../../../test/fakes/FakeFileStore';
import { listFaultedFileStores } from '../../../../test/fakes/listFaultedFileStores';
import { createDayFixture } from '../../../../test/fixtures/createDayFixture';
import { summarizeDay } from '../../../core/day/daySummary';
import { createDayCache } from '../dayCache';

const DATES = ['2026-11-22', '2026-11-23'];
const DAY = createDayFixture({ date: '2026-11-22', version: 2 });
const DAY_PATH = 'cache/days/ru/2026-11-22.json';
const INDEX_PATH = 'cache/summaries/ru/2026-11.json';

function openCache(fileStore: FakeFileStore) {
  return createDayCache(fileStore, () => new Date('2026-11-21T16:00:00Z'));
}

async function createCacheWithDay() {
  const fileStore = new FakeFileStore();
  const cache = openCache(fileStore);
  await cache.saveDay(DAY);
  return { fileStore, cache };
}

async function expectSummariesToMatchDays(fileStore: FakeFileStore): Promise<void> {
  const cache = openCache(fileStore);
  const summaries = await cache.readMonthSummaries('ru', '2026-11');
  const days = await Promise.all(DATES.map((date) => cache.readDay({ edition: 'ru', date })));
  expect(new Set(summaries)).toEqual(new Set(days.filter((day) => day !== null).map(summarizeDay)));
}

describe('days', () => {
  it('stores a day with its download time', async () => {
    const { cache } = await createCacheWithDay();
    expect(await cache.readDay(DAY)).toEqual({ ...DAY, fetchedAt: '2026-11-21T16:00:00.000Z' });
  });

  it('separates the editions', async () => {
    const { cache } = await createCacheWithDay();
    expect(await cache.readDay({ edition: 'ro', date: DAY.date })).toBeNull();
  });

  it('does not replace a newer version with an older one', async () => {
    const { cache } = await createCacheWithDay();
    await cache.saveDay({ ...DAY, version: 1 });
    expect(await cache.readDay(DAY)).toMatchObject({ version: 2 });
  });

  it('retains the previous or the new version after a fault at any step', async () => {
    const { fileStore } = await createCacheWithDay();
    const fileStores = await listFaultedFileStores(fileStore, (store) =>
      openCache(store).saveDay({ ...DAY, version: 3 }),
    );
    const days = await Promise.all(fileStores.map((store) => openCache(store).readDay(DAY)));
    expect(new Set(days.map((day) => day?.version))).toEqual(new Set([2, 3]));
  });

  it('stores other days of a month that has a day with a newer schema', async () => {
    const fileStore = new FakeFileStore({ 'cache/days/ru/2026-11-23.json': '{"schemaVersion":2}' });
    await openCache(fileStore).saveDay(DAY);
    expect(await openCache(fileStore).readMonthSummaries('ru', '2026-11')).toEqual([summarizeDay(DAY)]);
  });
});

describe('month summaries', () => {
  it('are read from one file', async () => {
    const fileStore = (await createCacheWithDay()).fileStore.clone();
    await openCache(fileStore).readMonthSummaries('ru', '2026-11');
    expect(fileStore.steps).toEqual([`read ${INDEX_PATH}`]);
  });

  it('are rebuilt when their file is corrupt', async () => {
    const { fileStore, cache } = await createCacheWithDay();
    fileStore.files.set(INDEX_PATH, '{');
    expect(await cache.readMonthSummaries('ru', '2026-11')).toEqual([summarizeDay(DAY)]);
  });

  it('are rebuilt on a full disk', async () => {
    const { fileStore, cache } = await createCacheWithDay();
    fileStore.files.delete(INDEX_PATH);
    fileStore.isDiskFull = true;
    expect(await cache.readMonthSummaries('ru', '2026-11')).toEqual([summarizeDay(DAY)]);
  });

  it('omit a day that was found corrupt', async () => {
    const { fileStore, cache } = await createCacheWithDay();
    fileStore.files.set(DAY_PATH, '{');
    await cache.readDay(DAY);
    expect(await cache.readMonthSummaries('ru', '2026-11')).toEqual([]);
  });

  it.each(DATES)('match the day files after a fault at any step of saving %s', async (date) => {
    const { fileStore } = await createCacheWithDay();
    const day = createDayFixture({ date, version: 3, colour: 'blue' });
    for (const faultedStore of await listFaultedFileStores(fileStore, (store) =>
      openCache(store).saveDay(day),
    )) {
      await expectSummariesToMatchDays(faultedStore);
    }
  });

  it('match the day files after a fault at any step of clearing', async () => {
    const { fileStore, cache } = await createCacheWithDay();
    await cache.saveDay(createDayFixture({ date: '2026-11-23' }));
    for (const faultedStore of await listFaultedFileStores(fileStore, (store) =>
      openCache(store).deleteAll(),
    )) {
      await expectSummariesToMatchDays(faultedStore);
    }
  });

  it('match the day files after any series of interrupted saves and clears', async () => {
    const dayFields = fc.record({ date: fc.constantFrom(...DATES), version: fc.integer({ min: 1, max: 9 }) });
    const operation = fc.record({ fields: fc.option(dayFields), stepCount: fc.nat(40) });
    const property = fc.asyncProperty(fc.array(operation), async (operations) => {
      let { fileStore } = await createCacheWithDay();
      for (const { fields, stepCount } of operations) {
        fileStore.interruptAfter(stepCount);
        const cache = openCache(fileStore);
        await Promise.allSettled([fields ? cache.saveDay(createDayFixture(fields)) : cache.deleteAll()]);
        fileStore = fileStore.clone();
      }
      await expectSummariesToMatchDays(fileStore);
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('statistics', () => {
  it('give the count, size and range of the days', async () => {
    const fileStore = new FakeFileStore({
      'cache/days/ru/2026-12-01.json': '1234',
      'cache/days/ru/2026-11-22.json.bak': '12',
      'cache/days/ru/2027-01-01.json.tmp': '1',
    });
    expect(await openCache(fileStore).readStatistics('ru')).toEqual({
      dayCount: 2,
      byteCount: 7,
      range: { firstDate: '2026-11-22', lastDate: '2026-12-01' },
    });
  });

  it('have no range when nothing is cached', async () => {
    expect(await openCache(new FakeFileStore()).readStatistics('ru')).toEqual({
      dayCount: 0,
      byteCount: 0,
      range: null,
    });
  });
});
