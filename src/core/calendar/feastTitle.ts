import type { DayEntry } from '../day/dayEntry';
import type { Commemoration } from './commemoration';
import { isForefeastOrAfterfeast } from './commemoration';

/** The second commemoration of a heading is abbreviated, and then omitted, to stay within this length. */
const MAX_HEADING_LENGTH = 100;

/** The heading names the principal commemoration and the next one that is sung with it. */
export function getFeastTitles(
  principal: Commemoration,
  served: Commemoration[],
  separator: string,
): Pick<DayEntry, 'feastTitle' | 'shortTitle'> {
  const { title, shortTitle } = principal;
  const second = served.find((other) => other !== principal && !isForefeastOrAfterfeast(other));
  const secondTitle = [second?.title, second?.shortTitle].find(
    (candidate) => candidate && title.length + candidate.length <= MAX_HEADING_LENGTH,
  );
  return secondTitle
    ? { feastTitle: title + separator + secondTitle, shortTitle: shortTitle ?? title }
    : { feastTitle: title, shortTitle };
}
