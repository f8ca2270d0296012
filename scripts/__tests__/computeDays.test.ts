import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { dayEntrySchema } from '../../src/core/day/dayEntry';
import { applyOrder } from '../../src/core/day/orders';

function listNodeArguments(flags: string): string[] {
  return ['--import', 'tsx', path.join(__dirname, '../computeDays.ts'), ...flags.split(' ')];
}

function runComputeDays(flags: string) {
  return spawnSync(process.execPath, listNodeArguments(flags), { encoding: 'utf8' });
}

function readDays(flags: string) {
  return dayEntrySchema.array().parse(JSON.parse(runComputeDays(flags).stdout));
}

describe('compute:days', () => {
  it('prints each day of the range without instructions', () => {
    expect(readDays('--edition ru --from 2026-12-31 --to 2027-01-01')).toMatchObject([
      { date: '2026-12-31', sections: [], orders: null },
      { date: '2027-01-01', sections: [], orders: null },
    ]);
  });

  it('adds sections with --with-instructions', () => {
    const days = readDays('--edition ru --from 2026-11-13 --to 2026-11-13 --with-instructions');
    expect(days.flatMap((day) => applyOrder(day, null).sections).flatMap(({ kinds }) => kinds)).toContain(
      'liturgy',
    );
  });

  it('exits 0 when the reader closes the pipe early', async () => {
    const child = spawn(
      process.execPath,
      listNodeArguments('--edition ru --from 2026-01-01 --to 2030-12-31'),
    );
    child.stdout.destroy();
    await once(child, 'exit');
    expect(child.exitCode).toBe(0);
  });

  it.each([
    ['--edition gr --from 2026-01-01 --to 2026-01-01', 'Allowed choices are ru, ro'],
    ['--edition ru --from 2026-02-30 --to 2026-03-01', 'Expected an existing civil date'],
    ['--edition ru --from 2026-01-02 --to 2026-01-01', 'must not be later than'],
    ['--edition ru', '--from and --to are required'],
  ])('exits 2 and prints the cause for %s', (flags, expectedCause) => {
    const { status, stdout, stderr } = runComputeDays(flags);
    expect({ status, stdout }).toEqual({ status: 2, stdout: '' });
    expect(stderr).toContain(expectedCause);
  });
});
