import { createFakeServiceDependencies } from '../../../../test/fakes/createFakeServiceDependencies';
import type {
  FakeServiceDependencies,
  FakeServiceOptions,
} from '../../../../test/fakes/createFakeServiceDependencies';
import { createDayRangeFixture } from '../../../../test/fixtures/createDayRangeFixture';
import { createAppStore } from '../createAppStore';
import type { AppStore } from '../createAppStore';
import { syncDays } from '../syncThunks';

/** A device on 2026-11-22, after Welcome, whose servers have both editions from that day to 2026-11-30. */
export function createDevice(options: FakeServiceOptions = {}): FakeServiceDependencies {
  const days = [
    ...createDayRangeFixture('2026-11-22', '2026-11-30'),
    ...createDayRangeFixture('2026-11-22', '2026-11-30', { edition: 'ro' }),
  ];
  return createFakeServiceDependencies({ days, settings: { welcomeDone: true }, ...options });
}

/** Resolves when all work that waits for neither a timer nor a suspended request has finished. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Creates the store and completes the launch sync. */
export async function launchStore(device: FakeServiceDependencies): Promise<AppStore> {
  const store = await createAppStore(device);
  await store.dispatch(syncDays());
  return store;
}
