import { createDayFixture } from '../../../../test/fixtures/createDayFixture';
import { createAppStore } from '../createAppStore';
import { selectDisplayedDay, selectDisplayedDayStatus } from '../daySelectors';
import { selectDownload } from '../downloadsSlice';
import { chooseOrder } from '../orderChoicesSlice';
import { selectServerStatus } from '../serverSlice';
import { updateSettings } from '../settingsThunks';
import { loadMonthSummaries } from '../summariesSlice';
import { cancelDownload, clearCache, readCacheStatistics, startDownload } from '../syncThunks';
import { createDevice, flushPromises, launchStore } from './launchStore';

/** Three days are downloaded, four are requested, and two are still queued. */
async function startSuspendedDownload() {
  const device = createDevice();
  const resumeRequests = device.servers.europe.suspendRequests(/ru\/days\/2026-11-2[5-9]/);
  const store = await createAppStore(device);
  void store.dispatch(startDownload());
  await flushPromises();
  device.takeRequests();

  async function resumeDownload(): Promise<void> {
    resumeRequests();
    await flushPromises();
  }

  return { device, store, resumeDownload };
}

describe('the launch sync', () => {
  it('makes one manifest request when nothing is new', async () => {
    const device = createDevice();
    await launchStore(device);
    device.takeRequests();
    await launchStore(device);
    expect(device.takeRequests()).toEqual(['ru/manifest']);
  });

  it('makes one manifest request when today is still unpublished', async () => {
    const device = createDevice({ currentTime: '2026-12-05T10:00' });
    await launchStore(device);
    device.takeRequests();
    await launchStore(device);
    expect(device.takeRequests()).toEqual(['ru/manifest']);
  });

  it('requests the displayed day before the manifest on a new install', async () => {
    const device = createDevice();
    await launchStore(device);
    expect(device.takeRequests().slice(0, 3)).toEqual([
      'ru/days/2026-11-22',
      'ru/manifest',
      'ru/days/2026-11-23',
    ]);
  });

  it('waits until Welcome is completed', async () => {
    const device = createDevice({ settings: { welcomeDone: false } });
    const store = await launchStore(device);
    expect(device.servers.europe.requests).toEqual([]);

    await store.dispatch(updateSettings({ welcomeDone: true }));
    await flushPromises();
    expect(selectDisplayedDayStatus(store.getState())).toBe('ready');
  });
});

describe('the server status', () => {
  it('is unreachable when both servers fail', async () => {
    const device = createDevice();
    device.setOffline(true);
    expect(selectServerStatus((await launchStore(device)).getState())).toBe('unreachable');
  });

  it('follows a change of server', async () => {
    const store = await launchStore(createDevice());
    await store.dispatch(updateSettings({ server: 'russia' }));
    await flushPromises();
    expect(store.getState()).toMatchObject({
      server: { status: 'russia' },
      settings: { activeServer: 'russia' },
    });
  });
});

describe('a download', () => {
  it('reports progress, then its result', async () => {
    const { store, resumeDownload } = await startSuspendedDownload();
    expect(selectDownload(store.getState())).toMatchObject({
      status: 'running',
      progress: { completedCount: 3 },
    });
    await resumeDownload();
    expect(selectDownload(store.getState())).toMatchObject({
      result: { outcome: 'completed', downloadedCount: 9, unpublishedCount: 52 },
    });
  });

  it('is cancelled without waiting for pending requests', async () => {
    const { store, resumeDownload } = await startSuspendedDownload();
    store.dispatch(cancelDownload());
    await flushPromises();
    expect(selectDownload(store.getState())).toMatchObject({
      result: { outcome: 'cancelled', downloadedCount: 3 },
    });
    await resumeDownload();
  });

  it('sends no request after it is cancelled', async () => {
    const { device, store, resumeDownload } = await startSuspendedDownload();
    store.dispatch(cancelDownload());
    await resumeDownload();
    expect(device.takeRequests()).toEqual([]);
  });

  it('leaves no result or day of its edition on screen after an edition switch', async () => {
    const { store, resumeDownload } = await startSuspendedDownload();
    await store.dispatch(updateSettings({ edition: 'ro' }));
    await resumeDownload();
    expect(selectDownload(store.getState())).toEqual({ status: 'idle' });
    expect(selectDisplayedDay(store.getState())).toMatchObject({ edition: 'ro', version: 1 });
  });
});

describe('clearing the cache', () => {
  it('leaves exactly the user files', async () => {
    const device = createDevice();
    const store = await launchStore(device);
    await store.dispatch(chooseOrder(createDayFixture(), 'B'));
    await store.dispatch(clearCache());
    expect([...device.fileStore.files.keys()].sort()).toEqual(['orderChoices.json', 'settings.json']);
  });

  it('discards the replies to a download that was running', async () => {
    const { store, resumeDownload } = await startSuspendedDownload();
    await store.dispatch(clearCache());
    await resumeDownload();
    expect(await store.dispatch(readCacheStatistics('ru'))).toMatchObject({ dayCount: 0 });
    expect(store.getState().summaries.ru).toEqual({});
  });

  it('leaves the displayed text on screen', async () => {
    const store = await launchStore(createDevice());
    await store.dispatch(clearCache());
    expect(selectDisplayedDayStatus(store.getState())).toBe('ready');
  });

  it('reports a failure', async () => {
    const device = createDevice();
    const store = await launchStore(device);
    device.fileStore.failAfter(2);
    expect(await store.dispatch(clearCache())).toBe(false);
  });
});

describe('month summaries', () => {
  it('include each day as it arrives', async () => {
    const { store, resumeDownload } = await startSuspendedDownload();
    expect(Object.keys(store.getState().summaries.ru['2026-11'] ?? {})).toEqual([
      '2026-11-22',
      '2026-11-23',
      '2026-11-24',
    ]);
    await resumeDownload();
  });

  it('are loaded from the cache after a restart', async () => {
    const device = createDevice();
    await launchStore(device);
    const store = await createAppStore(device);
    await store.dispatch(loadMonthSummaries('ru', '2026-11'));
    expect(store.getState().summaries.ru['2026-11']?.['2026-11-30']?.feastTitle).toBe(
      'Память дня 2026-11-30',
    );
  });
});
