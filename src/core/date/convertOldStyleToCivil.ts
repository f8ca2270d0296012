import { convertJulianToDayNumber } from './dayNumber';
import { formatIsoDate, splitIsoDate } from './isoDate';
import type { IsoDate } from './isoDate';

export function convertOldStyleToCivil(oldStyleDate: IsoDate): IsoDate {
  const { year, month, day } = splitIsoDate(oldStyleDate);
  return formatIsoDate(convertJulianToDayNumber(year, month, day));
}
