import { SUNDAY } from '../../date/dayNumber';
import type { DayNumber } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import { OLD_STYLE } from '../calendarStyle';
import type { CommemorationRecord } from '../commemorationRecord';
import { createRecordLister, resolveRecordDay } from '../menaionRecords';
import { MOVABLE_DAY } from '../movableDays';
import { COMMON_MOVABLE_TRANSFERS, createTransfer } from '../transfers';
import type { EditionMenaion } from '../transfers';
import { loadMonthCommemorations, loadMovableCommemorations } from './loadCommemorations';

const { crossSunday, greatCanonThursday, akathistSaturday, trinitySaturday } = MOVABLE_DAY;

/** The Markov chapters of the Typikon for 30 January, 24 February, 9 March, 23 April and 25 May. */
const MOVABLE_TRANSFERS = [
  ...COMMON_MOVABLE_TRANSFERS,
  createTransfer([MOVABLE_DAY.meatfareSaturday], MOVABLE_DAY.meatfareSaturday - 1),
  createTransfer([MOVABLE_DAY.cheesefareWednesday], MOVABLE_DAY.cheesefareWednesday - 1),
  createTransfer([MOVABLE_DAY.cheesefareFriday], MOVABLE_DAY.cheesefareFriday - 1),
  createTransfer([crossSunday + 3], crossSunday + 2),
  createTransfer([greatCanonThursday], greatCanonThursday - 2),
  createTransfer([akathistSaturday], akathistSaturday + 1),
  createTransfer([trinitySaturday, MOVABLE_DAY.pentecost], trinitySaturday - 2),
  createTransfer([MOVABLE_DAY.holySpiritMonday], MOVABLE_DAY.holySpiritMonday + 1, FEAST_SIGN.polyeleos),
  createTransfer([MOVABLE_DAY.allSaintsSunday], MOVABLE_DAY.allSaintsSunday - 2, FEAST_SIGN.polyeleos),
];

export const listMenaionRecords = createRecordLister(loadMonthCommemorations, loadMovableCommemorations());

export const russianMenaion: EditionMenaion = {
  listRecords: listMenaionRecords,
  movableTransfers: MOVABLE_TRANSFERS,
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
