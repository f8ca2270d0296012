import fc from 'fast-check';

import { createDayFixture, createOrderFixture } from '../../../../test/fixtures/createDayFixture';
import { createDayRangeFixture } from '../../../../test/fixtures/createDayRangeFixture';
import { listDates } from '../../../core/date/isoDate';
import { EDITIONS } from '../../../core/day/dayEntry';
import { createAppStore } from '../createAppStore';
import type { AppStore } from '../createAppStore';
import { selectDisplayedDay, selectDisplayedDayStatus } from '../daySelectors';
import { showDate, showProvisionalOrder } from '../dayThunks';
import { chooseOrder } from '../orderChoicesSlice';
import { updateSettings } from '../settingsThunks';
import { selectStorageProblem } from '../storageProblemsSlice';
import { startDownload, syncDays } from '../syncThunks';
import { createDevice, flushPromises, launchStore } from './launchStore';

function getDisplayedDay(store: AppStore) {
  return { ...selectDisplayedDay(store.getState()), status: selectDisplayedDayStatus(store.getState()) };
}

/** June 2026 precedes the 120 dates that this device's manifest lists. */
function createArchiveDevice() {
  return createDevice({ days: createDayRangeFixture('2026-06-01', '2026-11-23') });
}

describe('a day that is not cached', () => {
  it('has computed essentials while it loads', async () => {
    const store = await createAppStore(createDevice());
    expect(getDisplayedDay(store)).toMatchObject({
      status: 'loading',
      date: '2026-11-22',
      tone: 8,
      version: 0,
    });
  });

  it('is offline until a retry succeeds', async () => {
    const device = createDevice();
    device.setOffline(true);
    const store = await launchStore(device);
    expect(getDisplayedDay(store).status).toBe('offline');

    device.setOffline(false);
    const retry = store.dispatch(syncDays({ isRetry: true }));
    expect(getDisplayedDay(store).status).toBe('loading');
    await retry;
    expect(getDisplayedDay(store).status).toBe('ready');
  });

  it('is unpublished until a retry finds it', async () => {
    const device = createDevice();
    const store = await launchStore(device);
    await store.dispatch(showDate('2026-12-01'));
    expect(getDisplayedDay(store).status).toBe('unpublished');

    device.publishDays([createDayFixture({ date: '2026-12-01' })]);
    await store.dispatch(syncDays({ isRetry: true }));
    expect(getDisplayedDay(store).status).toBe('ready');
  });

  it.each([
    ['2026-11-22T20:00', 'unpublished'],
    ['2026-11-24T10:00', 'offline'],
  ])(
    'after the last date of the cached manifest, without a connection at %s, is %s',
    async (time, expectedStatus) => {
      const device = createDevice();
      const store = await launchStore(device);
      device.setOffline(true);
      device.setCurrentTime(time);
      await store.dispatch(showDate('2026-12-01'));
      expect(getDisplayedDay(store).status).toBe(expectedStatus);
    },
  );

  it('is unpublished outside the Romanian range, even without a connection', async () => {
    const device = createDevice({ settings: { edition: 'ro', welcomeDone: true } });
    device.setOffline(true);
    const store = await launchStore(device);
    await store.dispatch(showDate('2027-01-05'));
    expect(selectDisplayedDayStatus(store.getState())).toBe('unpublished');
  });

  it('is downloaded when the manifest extends the Romanian range', async () => {
    const days = [createDayFixture({ edition: 'ro', date: '2027-03-01' })];
    const store = await launchStore(createDevice({ days, settings: { edition: 'ro', welcomeDone: true } }));
    await store.dispatch(showDate('2027-03-01'));
    expect(selectDisplayedDayStatus(store.getState())).toBe('ready');
  });

  it('is displayed, with a warning, when the disk is full', async () => {
    const device = createDevice();
    device.fileStore.isDiskFull = true;
    const store = await launchStore(device);
    expect(getDisplayedDay(store).status).toBe('ready');
    expect(selectStorageProblem(store.getState())).toBe('daySaveFailed');
  });

  it('has its linked days cached with it', async () => {
    const device = createArchiveDevice();
    const preambleHtml = '<p>См. <a data-date="2026-06-08">26 мая</a>.</p>';
    device.publishDays([createDayFixture({ date: '2026-06-01', preambleHtml })]);
    const store = await launchStore(device);
    await store.dispatch(showDate('2026-06-01'));
    await flushPromises();
    expect(device.fileStore.files.has('cache/days/ru/2026-06-08.json')).toBe(true);
  });
});

describe('a cached day', () => {
  it('is ready at the first render', async () => {
    const device = createDevice();
    await launchStore(device);
    expect(getDisplayedDay(await createAppStore(device)).status).toBe('ready');
  });

  it('is ready synchronously when it is tomorrow, without a connection', async () => {
    const device = createDevice();
    await launchStore(device);
    device.setOffline(true);
    const store = await launchStore(device);
    void store.dispatch(showDate('2026-11-23'));
    expect(getDisplayedDay(store)).toMatchObject({ status: 'ready', date: '2026-11-23' });
  });

  it('is the same object after a sync that finds nothing new', async () => {
    const store = await launchStore(createDevice());
    const day = selectDisplayedDay(store.getState());
    await store.dispatch(syncDays({ isRetry: true }));
    expect(selectDisplayedDay(store.getState())).toBe(day);
  });

  it('is replaced by a corrected version at launch', async () => {
    const device = createDevice();
    await launchStore(device);
    device.publishDays([createDayFixture({ date: '2026-11-22', version: 2 })]);
    expect(getDisplayedDay(await launchStore(device)).version).toBe(2);
  });

  it('is revalidated on opening when the manifest no longer lists it', async () => {
    const device = createArchiveDevice();
    await (await launchStore(device)).dispatch(showDate('2026-06-01'));
    device.publishDays([createDayFixture({ date: '2026-06-01', version: 2 })]);
    const store = await launchStore(device);
    await store.dispatch(showDate('2026-06-01'));
    expect(getDisplayedDay(store).version).toBe(2);
  });

  it('is not revalidated twice within an hour', async () => {
    const device = createArchiveDevice();
    const store = await launchStore(device);
    device.takeRequests();
    await store.dispatch(showDate('2026-06-01'));
    await store.dispatch(showDate('2026-06-01'));
    expect(device.takeRequests()).toEqual(['ru/days/2026-06-01']);
  });

  it('shows the chosen order after a restart', async () => {
    const orders = { A: createOrderFixture(), B: createOrderFixture({ colour: 'blue' }) };
    const day = createDayFixture({ hasOrders: true, defaultOrder: 'A', orders, sections: [] });
    const device = createDevice({ days: [day] });
    await (await launchStore(device)).dispatch(chooseOrder(day, 'B'));
    expect(getDisplayedDay(await createAppStore(device))).toMatchObject({ orderId: 'B', colour: 'blue' });
  });
});

describe('a provisional order', () => {
  async function launchWithProvisionalOrder() {
    const device = createDevice({ currentTime: '2026-12-01T10:00' });
    const store = await launchStore(device);
    store.dispatch(showProvisionalOrder());
    return { device, store };
  }

  it('is displayed on request', async () => {
    const { store } = await launchWithProvisionalOrder();
    expect(getDisplayedDay(store)).toMatchObject({ status: 'provisional', sourceType: 'generated' });
    expect(getDisplayedDay(store).sections).not.toEqual([]);
  });

  it('does not extend to the next date', async () => {
    const { store } = await launchWithProvisionalOrder();
    await store.dispatch(showDate('2026-12-02'));
    expect(getDisplayedDay(store)).toMatchObject({ status: 'unpublished', sections: [] });
  });

  it('is replaced when a download brings the published day', async () => {
    const { device, store } = await launchWithProvisionalOrder();
    device.publishDays([createDayFixture({ date: '2026-12-01' })]);
    await store.dispatch(startDownload());
    expect(getDisplayedDay(store)).toMatchObject({ status: 'ready', sourceType: 'official' });
  });

  it('does not pass its selected letter on to the published day', async () => {
    const { device, store } = await launchWithProvisionalOrder();
    await store.dispatch(chooseOrder(getDisplayedDay(store), 'B'));
    const orders = { A: createOrderFixture(), B: createOrderFixture() };
    device.publishDays([
      createDayFixture({ date: '2026-12-01', hasOrders: true, defaultOrder: 'A', orders, sections: [] }),
    ]);
    await store.dispatch(startDownload());
    expect(getDisplayedDay(store)).toMatchObject({ status: 'ready', orderId: 'A' });
  });
});

it('holds 12 days in memory, among them today and tomorrow', async () => {
  const store = await launchStore(createArchiveDevice());
  for (const date of listDates('2026-06-01', '2026-06-30')) await store.dispatch(showDate(date));
  const keys = Object.keys(store.getState().days.records);
  expect(keys).toHaveLength(12);
  expect(keys).toEqual(expect.arrayContaining(['ru/2026-11-22', 'ru/2026-11-23']));
});

it('shows the last selected date and edition in whatever order the replies arrive', async () => {
  const selection = fc.record({
    edition: fc.constantFrom(...EDITIONS),
    date: fc.constantFrom(...listDates('2026-11-22', '2026-11-30')),
  });
  const property = fc.asyncProperty(
    fc.scheduler(),
    fc.array(selection, { minLength: 2 }),
    async (scheduler, selections) => {
      const device = createDevice();
      for (const server of Object.values(device.servers)) {
        server.interceptRequest = () => scheduler.schedule(Promise.resolve());
      }
      const store = await createAppStore(device);
      for (const { edition, date } of selections) {
        void store.dispatch(updateSettings({ edition }));
        void store.dispatch(showDate(date));
        await flushPromises();
      }
      while (scheduler.count() > 0) {
        await scheduler.waitNext(1);
        await flushPromises();
      }
      expect(getDisplayedDay(store)).toMatchObject({ ...selections.at(-1), status: 'ready', version: 1 });
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 30 });
});
