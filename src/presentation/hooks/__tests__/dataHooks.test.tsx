import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { Provider } from 'react-redux';

import { createFakeAppDependencies } from '../../../../test/fakes/createFakeAppDependencies';
import { createDevice } from '../../store/__tests__/launchStore';
import { createAppStore } from '../../store/createAppStore';
import { showDate } from '../../store/dayThunks';
import { clearCache, syncDays } from '../../store/syncThunks';
import { useAppLifecycle } from '../useAppLifecycle';
import { useCacheStatistics } from '../useCacheStatistics';
import { DependenciesContext } from '../useDependencies';
import { useDisplayedDay } from '../useDisplayedDay';
import { useMonthSummaries } from '../useMonthSummaries';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function emitAppState(appState: AppStateStatus): Promise<void> {
  const listener = jest.spyOn(AppState, 'addEventListener').mock.lastCall?.[1] as (
    state: AppStateStatus,
  ) => void;
  await act(() => listener(appState));
}

async function renderDataHook<Result>(useHook: () => Result) {
  const device = { ...createFakeAppDependencies(), ...createDevice({ currentTime: '2026-11-22T23:59' }) };
  const store = await createAppStore(device);

  function Providers({ children }: PropsWithChildren) {
    return (
      <DependenciesContext value={device}>
        <Provider store={store}>{children}</Provider>
      </DependenciesContext>
    );
  }

  const { result } = await renderHook(useHook, { wrapper: Providers });
  await advanceTimers(0);
  return { device, store, result };
}

describe('useAppLifecycle', () => {
  it('syncs at launch', async () => {
    const { device } = await renderDataHook(useAppLifecycle);
    expect(device.takeRequests()).toContain('ru/manifest');
  });

  it('updates today at midnight', async () => {
    const { device, store } = await renderDataHook(useAppLifecycle);
    device.setCurrentTime('2026-11-23T00:00:01');
    await advanceTimers(61_000);
    expect(store.getState().date).toMatchObject({ today: '2026-11-23', displayedDate: '2026-11-22' });
  });

  it('shows the new day on returning from the background', async () => {
    const { device, store } = await renderDataHook(useAppLifecycle);
    await emitAppState('background');
    device.setCurrentTime('2026-11-23T07:00');
    await emitAppState('active');
    expect(store.getState().date.displayedDate).toBe('2026-11-23');
  });
});

it('useDisplayedDay loads the day on retry', async () => {
  const { result } = await renderDataHook(useDisplayedDay);
  await act(() => result.current.retry());
  await advanceTimers(0);
  expect(result.current).toMatchObject({ status: 'ready', day: { feastTitle: 'Память дня 2026-11-22' } });
});

it('useMonthSummaries replaces computed summaries with downloaded ones', async () => {
  const { store, result } = await renderDataHook(() => useMonthSummaries('2026-11'));
  await act(() => store.dispatch(syncDays()));
  expect(result.current.slice(20, 22)).toMatchObject([
    { date: '2026-11-21', version: 0 },
    { date: '2026-11-22', version: 1 },
  ]);
});

it('useCacheStatistics follows the cache', async () => {
  const { store, result } = await renderDataHook(useCacheStatistics);
  await act(() => store.dispatch(syncDays()));
  await advanceTimers(250);
  expect(result.current?.dayCount).toBe(9);

  await act(() => store.dispatch(clearCache()));
  await advanceTimers(250);
  expect(result.current?.dayCount).toBe(0);
});

it('useCacheStatistics updates while days keep arriving', async () => {
  const { store, result } = await renderDataHook(useCacheStatistics);
  for (const date of ['2026-11-22', '2026-11-23']) {
    await act(() => store.dispatch(showDate(date)));
    await advanceTimers(200);
  }
  expect(result.current?.dayCount).toBe(2);
});
