import { mkdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { setUpTemporaryOutput } from '../../../test/server/temporaryOutput';
import { runWithLock } from '../publisherLock';

const output = setUpTemporaryOutput();

function runEmptyTask(): Promise<string> {
  return runWithLock(output.outputDirectory, () => Promise.resolve('finished'));
}

it('runs two short tasks one after the other', async () => {
  const events: string[] = [];
  async function recordTask(): Promise<void> {
    events.push('start');
    await sleep(50);
    events.push('end');
  }
  await Promise.all([1, 2].map(() => runWithLock(output.outputDirectory, recordTask)));
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('rejects a second publisher while the first continues to run', async () => {
  await expect(runWithLock(output.outputDirectory, runEmptyTask)).rejects.toThrow(
    'another publisher is running',
  );
});

it('takes over the lock of a process that has just been killed', async () => {
  mkdirSync(output.getPath('lock'));
  expect(await runEmptyTask()).toBe('finished');
});

it('releases the lock when the task fails', async () => {
  await expect(runWithLock(output.outputDirectory, () => Promise.reject(new Error('EIO')))).rejects.toThrow();
  expect(await runEmptyTask()).toBe('finished');
});
