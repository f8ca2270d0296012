import fs from 'node:fs/promises';
import path from 'node:path';

import type { z } from 'zod';

import { isIsoDate } from '../../src/core/date/isoDate';
import type { IsoDate } from '../../src/core/date/isoDate';
import { hasErrorCode } from '../hasErrorCode';

/** A rejection handler that maps ENOENT to null. */
export function ignoreMissingFile(error: unknown): null {
  if (hasErrorCode(error, 'ENOENT')) return null;
  throw error;
}

/** Null when the file is missing, is not JSON or does not match `schema`. */
export async function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Promise<Value | null> {
  const text = await fs.readFile(filePath, 'utf8').catch(ignoreMissingFile);
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** The dates of the `<date>.json` files in `directory`, in ascending order. */
export async function listFileDates(directory: string): Promise<IsoDate[]> {
  const fileNames = (await fs.readdir(directory).catch(ignoreMissingFile)) ?? [];
  return fileNames
    .map((fileName) => path.basename(fileName, '.json'))
    .filter(isIsoDate)
    .sort();
}

/**
 * Replaces `filePath` atomically. The caller holds the lock of `stateDirectory` and writes one file at a time,
 * so a single temporary file suffices and a killed process leaves nothing in the served tree.
 *
 * write-file-atomic is unsuitable: it ignores a short write, so a full disk would publish a truncated file.
 */
export async function writeJsonFile(filePath: string, value: unknown, stateDirectory: string): Promise<void> {
  const temporaryPath = path.join(stateDirectory, 'write.tmp');
  try {
    await fs.mkdir(path.dirname(filePath), { recursive: true });
    await fs.writeFile(temporaryPath, JSON.stringify(value), { flush: true });
    await fs.rename(temporaryPath, filePath);
  } catch (cause) {
    throw new Error(`cannot write ${filePath}`, { cause });
  }
}
