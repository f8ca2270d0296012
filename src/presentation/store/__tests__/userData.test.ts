import { FakeFileStore } from '../../../../test/fakes/FakeFileStore';
import { listDates } from '../../../core/date/isoDate';
import { createAppStore } from '../createAppStore';
import { getReadingPosition, saveReadingPosition } from '../readingPositionsSlice';
import { selectSettings } from '../settingsSlice';
import { updateSettings } from '../settingsThunks';
import { selectStorageProblem, storageProblemDismissed } from '../storageProblemsSlice';
import { createDevice, launchStore } from './launchStore';

const POSITION_ID = { edition: 'ru', dayDate: '2026-11-22', documentId: 'instructions' } as const;

describe('start-up', () => {
  it("reads today's day and nothing else of the cache", async () => {
    const device = createDevice();
    await launchStore(device);
    const fileStore = device.fileStore.clone();
    await createAppStore({ ...device, fileStore });
    expect(fileStore.steps.filter((step) => step.includes('cache'))).toEqual([
      'read cache/days/ru/2026-11-22.json',
    ]);
  });

  it('completes and reports the problem when no file can be read', async () => {
    const device = createDevice();
    device.fileStore.interruptAfter(0);
    expect(selectStorageProblem((await createAppStore(device)).getState())).toBe('readFailed');
  });

  it('queues each kind of problem once', async () => {
    const fileStore = new FakeFileStore({
      'settings.json': '{"schemaVersion":2}',
      'orderChoices.json': '{',
      'readingPositions.json': '{',
    });
    const store = await createAppStore({ ...createDevice(), fileStore });
    expect(store.getState().storageProblems).toEqual(['newerFormat', 'corruptFilePreserved']);
    store.dispatch(storageProblemDismissed());
    expect(selectStorageProblem(store.getState())).toBe('corruptFilePreserved');
  });
});

describe('settings', () => {
  it('follow the device locale on a new install', async () => {
    const store = await createAppStore(createDevice({ settings: undefined, deviceLocale: 'ro-RO' }));
    expect(selectSettings(store.getState())).toMatchObject({
      language: 'ro',
      edition: 'ro',
      welcomeDone: false,
    });
  });

  it('apply before they are written', async () => {
    const store = await createAppStore(createDevice());
    void store.dispatch(updateSettings({ theme: 'church' }));
    expect(selectSettings(store.getState()).theme).toBe('church');
  });

  it('retain each of several rapid changes after a restart', async () => {
    const device = createDevice();
    const store = await createAppStore(device);
    void store.dispatch(updateSettings({ theme: 'church', textScale: 110 }));
    await store.dispatch(updateSettings({ textScale: 120 }));
    expect((await createAppStore(device)).getState().settings).toMatchObject({
      theme: 'church',
      textScale: 120,
    });
  });

  it('report a failed save', async () => {
    const device = createDevice();
    const store = await createAppStore(device);
    device.fileStore.isDiskFull = true;
    await store.dispatch(updateSettings({ theme: 'dark' }));
    expect(selectStorageProblem(store.getState())).toBe('saveFailed');
  });

  it('write a failed change with the next one', async () => {
    const device = createDevice();
    const store = await createAppStore(device);
    device.fileStore.failAfter(1);
    await store.dispatch(updateSettings({ theme: 'dark' }));
    await store.dispatch(updateSettings({ textScale: 120 }));
    expect((await createAppStore(device)).getState().settings).toMatchObject({
      theme: 'dark',
      textScale: 120,
    });
  });

  it('are not replaced by the defaults after a failed read', async () => {
    const device = createDevice({ settings: { theme: 'church' } });
    device.fileStore.failAfter(0);
    const store = await createAppStore(device);
    expect(store.getState().settings.theme).toBe('light');
    await store.dispatch(updateSettings({ textScale: 120 }));
    expect((await createAppStore(device)).getState().settings.theme).toBe('church');
  });
});

describe('reading positions', () => {
  it('merge their fields and survive a restart', async () => {
    const device = createDevice();
    const store = await createAppStore(device);
    await store.dispatch(saveReadingPosition({ ...POSITION_ID, scrollOffset: 640 }));
    await store.dispatch(saveReadingPosition({ ...POSITION_ID, lecternPage: 3 }));
    const position = (await createAppStore(device)).dispatch(getReadingPosition(POSITION_ID));
    expect(position).toMatchObject({ scrollOffset: 640, lecternPage: 3 });
  });

  it.each([{ edition: 'ro' }, { dayDate: '2026-11-23' }, { documentId: 'provisional' }] as const)(
    'are separate for %j',
    async (difference) => {
      const store = await createAppStore(createDevice());
      await store.dispatch(saveReadingPosition({ ...POSITION_ID, lecternPage: 3 }));
      expect(store.dispatch(getReadingPosition({ ...POSITION_ID, ...difference }))).toBeNull();
    },
  );

  it('report a full disk once, not on every page turn', async () => {
    const device = createDevice();
    const store = await createAppStore(device);
    device.fileStore.isDiskFull = true;
    await store.dispatch(saveReadingPosition({ ...POSITION_ID, lecternPage: 1 }));
    expect(selectStorageProblem(store.getState())).toBe('saveFailed');

    store.dispatch(storageProblemDismissed());
    await store.dispatch(saveReadingPosition({ ...POSITION_ID, lecternPage: 2 }));
    expect(selectStorageProblem(store.getState())).toBeNull();
  });

  it('are limited to the 200 most recent', async () => {
    const device = createDevice();
    const store = await createAppStore(device);
    const dates = listDates('2026-01-01', '2026-12-31').slice(0, 201);
    for (const dayDate of dates) {
      device.setCurrentTime(`${dayDate}T10:00`);
      await store.dispatch(saveReadingPosition({ ...POSITION_ID, dayDate }));
    }
    const { readingPositions } = (await createAppStore(device)).getState();
    expect(
      Object.values(readingPositions)
        .map(({ dayDate }) => dayDate)
        .sort(),
    ).toEqual(dates.slice(1));
  });
});
