import { SUNDAY } from '../../date/dayNumber';
import type { Weekday } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { MenaionDay } from '../calendarStyle';
import { shiftLiturgicalDate } from '../liturgicalDate';
import type { LiturgicalDate } from '../liturgicalDate';
import { MOVABLE_DAY } from '../movableDays';
import type { CommemorationRecord } from './commemorationRecord';
import { isMovableRecord, listMenaionRecords } from './menaion';

const SAINT_TRYPHON_ID = '02-01-trifon-apameyskiy';

/** The service of commemoration `id` moves by `shift` days, to `targetDay`: always, or from `weekday` only. */
const MENAION_TRANSFERS: { id: string; shift: number; targetDay: MenaionDay; weekday?: Weekday }[] = [
  { id: '01-14-fathers-of-sinai-and-raithu', shift: -1, targetDay: '01-13' },
  { id: '07-05-afanasiy-afonskiy', shift: 1, targetDay: '07-06' },
  { id: '07-15-kirik-iulitta', shift: -1, targetDay: '07-14' },
  { id: '08-23-lupp-solunskiy', shift: -1, targetDay: '08-22' },
  { id: '09-21-kodrat', shift: 1, targetDay: '09-22' },
  { id: '12-31-melaniya-rimlyanynya', shift: -1, targetDay: '12-30' },
  // These give way to the Sunday of the New Martyrs.
  { id: '01-25-grigoriy-bogoslov', shift: 1, targetDay: '01-26', weekday: SUNDAY },
  { id: '01-27-ioann-zlatoust-relics', shift: -1, targetDay: '01-26', weekday: SUNDAY },
];

/** A polyeleos service, or one up to `maxFeastSign`, moves from any of `sourceDays` to `targetDay`. */
interface MovableTransfer {
  sourceDays: number[];
  targetDay: number;
  maxFeastSign: number;
}

function createTransfer(
  sourceDays: number[],
  targetDay: number,
  maxFeastSign: number = FEAST_SIGN.vigil,
): MovableTransfer {
  return { sourceDays, targetDay, maxFeastSign };
}

const { cleanMonday, crossSunday, greatCanonThursday, akathistSaturday, trinitySaturday } = MOVABLE_DAY;

/** The Markov chapters of the Typikon for 30 January, 24 February, 9 March, 23 April and 25 May. */
const MOVABLE_TRANSFERS = [
  createTransfer([MOVABLE_DAY.meatfareSaturday], MOVABLE_DAY.meatfareSaturday - 1),
  createTransfer([MOVABLE_DAY.cheesefareWednesday], MOVABLE_DAY.cheesefareWednesday - 1),
  createTransfer([MOVABLE_DAY.cheesefareFriday], MOVABLE_DAY.cheesefareFriday - 1),
  createTransfer([cleanMonday], MOVABLE_DAY.cheesefareSunday),
  createTransfer(
    [cleanMonday + 1, cleanMonday + 2, cleanMonday + 3, cleanMonday + 4],
    MOVABLE_DAY.theodoreSaturday,
  ),
  createTransfer([crossSunday + 3], crossSunday + 2),
  createTransfer([greatCanonThursday], greatCanonThursday - 2),
  createTransfer([akathistSaturday], akathistSaturday + 1),
  createTransfer(
    [MOVABLE_DAY.greatFriday, MOVABLE_DAY.greatSaturday, MOVABLE_DAY.pascha],
    MOVABLE_DAY.pascha + 1,
  ),
  createTransfer([trinitySaturday, MOVABLE_DAY.pentecost], trinitySaturday - 2),
  createTransfer([MOVABLE_DAY.holySpiritMonday], MOVABLE_DAY.holySpiritMonday + 1, FEAST_SIGN.polyeleos),
  createTransfer([MOVABLE_DAY.allSaintsSunday], MOVABLE_DAY.allSaintsSunday - 2, FEAST_SIGN.polyeleos),
];

/** By how many days the regular service of `record`, which is listed on `date`, moves; 0 when it stays. */
export function getServiceShift(record: CommemorationRecord, date: LiturgicalDate): number {
  if (!record.isRegular) return 0;
  const menaionTransfer = MENAION_TRANSFERS.find(
    ({ id, weekday = date.weekday }) => id === record.id && weekday === date.weekday,
  );
  if (menaionTransfer) return menaionTransfer.shift;
  // St Tryphon is sung with the forefeast of the Meeting, which Meatfare Saturday moves to Friday.
  if (record.id === SAINT_TRYPHON_ID && date.paschaOffset === MOVABLE_DAY.meatfareSaturday) return -1;
  if (record.feastSign < FEAST_SIGN.polyeleos || isMovableRecord(record)) return 0;

  const transfer = MOVABLE_TRANSFERS.find(({ sourceDays }) => sourceDays.includes(date.paschaOffset));
  return transfer && record.feastSign <= transfer.maxFeastSign ? transfer.targetDay - date.paschaOffset : 0;
}

/** The commemorations of other days whose service is sung on `date`. */
export function listTransferredRecords(date: LiturgicalDate): CommemorationRecord[] {
  const sourceDays =
    MOVABLE_TRANSFERS.find(({ targetDay }) => targetDay === date.paschaOffset)?.sourceDays ?? [];
  const shifts = sourceDays.map((sourceDay) => date.paschaOffset - sourceDay);
  for (const { targetDay, shift } of MENAION_TRANSFERS) {
    if (targetDay === date.menaionDay && !shifts.includes(shift)) shifts.push(shift);
  }
  return shifts.flatMap((shift) => {
    const sourceDate = shiftLiturgicalDate(date, -shift);
    return listMenaionRecords(sourceDate).filter((record) => getServiceShift(record, sourceDate) === shift);
  });
}
