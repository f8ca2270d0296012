import type { DayEntry } from '../day/dayEntry';
import { MAX_INTERFACE_SCALE, TEXT_STYLES } from '../theme/typography';

const MAX_FULL_SIZE_LENGTH = 70;
const REDUCED_FONT_SIZE = 18;
/** A longer title is a list of companions, which the day's saints give in full. */
const MAX_TITLE_LENGTH = 140;
/** The average letter of a wide Cyrillic word in Noto Serif Bold. */
const LETTER_WIDTH_EM = 0.68;
/** A title grows beyond the full size only until its letters fill this many lines. */
const MAX_SCALED_LINE_COUNT = 3.5;

/** Chooses a text and size that leave the rest of the essentials in view and break no word at `lineWidth` dp. */
export function fitFeastTitle(
  { feastTitle, shortTitle }: Pick<DayEntry, 'feastTitle' | 'shortTitle'>,
  lineWidth: number,
): { title: string; baseSize: number; maxScale: number } {
  const title = feastTitle.length > MAX_TITLE_LENGTH ? (shortTitle ?? feastTitle) : feastTitle;
  const baseSize = title.length > MAX_FULL_SIZE_LENGTH ? REDUCED_FONT_SIZE : TEXT_STYLES.feastTitle.fontSize;
  const maxWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const lineLength = lineWidth / (LETTER_WIDTH_EM * baseSize);
  const maxHeightScale = Math.max(
    TEXT_STYLES.feastTitle.fontSize / baseSize,
    (MAX_SCALED_LINE_COUNT * lineLength) / title.length,
  );
  const maxScale = Math.min(MAX_INTERFACE_SCALE, maxHeightScale, lineLength / maxWordLength);
  return { title, baseSize, maxScale };
}
