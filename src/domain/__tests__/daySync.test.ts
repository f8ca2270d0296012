import { createFakeServiceDependencies } from '../../../test/fakes/createFakeServiceDependencies';
import type { FakeServiceDependencies } from '../../../test/fakes/createFakeServiceDependencies';
import { createDayFixture } from '../../../test/fixtures/createDayFixture';
import { createDayRangeFixture } from '../../../test/fixtures/createDayRangeFixture';
import type { IsoDate } from '../../core/date/isoDate';
import { createServices } from '../createServices';
import { runBackgroundSync } from '../runBackgroundSync';

const TODAY = '2026-11-22';
const WEEK = createDayRangeFixture(TODAY, '2026-11-28');

/** Each call has new services, as a new launch does. */
function runSync(device: FakeServiceDependencies, displayedDate = TODAY) {
  return createServices(device).syncUpcomingDays({ edition: 'ru', today: TODAY, displayedDate });
}

async function readCachedVersion(device: FakeServiceDependencies, date: IsoDate) {
  return (await createServices(device).readCachedDay({ edition: 'ru', date }))?.version;
}

async function createSyncedDevice() {
  const device = createFakeServiceDependencies({ days: WEEK });
  await runSync(device);
  device.takeRequests();
  return device;
}

function failRequests(device: FakeServiceDependencies, pathPattern: RegExp): void {
  for (const server of Object.values(device.servers)) {
    server.interceptRequest = (path) => {
      if (pathPattern.test(path)) throw new Error(`injected failure of "${path}"`);
    };
  }
}

describe('the dates that are synced', () => {
  it('are today and the next 60 days', async () => {
    const device = createFakeServiceDependencies({ days: createDayRangeFixture('2026-11-20', '2027-01-25') });
    await runSync(device);
    expect(await createServices(device).readCacheStatistics('ru')).toMatchObject({
      dayCount: 61,
      range: { firstDate: '2026-11-22', lastDate: '2027-01-21' },
    });
  });

  it('start with the displayed day', async () => {
    const device = createFakeServiceDependencies({ days: WEEK });
    await runSync(device, '2026-11-27');
    expect(device.takeRequests().slice(0, 3)).toEqual([
      'ru/manifest',
      'ru/days/2026-11-27',
      'ru/days/2026-11-22',
    ]);
  });

  it('include a linked day', async () => {
    const footnotes = [{ id: '1', html: '<p>См. <a data-date="2026-06-08">26 мая</a>.</p>' }];
    const days = [createDayFixture({ date: TODAY, footnotes }), createDayFixture({ date: '2026-06-08' })];
    const device = createFakeServiceDependencies({ days });
    await runSync(device);
    expect(await readCachedVersion(device, '2026-06-08')).toBe(1);
  });

  it('exclude a gap in the manifest', async () => {
    const device = createFakeServiceDependencies({ days: WEEK.filter(({ date }) => date !== '2026-11-24') });
    await runSync(device);
    expect(device.takeRequests()).not.toContain('ru/days/2026-11-24');
  });
});

describe('a later sync', () => {
  it('downloads only a corrected day', async () => {
    const device = await createSyncedDevice();
    device.publishDays([createDayFixture({ date: '2026-11-25', version: 2 })]);
    await runSync(device);
    expect(device.takeRequests()).toEqual(['ru/manifest', 'ru/days/2026-11-25']);
  });

  it('downloads a corrupt day again', async () => {
    const device = await createSyncedDevice();
    device.fileStore.files.set('cache/days/ru/2026-11-25.json', '{"schemaVersion":1,"da');
    await runSync(device);
    expect(await readCachedVersion(device, '2026-11-25')).toBe(1);
  });
});

describe('two servers at different versions', () => {
  it('do not downgrade a cached day', async () => {
    const device = createFakeServiceDependencies({ days: WEEK });
    device.servers.europe.publishDays([createDayFixture({ date: TODAY, version: 2 })]);
    await runSync(device);
    device.servers.europe.isFailing = true;
    await runSync(device);
    expect(await readCachedVersion(device, TODAY)).toBe(2);
  });

  it('yield the days of the newer one when the faster one is known to be behind', async () => {
    const device = createFakeServiceDependencies({ days: WEEK });
    const { europe, russia } = device.servers;
    russia.publishDays([createDayFixture({ date: TODAY, version: 2 })]);
    europe.isFailing = true;
    await runSync(device);
    europe.isFailing = false;
    russia.publishDays([createDayFixture({ date: TODAY, version: 3 })]);
    await runSync(device);
    expect(await readCachedVersion(device, TODAY)).toBe(3);
  });
});

describe('the result', () => {
  it('counts downloaded, current, unpublished and failed days', async () => {
    const device = await createSyncedDevice();
    device.publishDays(createDayRangeFixture('2026-11-29', '2026-12-01'));
    failRequests(device, /2026-11-30/);
    expect(await runSync(device)).toEqual({
      outcome: 'completed',
      totalCount: 61,
      completedCount: 61,
      downloadedCount: 2,
      currentCount: 7,
      unpublishedCount: 51,
      failedCount: 1,
    });
  });

  it('is offline when no server answers', async () => {
    const device = await createSyncedDevice();
    device.setOffline(true);
    expect(await runSync(device)).toMatchObject({ outcome: 'offline', completedCount: 0 });
  });

  it('counts a day that a full disk rejects as failed', async () => {
    const device = createFakeServiceDependencies({ days: WEEK });
    device.fileStore.isDiskFull = true;
    expect(await runSync(device)).toMatchObject({ downloadedCount: 0, failedCount: 7 });
  });

  it('fails the remaining days without requesting each when the servers stop answering', async () => {
    const device = createFakeServiceDependencies({ days: createDayRangeFixture(TODAY, '2027-01-21') });
    failRequests(device, /days/);
    expect(await runSync(device)).toMatchObject({ failedCount: 61 });
    expect(device.takeRequests()).not.toContain('ru/days/2026-12-01');
  });
});

describe('the background sync', () => {
  it('uses the stored edition and server', async () => {
    const device = createFakeServiceDependencies({
      days: [createDayFixture({ edition: 'ro', date: TODAY })],
      settings: { edition: 'ro', server: 'russia', welcomeDone: true },
    });
    await runBackgroundSync(createServices(device));
    expect(device.servers.russia.requests).toEqual(['ro/manifest', 'ro/days/2026-11-22']);
  });

  it('does not run before Welcome is completed', async () => {
    expect(await runBackgroundSync(createServices(createFakeServiceDependencies()))).toBeNull();
  });
});
