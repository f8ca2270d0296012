import { FEAST_SIGN } from '../../day/dayEntry';
import { getHighestFeastSign } from '../commemoration';
import type { CommemorationRecord } from '../commemorationRecord';
import type { LiturgicalDate } from '../liturgicalDate';
import { createRecordLister, isMovableRecord } from '../menaionRecords';
import { FIRST_AND_HOLY_WEEK_TRANSFERS, SINGLE_DAY_TRANSFERS } from '../transfers';
import type { EditionMenaion } from '../transfers';
import movableRecords from './data/commemorations/movable.json';
import { loadMonthCommemorations } from './loadCommemorations';

const listRecordsOfAnyYear = createRecordLister(
  loadMonthCommemorations,
  movableRecords as CommemorationRecord[],
);

/**
 * In the data, `isRegular` marks the service of the Menaion that all Churches share. A saint with a higher sign,
 * usually a Romanian one, replaces it. One other ranked commemoration is sung with the principal one: the first of
 * the day if it has any rank, otherwise the next that has at least the Great Doxology.
 */
function selectRegularRecords(records: CommemorationRecord[]): CommemorationRecord[] {
  const commonService = records.filter(({ isRegular }) => isRegular);
  const highestSign = getHighestFeastSign(records);
  const principal = records.find(({ feastSign }) => feastSign === highestSign);
  if (!principal || highestSign < FEAST_SIGN.polyeleos) return commonService;
  if (principal.isRegular && commonService.length > 1) return commonService;

  const second = records.find(
    (record, index) =>
      record !== principal &&
      record.feastSign >= (index === 0 ? FEAST_SIGN.sixStichera : FEAST_SIGN.doxology),
  );
  return second ? [principal, second] : [principal];
}

function listRecords(date: LiturgicalDate): CommemorationRecord[] {
  const records = listRecordsOfAnyYear(date).filter(({ firstYear = 0 }) => date.year >= firstYear);
  const regularRecords = selectRegularRecords(records.filter((record) => !isMovableRecord(record)));
  return records.map((record) =>
    isMovableRecord(record) ? record : { ...record, isRegular: regularRecords.includes(record) || undefined },
  );
}

export const romanianMenaion: EditionMenaion = {
  listRecords,
  transfers: [],
  movableTransfers: [
    ...FIRST_AND_HOLY_WEEK_TRANSFERS,
    // No Romanian source extends these beyond the dates for which the Typikon states them.
    ...SINGLE_DAY_TRANSFERS.map((transfer) => ({ ...transfer, maxAnalogySign: FEAST_SIGN.none })),
  ],
};
