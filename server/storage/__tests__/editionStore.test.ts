import { mkdirSync, rmSync, writeFileSync } from 'node:fs';

import { listDates } from '../../../src/core/date/isoDate';
import { createDayFixture } from '../../../test/fixtures/createDayFixture';
import { setUpTemporaryOutput } from '../../../test/server/temporaryOutput';
import { EditionStore } from '../editionStore';

const DATE = '2026-11-22';
const output = setUpTemporaryOutput();

function setUnixSeconds(seconds: number): void {
  jest.spyOn(Date, 'now').mockReturnValue(seconds * 1000);
}

/** Each call stands for a new process. */
function openStore(): EditionStore {
  const store = new EditionStore(output.outputDirectory, 'ru');
  mkdirSync(store.stateDirectory, { recursive: true });
  return store;
}

async function publishDays(dates: string[], feastTitle = 'Память'): Promise<void> {
  const store = openStore();
  for (const date of dates) await store.writeDay(createDayFixture({ date, feastTitle }));
  await store.writeManifest();
}

beforeEach(() => setUnixSeconds(1000));
afterEach(() => jest.restoreAllMocks());

describe('day version', () => {
  it('stays when the content is unchanged', async () => {
    await publishDays([DATE]);
    setUnixSeconds(2000);
    await publishDays([DATE]);
    expect(output.readDay(DATE).version).toBe(1000);
  });

  it.each([
    [2000, 2000],
    [1000, 1001],
    [500, 1001],
  ])('changes from 1000 at Unix time %i to %i', async (unixSeconds, expectedVersion) => {
    await publishDays([DATE]);
    setUnixSeconds(unixSeconds);
    await publishDays([DATE], 'Исправлено');
    expect(output.readDay(DATE).version).toBe(expectedVersion);
  });

  it('increases when a corrupt day file is replaced', async () => {
    await publishDays([DATE]);
    writeFileSync(output.getPath(`v1/ru/days/${DATE}.json`), '{"edition":');
    setUnixSeconds(2000);
    await publishDays([DATE]);
    expect(output.readDay(DATE).version).toBe(2000);
  });
});

describe('manifest', () => {
  it('gives the published range and the version of each day', async () => {
    await publishDays(['2026-11-22', '2024-01-07']);
    expect(output.readManifest()).toEqual({
      edition: 'ru',
      firstDate: '2024-01-07',
      lastDate: '2026-11-22',
      version: 1000,
      dayVersions: { '2024-01-07': 1000, '2026-11-22': 1000 },
    });
  });

  it('lists only the last 120 dates', async () => {
    await publishDays(listDates('2026-09-01', '2026-12-31'));
    expect(Object.keys(output.readManifest().dayVersions)).toEqual(listDates('2026-09-03', '2026-12-31'));
  });

  it('retains its version when no day changed', async () => {
    await publishDays([DATE]);
    setUnixSeconds(2000);
    await publishDays([DATE]);
    expect(output.readManifest().version).toBe(1000);
  });

  it('gets a new version after an interrupted run changed a day that it does not list', async () => {
    await publishDays(listDates('2026-09-01', '2026-12-31'));
    setUnixSeconds(2000);
    await openStore().writeDay(createDayFixture({ date: '2026-09-01', feastTitle: 'Исправлено' }));
    await openStore().writeManifest();
    expect(output.readManifest().version).toBe(2000);
  });

  it.each([
    ['missing', (filePath: string) => rmSync(filePath)],
    ['corrupt', (filePath: string) => writeFileSync(filePath, '\0\0\0')],
  ])('is rebuilt when %s', async (_description, damageFile) => {
    await publishDays([DATE]);
    damageFile(output.getPath('v1/ru/manifest.json'));
    await openStore().writeManifest();
    expect(output.readManifest().dayVersions).toEqual({ [DATE]: 1000 });
  });
});
