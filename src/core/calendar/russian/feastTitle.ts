import type { DayEntry } from '../../day/dayEntry';
import type { Commemoration } from '../commemoration';

/** Above this length the second commemoration of a heading is abbreviated. */
const MAX_FULL_HEADING_LENGTH = 90;

/** The heading names the principal commemoration and the next one that is sung with it. */
export function getFeastTitles(
  principal: Commemoration,
  served: Commemoration[],
): Pick<DayEntry, 'feastTitle' | 'shortTitle'> {
  const { title, shortTitle } = principal;
  const second = served.find(
    (other) => other !== principal && other.kind !== 'forefeast' && other.kind !== 'afterfeast',
  );
  if (!second) return { feastTitle: title, shortTitle };

  const fullHeading = `${title}. ${second.title}`;
  return {
    feastTitle:
      fullHeading.length <= MAX_FULL_HEADING_LENGTH
        ? fullHeading
        : `${title}. ${second.shortTitle ?? second.title}`,
    shortTitle: shortTitle ?? title,
  };
}
