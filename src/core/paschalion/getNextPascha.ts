import { formatIsoDate, splitIsoDate } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import { computePascha } from './computePascha';

/** The first Pascha on or after `date`. */
export function getNextPascha(date: IsoDate): IsoDate {
  const { year } = splitIsoDate(date);
  const paschaDate = formatIsoDate(computePascha(year));
  return paschaDate >= date ? paschaDate : formatIsoDate(computePascha(year + 1));
}
