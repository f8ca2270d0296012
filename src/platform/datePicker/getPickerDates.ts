import { getLocalInstant } from '../../core/date/isoDate';
import type { IsoDate } from '../../core/date/isoDate';

/** Noon exists on every date; a clock change can skip midnight. */
const NOON_HOUR = 12;

/** The date props of the system picker. */
export function getPickerDates(date: IsoDate, minimumDate?: IsoDate, maximumDate?: IsoDate) {
  return {
    value: getLocalInstant(date, NOON_HOUR),
    minimumDate: minimumDate ? getLocalInstant(minimumDate, NOON_HOUR) : undefined,
    maximumDate: maximumDate ? getLocalInstant(maximumDate, NOON_HOUR) : undefined,
  };
}
