import type { FakeFileStore } from './FakeFileStore';

/** Runs `operation` once for each of its steps failing and once for each being interrupted, and returns the files left. */
export async function listFaultedFileStores(
  initialFileStore: FakeFileStore,
  operation: (fileStore: FakeFileStore) => Promise<unknown>,
): Promise<FakeFileStore[]> {
  const completedFileStore = initialFileStore.clone();
  await operation(completedFileStore);

  const faultedFileStores: FakeFileStore[] = [];
  for (const stepIndex of completedFileStore.steps.keys()) {
    for (const faultMethod of ['failAfter', 'interruptAfter'] as const) {
      const fileStore = initialFileStore.clone();
      fileStore[faultMethod](stepIndex);
      await Promise.allSettled([operation(fileStore)]);
      faultedFileStores.push(fileStore.clone());
    }
  }
  return faultedFileStores;
}
