import { FEAST_SIGN } from '../../day/dayEntry';
import { getHighestFeastSign } from '../commemoration';
import type { CommemorationRecord } from '../commemorationRecord';
import type { LiturgicalDate } from '../liturgicalDate';
import { createRecordLister, isMovableRecord } from '../menaionRecords';
import { COMMON_MOVABLE_TRANSFERS } from '../transfers';
import type { EditionMenaion } from '../transfers';
import movableRecords from './data/commemorations/movable.json';

// Metro bundles only literal paths. Each file is evaluated on its first use.
const MONTH_LOADERS = [
  () => require('./data/commemorations/01.json') as CommemorationRecord[],
  () => require('./data/commemorations/02.json') as CommemorationRecord[],
  () => require('./data/commemorations/03.json') as CommemorationRecord[],
  () => require('./data/commemorations/04.json') as CommemorationRecord[],
  () => require('./data/commemorations/05.json') as CommemorationRecord[],
  () => require('./data/commemorations/06.json') as CommemorationRecord[],
  () => require('./data/commemorations/07.json') as CommemorationRecord[],
  () => require('./data/commemorations/08.json') as CommemorationRecord[],
  () => require('./data/commemorations/09.json') as CommemorationRecord[],
  () => require('./data/commemorations/10.json') as CommemorationRecord[],
  () => require('./data/commemorations/11.json') as CommemorationRecord[],
  () => require('./data/commemorations/12.json') as CommemorationRecord[],
];

export function loadMonthRecords(month: number): CommemorationRecord[] {
  return MONTH_LOADERS[month - 1]?.() ?? [];
}

const listRecordsOfAnyYear = createRecordLister(loadMonthRecords, movableRecords as CommemorationRecord[]);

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
  movableTransfers: COMMON_MOVABLE_TRANSFERS,
};
