import { z } from 'zod';

import type { DateRange } from '../../core/date/dateRange';
import { getIsoMonth, listMonthDates } from '../../core/date/isoMonth';
import type { IsoMonth } from '../../core/date/isoMonth';
import { dayEntrySchema } from '../../core/day/dayEntry';
import type { DayEntry, Edition } from '../../core/day/dayEntry';
import type { DayId } from '../../core/day/dayKey';
import { daySummarySchema, summarizeDay } from '../../core/day/daySummary';
import type { DaySummary } from '../../core/day/daySummary';
import type { FileStore } from '../../core/dependencies/fileStore';
import { CACHE_DIRECTORY, createCacheFile } from './cacheFile';
import { runWithFileLock } from './fileLock';
import { NewerSchemaError } from './jsonFile';

const DAY_DIRECTORY = `${CACHE_DIRECTORY}/days`;
const SUMMARY_DIRECTORY = `${CACHE_DIRECTORY}/summaries`;
/** A day exists only as `.bak` when its replacement was interrupted. */
const DAY_FILE_PATTERN = /^(\d{4}-\d{2}-\d{2})\.json(\.bak)?$/;

const cachedDaySchema = dayEntrySchema.extend({ fetchedAt: z.string() });

/** Summaries by date. Null marks a date whose summary must be rebuilt from its day file. */
const monthIndexSchema = z.record(z.string(), daySummarySchema.nullable());

type MonthIndex = z.infer<typeof monthIndexSchema>;

export interface CacheStatistics {
  dayCount: number;
  byteCount: number;
  /** The earliest and latest cached dates, with possible gaps between them; null when `dayCount` is 0. */
  range: DateRange | null;
}

function ignoreNewerSchema(error: unknown): null {
  if (error instanceof NewerSchemaError) return null;
  throw error;
}

export type DayCache = ReturnType<typeof createDayCache>;

/** One file a day, and one index of summaries a month. */
export function createDayCache(fileStore: FileStore, getCurrentTime: () => Date) {
  function getDayFile({ edition, date }: DayId) {
    return createCacheFile(fileStore, `${DAY_DIRECTORY}/${edition}/${date}.json`, cachedDaySchema);
  }

  function getIndexFile(edition: Edition, month: IsoMonth) {
    return createCacheFile(fileStore, `${SUMMARY_DIRECTORY}/${edition}/${month}.json`, monthIndexSchema);
  }

  /** Serializes the operations that span several files. */
  function runTransaction<Result>(task: () => Promise<Result>): Promise<Result> {
    return runWithFileLock(fileStore, CACHE_DIRECTORY, task);
  }

  /** Rebuilds the marked entries of `index` from the day files, or all entries when `index` is null. */
  async function repairIndex(
    edition: Edition,
    month: IsoMonth,
    index: MonthIndex | null,
  ): Promise<MonthIndex> {
    if (index && !Object.values(index).includes(null)) return index;

    const repairedIndex = { ...index };
    for (const date of listMonthDates(month).filter((monthDate) => !index || index[monthDate] === null)) {
      const day = await getDayFile({ edition, date }).read().catch(ignoreNewerSchema);
      if (day) repairedIndex[date] = summarizeDay(day);
      else delete repairedIndex[date];
    }
    return repairedIndex;
  }

  async function invalidateSummary({ edition, date }: DayId): Promise<void> {
    const indexFile = getIndexFile(edition, getIsoMonth(date));
    const index = await indexFile.read();
    if (index?.[date]) await indexFile.update(() => ({ ...index, [date]: null }));
  }

  /** Resolves to null when the day is missing or corrupt. */
  async function readDay(dayId: DayId): Promise<DayEntry | null> {
    const day = await getDayFile(dayId).read();
    if (!day) await runTransaction(() => invalidateSummary(dayId));
    return day;
  }

  /** Leaves a cached copy of the same or a newer version unchanged. */
  function saveDay(day: DayEntry): Promise<void> {
    return runTransaction(async () => {
      const month = getIsoMonth(day.date);
      const indexFile = getIndexFile(day.edition, month);
      const index = await repairIndex(day.edition, month, await indexFile.read());

      // The entry is marked first, so that an interruption cannot leave an outdated summary.
      await indexFile.update(() => ({ ...index, [day.date]: null }));
      const savedDay = await getDayFile(day).update((cachedDay) =>
        cachedDay && cachedDay.version >= day.version
          ? cachedDay
          : { ...day, fetchedAt: getCurrentTime().toISOString() },
      );
      await indexFile.update(() => ({ ...index, [day.date]: summarizeDay(savedDay) }));
    });
  }

  /** The summaries of the month's cached days, in no particular order. */
  function readMonthSummaries(edition: Edition, month: IsoMonth): Promise<DaySummary[]> {
    return runTransaction(async () => {
      const indexFile = getIndexFile(edition, month);
      const storedIndex = await indexFile.read();
      const index = await repairIndex(edition, month, storedIndex);
      // The result is valid even if it cannot be written: the next read repeats the repair.
      if (index !== storedIndex) await indexFile.update(() => index).catch(() => null);
      return Object.values(index).filter((summary) => summary !== null);
    });
  }

  async function readStatistics(edition: Edition): Promise<CacheStatistics> {
    const files = await runTransaction(() => fileStore.listFiles(`${DAY_DIRECTORY}/${edition}`));
    const dates = [...new Set(files.flatMap(({ name }) => DAY_FILE_PATTERN.exec(name)?.[1] ?? []))].sort();
    const firstDate = dates[0];
    const lastDate = dates.at(-1);
    return {
      dayCount: dates.length,
      byteCount: files.reduce((total, file) => total + file.byteCount, 0),
      range: firstDate && lastDate ? { firstDate, lastDate } : null,
    };
  }

  /** Deletes the days, summaries and manifests of both editions. */
  function deleteAll(): Promise<void> {
    return runTransaction(async () => {
      // Summaries go first: after an interruption they are rebuilt from the remaining days.
      await fileStore.deleteDirectory(SUMMARY_DIRECTORY);
      await fileStore.deleteDirectory(CACHE_DIRECTORY);
    });
  }

  return { readDay, saveDay, readMonthSummaries, readStatistics, deleteAll };
}
