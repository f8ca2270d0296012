import { SUNDAY } from '../../date/dayNumber';
import type { DayNumber } from '../../date/dayNumber';
import { OLD_STYLE } from '../calendarStyle';
import type { CommemorationRecord } from '../commemorationRecord';
import { createRecordLister, resolveRecordDay } from '../menaionRecords';
import { FIRST_AND_HOLY_WEEK_TRANSFERS, SINGLE_DAY_TRANSFERS } from '../transfers';
import type { EditionMenaion } from '../transfers';
import { loadMonthCommemorations, loadMovableCommemorations } from './loadCommemorations';

export const listMenaionRecords = createRecordLister(loadMonthCommemorations, loadMovableCommemorations());

export const russianMenaion: EditionMenaion = {
  listRecords: listMenaionRecords,
  movableTransfers: [...FIRST_AND_HOLY_WEEK_TRANSFERS, ...SINGLE_DAY_TRANSFERS],
  transfers: [
    { id: '01-14-fathers-of-sinai-and-raithu', shift: -1, targetDay: '01-13' },
    { id: '07-05-afanasiy-afonskiy', shift: 1, targetDay: '07-06' },
    { id: '07-15-kirik-iulitta', shift: -1, targetDay: '07-14' },
    { id: '08-23-lupp-solunskiy', shift: -1, targetDay: '08-22' },
    { id: '09-21-kodrat', shift: 1, targetDay: '09-22' },
    { id: '12-31-melaniya-rimlyanynya', shift: -1, targetDay: '12-30' },
    // The Sunday of the New Martyrs displaces these.
    { id: '01-25-grigoriy-bogoslov', shift: 1, targetDay: '01-26', weekday: SUNDAY },
    { id: '01-27-ioann-zlatoust-relics', shift: -1, targetDay: '01-26', weekday: SUNDAY },
  ],
};

/** The day on which the calendar lists `record` in an old-style `year`. */
export function resolveCommemorationDay(record: CommemorationRecord, year: number): DayNumber {
  return resolveRecordDay(record, year, OLD_STYLE);
}
