import fc from 'fast-check';
import { z } from 'zod';

import { FakeFileStore } from '../../../../test/fakes/FakeFileStore';
import { listFaultedFileStores } from '../../../../test/fakes/listFaultedFileStores';
import { NewerSchemaError } from '../jsonFile';
import type { StorageProblem } from '../storageProblem';
import { createUserFile } from '../userFile';

const STORED_TEXT = '{"schemaVersion":1,"data":[1]}';
const NEWER_TEXT = '{"schemaVersion":2,"entries":{}}';

function openFile(fileStore: FakeFileStore) {
  const problems: StorageProblem[] = [];
  const file = createUserFile(
    {
      fileStore,
      getCurrentTime: () => new Date(1000),
      onStorageProblem: (problem) => problems.push(problem),
    },
    'list.json',
    z.array(z.int()),
  );
  const appendEntry = (entry: number) => file.update((entries) => [...(entries ?? []), entry]);
  return { file, problems, appendEntry };
}

describe('writing', () => {
  it('wraps the data in a version 1 envelope', async () => {
    const fileStore = new FakeFileStore();
    await openFile(fileStore).appendEntry(1);
    expect(fileStore.files.get('list.json')).toBe(STORED_TEXT);
  });

  it('queues concurrent updates, also those of another instance', async () => {
    const fileStore = new FakeFileStore();
    await Promise.all([1, 2, 3].map((entry) => openFile(fileStore).appendEntry(entry)));
    expect(await openFile(fileStore).file.read()).toEqual([1, 2, 3]);
  });

  it('leaves the previous content after a fault at any step', async () => {
    const initialFileStore = new FakeFileStore({
      'list.json': STORED_TEXT,
      'list.json.bak': '{"schemaVersion":1,"data":[]}',
    });
    const fileStores = await listFaultedFileStores(initialFileStore, (fileStore) =>
      openFile(fileStore).appendEntry(2),
    );
    const contents = await Promise.all(fileStores.map((fileStore) => openFile(fileStore).file.read()));
    expect(new Set(contents.map(String))).toEqual(new Set(['1']));
  });

  it('retains exactly the completed updates across repeated interruptions', async () => {
    const property = fc.asyncProperty(fc.array(fc.nat(10)), async (stepCounts) => {
      let fileStore = new FakeFileStore({ 'list.json': STORED_TEXT });
      let expectedEntries = [1];
      for (const stepCount of stepCounts) {
        fileStore.interruptAfter(stepCount);
        const [result] = await Promise.allSettled([openFile(fileStore).appendEntry(stepCount)]);
        if (result.status === 'fulfilled') expectedEntries = [...expectedEntries, stepCount];
        fileStore = fileStore.clone();
      }
      expect(await openFile(fileStore).file.read()).toEqual(expectedEntries);
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('reports a full disk and retains the previous content', async () => {
    const fileStore = new FakeFileStore({ 'list.json': STORED_TEXT });
    fileStore.isDiskFull = true;
    const { file, problems, appendEntry } = openFile(fileStore);
    await expect(appendEntry(2)).rejects.toThrow('no space left');
    expect(problems).toEqual(['saveFailed']);
    expect(await file.read()).toEqual([1]);
  });

  it('does not mistake a failed read for an empty file', async () => {
    const fileStore = new FakeFileStore({ 'list.json': STORED_TEXT });
    fileStore.failAfter(0);
    await expect(openFile(fileStore).appendEntry(2)).rejects.toThrow('injected fault');
    expect(Object.fromEntries(fileStore.files)).toEqual({ 'list.json': STORED_TEXT });
  });

  it('rejects data that it could not read back', async () => {
    const { file, appendEntry } = openFile(new FakeFileStore({ 'list.json': STORED_TEXT }));
    await expect(appendEntry(NaN)).rejects.toThrow('NaN');
    expect(await file.read()).toEqual([1]);
  });
});

describe('a corrupt file', () => {
  it.each(['', '{"schemaVersion":1,"da', '[1]', 'null', '{"schemaVersion":1,"data":["a"]}'])(
    'with content %j is preserved and reported',
    async (text) => {
      const fileStore = new FakeFileStore({ 'list.json': text });
      const { problems, appendEntry } = openFile(fileStore);
      await appendEntry(2);
      expect(fileStore.files.get('list.json.corrupt-1000')).toBe(text);
      expect(problems).toEqual(['corruptFilePreserved']);
    },
  );

  it('is replaced by its backup', async () => {
    const fileStore = new FakeFileStore({ 'list.json': '{', 'list.json.bak': STORED_TEXT });
    expect(await openFile(fileStore).file.read()).toEqual([1]);
  });

  it('does not replace an earlier preserved file', async () => {
    const fileStore = new FakeFileStore({ 'list.json': 'second', 'list.json.corrupt-1000': 'first' });
    await openFile(fileStore).file.read();
    expect([...fileStore.files.values()]).toEqual(['first', 'second']);
  });

  it('survives a fault at any step of the next write', async () => {
    const initialFileStore = new FakeFileStore({ 'list.json': 'corrupt' });
    const fileStores = await listFaultedFileStores(initialFileStore, (fileStore) =>
      openFile(fileStore).appendEntry(2),
    );
    for (const { files } of fileStores) expect([...files.values()]).toContain('corrupt');
  });
});

describe('a file with a newer schema', () => {
  it('is reported when read', async () => {
    const { file, problems } = openFile(new FakeFileStore({ 'list.json': NEWER_TEXT }));
    await expect(file.read()).rejects.toThrow(NewerSchemaError);
    expect(problems).toEqual(['newerFormat']);
  });

  it('is never overwritten', async () => {
    const fileStore = new FakeFileStore({ 'list.json': NEWER_TEXT });
    await expect(openFile(fileStore).appendEntry(2)).rejects.toThrow(NewerSchemaError);
    expect(Object.fromEntries(fileStore.files)).toEqual({ 'list.json': NEWER_TEXT });
  });
});
