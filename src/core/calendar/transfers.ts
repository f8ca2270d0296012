import type { Weekday } from '../date/dayNumber';
import { FEAST_SIGN } from '../day/dayEntry';
import type { MenaionDay } from './calendarStyle';
import { shiftLiturgicalDate } from './liturgicalDate';
import type { LiturgicalDate } from './liturgicalDate';
import { MOVABLE_DAY } from './movableDays';
import type { CommemorationRecord } from './commemorationRecord';
import { isMovableRecord } from './menaionRecords';
import type { RecordLister } from './menaionRecords';

const SAINT_TRYPHON_DAY = '02-01';

/** The service of commemoration `id` moves by `shift` days, to `targetDay`: always, or from `weekday` only. */
interface MenaionTransfer {
  id: string;
  shift: number;
  targetDay: MenaionDay;
  weekday?: Weekday;
}

/** The commemorations of an edition, and the transfers that its Menaion prescribes. */
export interface EditionMenaion {
  listRecords: RecordLister;
  transfers: MenaionTransfer[];
  movableTransfers: MovableTransfer[];
}

/** A polyeleos service, or one up to `maxFeastSign`, moves from any of `sourceDays` to `targetDay`. */
interface MovableTransfer {
  sourceDays: number[];
  targetDay: number;
  maxFeastSign: number;
}

export function createTransfer(
  sourceDays: number[],
  targetDay: number,
  maxFeastSign: number = FEAST_SIGN.vigil,
): MovableTransfer {
  return { sourceDays, targetDay, maxFeastSign };
}

const { cleanMonday } = MOVABLE_DAY;

/** Both editions move a service out of the first week of Lent and out of the last days before Pascha. */
export const COMMON_MOVABLE_TRANSFERS = [
  createTransfer([cleanMonday], MOVABLE_DAY.cheesefareSunday),
  createTransfer(
    [cleanMonday + 1, cleanMonday + 2, cleanMonday + 3, cleanMonday + 4],
    MOVABLE_DAY.theodoreSaturday,
  ),
  createTransfer(
    [MOVABLE_DAY.greatFriday, MOVABLE_DAY.greatSaturday, MOVABLE_DAY.pascha],
    MOVABLE_DAY.pascha + 1,
  ),
];

/** By how many days the regular service of `record`, which is listed on `date`, moves; 0 when it stays. */
export function getServiceShift(
  menaion: EditionMenaion,
  record: CommemorationRecord,
  date: LiturgicalDate,
): number {
  if (!record.isRegular) return 0;
  const menaionTransfer = menaion.transfers.find(
    ({ id, weekday = date.weekday }) => id === record.id && weekday === date.weekday,
  );
  if (menaionTransfer) return menaionTransfer.shift;
  // St Tryphon is sung with the forefeast of the Meeting, which Meatfare Saturday moves to Friday.
  if (record.date === SAINT_TRYPHON_DAY && date.paschaOffset === MOVABLE_DAY.meatfareSaturday) return -1;
  if (record.feastSign < FEAST_SIGN.polyeleos || isMovableRecord(record)) return 0;

  const transfer = menaion.movableTransfers.find(({ sourceDays }) => sourceDays.includes(date.paschaOffset));
  return transfer && record.feastSign <= transfer.maxFeastSign ? transfer.targetDay - date.paschaOffset : 0;
}

/** The commemorations of other days whose service is sung on `date`. */
export function listTransferredRecords(menaion: EditionMenaion, date: LiturgicalDate): CommemorationRecord[] {
  const sourceDays =
    menaion.movableTransfers.find(({ targetDay }) => targetDay === date.paschaOffset)?.sourceDays ?? [];
  const shifts = sourceDays.map((sourceDay) => date.paschaOffset - sourceDay);
  for (const { targetDay, shift } of menaion.transfers) {
    if (targetDay === date.menaionDay && !shifts.includes(shift)) shifts.push(shift);
  }
  return shifts.flatMap((shift) => {
    const sourceDate = shiftLiturgicalDate(date, -shift);
    return menaion
      .listRecords(sourceDate)
      .filter((record) => getServiceShift(menaion, record, sourceDate) === shift);
  });
}
