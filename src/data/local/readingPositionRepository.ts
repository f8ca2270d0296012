import { z } from 'zod';

import { readingPositionSchema } from '../../core/day/readingPosition';
import type { ReadingPosition } from '../../core/day/readingPosition';
import { createRecordRepository } from './recordRepository';
import type { RecordRepository } from './recordRepository';
import type { StorageProblem } from './storageProblem';
import { createUserFile } from './userFile';
import type { StorageContext } from './userFile';

/** The file is read at start-up and rewritten after each scroll, so its size is bounded. */
const MAX_POSITION_COUNT = 200;

/** Keyed by `getReadingPositionKey`. */
export type ReadingPositions = Record<string, ReadingPosition>;

function dropOldestPositions(positions: ReadingPositions): ReadingPositions {
  const newestFirst = Object.entries(positions).sort(
    ([, first], [, second]) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  return Object.fromEntries(newestFirst.slice(0, MAX_POSITION_COUNT));
}

/** Every scroll and page turn writes the file, so a lasting fault would otherwise interrupt each of them. */
function reportProblemsOnce(storage: StorageContext): StorageContext {
  const reportedProblems = new Set<StorageProblem>();
  return {
    ...storage,
    onStorageProblem: (problem) => {
      if (!reportedProblems.has(problem)) storage.onStorageProblem(problem);
      reportedProblems.add(problem);
    },
  };
}

export function createReadingPositionRepository(storage: StorageContext): RecordRepository<ReadingPositions> {
  const schema = z.record(z.string(), readingPositionSchema);
  const file = createUserFile<Partial<ReadingPositions>>(
    reportProblemsOnce(storage),
    'readingPositions.json',
    schema,
  );
  return createRecordRepository<ReadingPositions>(file, {}, dropOldestPositions);
}
