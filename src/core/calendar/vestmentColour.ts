import type { Colour } from '../day/dayEntry';
import type { Commemoration, Subject } from './commemoration';

/** What the colour rule reads of a served commemoration. */
export type ColourSource = Pick<Commemoration, 'subject' | 'feastSign'>;

/** The colour of a Sunday, an afterfeast or a season. */
export interface SeasonColour {
  colour: Colour;
  /** The lowest sign with which a commemoration has its own colour instead. */
  minFeastSign: number;
}

const DEFAULT_COLOUR = 'gold';

/** The served commemoration with the highest sign decides; one whose subject has no colour is ignored. */
export function resolveColour(
  served: ColourSource[],
  season: SeasonColour | null,
  subjectColours: Partial<Record<Subject, Colour>>,
): Colour {
  let colour = season?.colour ?? DEFAULT_COLOUR;
  let minFeastSign = season?.minFeastSign ?? 0;
  for (const { subject, feastSign } of served) {
    const subjectColour = subjectColours[subject];
    if (subjectColour !== undefined && feastSign >= minFeastSign) {
      colour = subjectColour;
      minFeastSign = feastSign + 1;
    }
  }
  return colour;
}
