import { createFakeServiceDependencies } from '../../../../test/fakes/createFakeServiceDependencies';
import { FakeFileStore } from '../../../../test/fakes/FakeFileStore';
import { listFaultedFileStores } from '../../../../test/fakes/listFaultedFileStores';
import { createMySaintFixture, createMySaintsFiles } from '../../../../test/fixtures/createMySaintFixture';
import { createAppStore } from '../createAppStore';
import { deleteMySaint, saveMySaint, selectAreMySaintsLoaded, selectMySaints } from '../mySaintsSlice';
import { selectStorageProblem } from '../storageProblemsSlice';

const storedEntry = createMySaintFixture(1);
const newEntry = createMySaintFixture(2);

function createFileStore(): FakeFileStore {
  return new FakeFileStore(createMySaintsFiles([storedEntry]));
}

function launchStore(fileStore: FakeFileStore) {
  return createAppStore(createFakeServiceDependencies({ fileStore }));
}

async function readLabelsAfterRelaunch(fileStore: FakeFileStore): Promise<string[]> {
  const store = await launchStore(fileStore.clone());
  return selectMySaints(store.getState()).map(({ personLabel }) => personLabel);
}

it('stores a new entry', async () => {
  const fileStore = createFileStore();
  await (await launchStore(fileStore)).dispatch(saveMySaint(newEntry));
  expect(await readLabelsAfterRelaunch(fileStore)).toEqual(['Коля 1', 'Коля 2']);
});

it('applies both of two concurrent changes', async () => {
  const fileStore = createFileStore();
  const store = await launchStore(fileStore);
  await Promise.all([store.dispatch(saveMySaint(newEntry)), store.dispatch(deleteMySaint(storedEntry.id))]);
  expect(await readLabelsAfterRelaunch(fileStore)).toEqual(['Коля 2']);
});

it('stores a draft once when it is saved twice', async () => {
  const fileStore = createFileStore();
  const store = await launchStore(fileStore);
  await Promise.all([store.dispatch(saveMySaint(newEntry)), store.dispatch(saveMySaint(newEntry))]);
  expect(await readLabelsAfterRelaunch(fileStore)).toEqual(['Коля 1', 'Коля 2']);
});

it('loses no entry when any step of a save fails or is interrupted', async () => {
  const fileStores = await listFaultedFileStores(createFileStore(), async (fileStore) =>
    (await launchStore(fileStore)).dispatch(saveMySaint(newEntry)),
  );
  const labelLists = await Promise.all(fileStores.map(readLabelsAfterRelaunch));
  expect(new Set(labelLists.map(([firstLabel]) => firstLabel))).toEqual(new Set(['Коля 1']));
});

describe.each([
  ['save', () => saveMySaint(newEntry)],
  ['deletion', () => deleteMySaint(storedEntry.id)],
])('a %s on a full disk', (_description, createThunk) => {
  async function dispatchOnFullDisk() {
    const fileStore = createFileStore();
    const store = await launchStore(fileStore);
    fileStore.isDiskFull = true;
    return { isStored: await store.dispatch(createThunk()), state: store.getState() };
  }

  it('is reported to the caller and the user', async () => {
    const { isStored, state } = await dispatchOnFullDisk();
    expect([isStored, selectStorageProblem(state)]).toEqual([false, 'saveFailed']);
  });

  it('leaves the displayed entries unchanged', async () => {
    expect(selectMySaints((await dispatchOnFullDisk()).state)).toEqual([storedEntry]);
  });
});

it('does not present a file of a newer release as an empty list', async () => {
  const store = await launchStore(new FakeFileStore({ 'mySaints.json': '{"schemaVersion":2,"data":[]}' }));
  expect(selectAreMySaintsLoaded(store.getState())).toBe(false);
});
