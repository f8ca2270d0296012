import type { DateRange } from '../../src/core/date/dateRange';
import { listDates } from '../../src/core/date/isoDate';
import type { IsoDate } from '../../src/core/date/isoDate';
import { dayEntrySchema } from '../../src/core/day/dayEntry';
import type { DayEntry, Edition } from '../../src/core/day/dayEntry';
import { DayError } from './publishRun';
import type { PublishRun } from './publishRun';

/** Publishes the days of `range` for which `generateDay` has a service plan. */
export function publishGeneratedDays(
  run: PublishRun,
  range: DateRange,
  generateDay: (edition: Edition, date: IsoDate) => DayEntry | null,
): Promise<void> {
  function generateValidDay(date: IsoDate): DayEntry | null {
    try {
      const day = generateDay(run.store.edition, date);
      return day && dayEntrySchema.parse(day);
    } catch (error) {
      throw new DayError(error);
    }
  }

  return run.publishBatch('generated days', listDates(range.firstDate, range.lastDate), async (date) => {
    const day = generateValidDay(date);
    return day ? run.store.writeDay(day) : 'absent';
  });
}
