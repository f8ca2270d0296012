import type { CommemorationRecord } from '../commemorationRecord';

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

export function loadMonthCommemorations(month: number): CommemorationRecord[] {
  return MONTH_LOADERS[month - 1]?.() ?? [];
}
