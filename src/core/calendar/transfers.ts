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
/** By the published calendar of 2010, this feast stays on Trinity Saturday and the memorial moves instead. */
export const SAINT_NICHOLAS_RELICS_DAY = '05-09';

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

/** A polyeleos or vigil service moves from any of `sourceDays` to `targetDay`. Both are in days from Pascha. */
interface MovableTransfer {
  sourceDays: number[];
  targetDay: number;
  /** The dates whose Markov chapters in the Typikon, or whose published transfers, state the rule. */
  menaionDays: MenaionDay[];
  /** A service of another date moves by analogy when its sign is at most this. */
  maxAnalogySign: number;
}

function createTransfer(
  sourceDays: number[],
  targetDay: number,
  menaionDays: MenaionDay[],
  maxAnalogySign: number = FEAST_SIGN.vigil,
): MovableTransfer {
  return { sourceDays, targetDay, menaionDays, maxAnalogySign };
}

const { meatfareSaturday, cheesefareWednesday, cheesefareFriday, cleanMonday, crossSunday } = MOVABLE_DAY;
const { greatCanonThursday, akathistSaturday, trinitySaturday, holySpiritMonday, allSaintsSunday } =
  MOVABLE_DAY;

/** Out of the first week of Lent and out of the last days before Pascha. */
export const FIRST_AND_HOLY_WEEK_TRANSFERS = [
  createTransfer([cleanMonday], MOVABLE_DAY.cheesefareSunday, ['02-24']),
  createTransfer(
    [cleanMonday + 1, cleanMonday + 2, cleanMonday + 3, cleanMonday + 4],
    MOVABLE_DAY.theodoreSaturday,
    ['02-24', '03-09'],
  ),
  createTransfer(
    [MOVABLE_DAY.greatFriday, MOVABLE_DAY.greatSaturday, MOVABLE_DAY.pascha],
    MOVABLE_DAY.pascha + 1,
    ['04-23'],
  ),
];

/** Out of the other days of the Triodion and the Pentecostarion. */
export const SINGLE_DAY_TRANSFERS = [
  createTransfer([meatfareSaturday], meatfareSaturday - 1, ['01-30', '02-24']),
  createTransfer([cheesefareWednesday], cheesefareWednesday - 1, ['01-30', '02-24']),
  createTransfer([cheesefareFriday], cheesefareFriday - 1, ['01-30', '02-24']),
  createTransfer([crossSunday + 3], crossSunday + 2, ['03-09']),
  createTransfer([greatCanonThursday], greatCanonThursday - 2, ['03-09']),
  createTransfer([akathistSaturday], akathistSaturday + 1, ['03-09']),
  createTransfer([trinitySaturday, MOVABLE_DAY.pentecost], trinitySaturday - 2, ['05-25']),
  createTransfer([holySpiritMonday], holySpiritMonday + 1, ['05-25'], FEAST_SIGN.polyeleos),
  createTransfer([allSaintsSunday], allSaintsSunday - 2, ['05-25'], FEAST_SIGN.polyeleos),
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
  if (record.date === SAINT_TRYPHON_DAY && date.paschaOffset === meatfareSaturday) return -1;
  if (record.date === SAINT_NICHOLAS_RELICS_DAY && date.paschaOffset === trinitySaturday) return 0;
  if (record.feastSign < FEAST_SIGN.polyeleos || isMovableRecord(record)) return 0;

  const transfer = menaion.movableTransfers.find(({ sourceDays }) => sourceDays.includes(date.paschaOffset));
  if (!transfer) return 0;
  const isMoved = transfer.menaionDays.includes(record.date) || record.feastSign <= transfer.maxAnalogySign;
  return isMoved ? transfer.targetDay - date.paschaOffset : 0;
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
