import type { CommemorationRecord } from '../commemorationRecord';

// Metro bundles only literal paths. Each file is evaluated on its first use.
const MONTH_LOADERS = [
  (): unknown => require('./data/commemorations/01.json'),
  (): unknown => require('./data/commemorations/02.json'),
  (): unknown => require('./data/commemorations/03.json'),
  (): unknown => require('./data/commemorations/04.json'),
  (): unknown => require('./data/commemorations/05.json'),
  (): unknown => require('./data/commemorations/06.json'),
  (): unknown => require('./data/commemorations/07.json'),
  (): unknown => require('./data/commemorations/08.json'),
  (): unknown => require('./data/commemorations/09.json'),
  (): unknown => require('./data/commemorations/10.json'),
  (): unknown => require('./data/commemorations/11.json'),
  (): unknown => require('./data/commemorations/12.json'),
];

/** The fixed commemorations of a Menaion month (1 to 12), by day and then in order of precedence. */
export function loadMonthCommemorations(month: number): CommemorationRecord[] {
  const loadMonth = MONTH_LOADERS[month - 1];
  if (!loadMonth) throw new RangeError(`month must be an integer from 1 to 12, received ${month}`);
  return loadMonth() as CommemorationRecord[];
}

/** The commemorations whose date depends on Pascha or on the weekday. */
export function loadMovableCommemorations(): CommemorationRecord[] {
  return require('./data/commemorations/movable.json') as CommemorationRecord[];
}

export function loadAllCommemorations(): CommemorationRecord[] {
  return MONTH_LOADERS.flatMap((_, index) => loadMonthCommemorations(index + 1)).concat(
    loadMovableCommemorations(),
  );
}
