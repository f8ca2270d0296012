import fs from 'node:fs/promises';
import path from 'node:path';

import lockfile from 'proper-lockfile';

import { hasErrorCode } from '../hasErrorCode';

/** The holder renews its lock every second; the lock of a killed process is stale after 5 s. */
const LOCK_TIMING = { update: 1000, stale: 5000 };
/** 8 s in total, which is longer than a stale lock can last. */
const LOCK_RETRIES = { retries: 32, factor: 1, minTimeout: 250 };

/** Runs `task` as the only writer of `stateDirectory`. Losing the lock ends the process with an exception. */
export async function runWithLock<Result>(
  stateDirectory: string,
  task: () => Promise<Result>,
): Promise<Result> {
  await fs.mkdir(stateDirectory, { recursive: true });
  const lockfilePath = path.join(stateDirectory, 'lock');
  const releaseLock = await lockfile
    .lock(stateDirectory, { ...LOCK_TIMING, retries: LOCK_RETRIES, lockfilePath })
    .catch((error: unknown) => {
      if (!hasErrorCode(error, 'ELOCKED')) throw error;
      throw new Error(`another publisher is running and holds the lock ${lockfilePath}`);
    });
  try {
    return await task();
  } finally {
    await releaseLock();
  }
}
