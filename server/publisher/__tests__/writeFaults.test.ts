import { appendFileSync, rmSync, writeFileSync } from 'node:fs';
import fs from 'node:fs/promises';

import { FakeReplySource } from '../../../test/server/fakeReplySource';
import { setUpTemporaryOutput } from '../../../test/server/temporaryOutput';

const CORRECTED_DATE = '2026-11-22';
const NEW_DATE = '2026-11-23';
const MUTATING_OPERATIONS = ['mkdir', 'writeFile', 'appendFile', 'rename', 'rm'] as const;
const output = setUpTemporaryOutput();

type OperationName = (typeof MUTATING_OPERATIONS)[number];
type FaultPredicate = (stepIndex: number) => boolean;

/** Fails the selected file operations with ENOSPC. A failing write first stores half of its data. */
function injectFaults(shouldFail: FaultPredicate): { stepCount: number } {
  const counter = { stepCount: 0 };
  const operations = fs as Record<OperationName, (...parameters: unknown[]) => Promise<unknown>>;
  for (const name of MUTATING_OPERATIONS) {
    const realOperation = operations[name];
    jest.spyOn(operations, name).mockImplementation((...parameters) => {
      if (!shouldFail(counter.stepCount++)) return realOperation(...parameters);
      const [filePath, text] = parameters as [string, string];
      if (name === 'writeFile') writeFileSync(filePath, text.slice(0, text.length / 2));
      if (name === 'appendFile') appendFileSync(filePath, text.slice(0, text.length / 2));
      return Promise.reject(Object.assign(new Error('ENOSPC: no space left on device'), { code: 'ENOSPC' }));
    });
  }
  return counter;
}

/** Publishes one day into an empty directory, and returns a source with its correction and a new day. */
async function prepareUpdate(): Promise<FakeReplySource> {
  rmSync(output.outputDirectory, { recursive: true });
  const source = new FakeReplySource(output);
  source.addReplies([CORRECTED_DATE]);
  await source.publishRange(CORRECTED_DATE);
  source.addReplies([CORRECTED_DATE, NEW_DATE], 'вторая редакция');
  return source;
}

async function countUpdateSteps(): Promise<number> {
  const source = await prepareUpdate();
  const counter = injectFaults(() => false);
  await source.publishRange(CORRECTED_DATE, NEW_DATE);
  jest.restoreAllMocks();
  return counter.stepCount;
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['one failed operation', (stepIndex: number, faultIndex: number) => stepIndex === faultIndex],
  ['an interruption or a full disk', (stepIndex: number, faultIndex: number) => stepIndex >= faultIndex],
])('%s at each step of an update', (_description, shouldFail) => {
  async function verifyEachFault(verify: (source: FakeReplySource) => void | Promise<void>): Promise<void> {
    const stepCount = await countUpdateSteps();
    expect(stepCount).toBeGreaterThan(15);
    for (let faultIndex = 0; faultIndex < stepCount; faultIndex += 1) {
      const source = await prepareUpdate();
      injectFaults((stepIndex) => shouldFail(stepIndex, faultIndex));
      await expect(source.publishRange(CORRECTED_DATE, NEW_DATE)).rejects.toThrow(/ENOSPC|cannot write/);
      jest.restoreAllMocks();
      await verify(source);
    }
  }

  it('leaves the published day and its reply complete', async () => {
    await verifyEachFault(() => {
      expect(output.readBodyHtml(CORRECTED_DATE)).toContain('редакция');
      expect(JSON.parse(output.readText(`.publisher/ru/replies/${CORRECTED_DATE}.json`))).toHaveProperty(
        'content',
      );
    });
  });

  it('leaves no manifest that announces an unwritten version', async () => {
    await verifyEachFault(() => {
      for (const [date, version] of Object.entries(output.readManifest().dayVersions)) {
        expect(output.readDay(date).version).toBeGreaterThanOrEqual(version);
      }
    });
  });

  it('is repaired by the next run', async () => {
    await verifyEachFault(async (source) => {
      await source.publishRange(CORRECTED_DATE, NEW_DATE);
      expect(output.readBodyHtml(CORRECTED_DATE)).toContain('вторая редакция');
      expect(output.readManifest().dayVersions).toEqual({
        [CORRECTED_DATE]: output.readDay(CORRECTED_DATE).version,
        [NEW_DATE]: output.readDay(NEW_DATE).version,
      });
    });
  });
});

it('requests no further date when the disk is full', async () => {
  const source = await prepareUpdate();
  injectFaults(() => source.requestedDates.length > 0);
  await expect(source.publishRange(CORRECTED_DATE, NEW_DATE)).rejects.toThrow('cannot write');
  expect(source.requestedDates).toEqual([CORRECTED_DATE]);
});
