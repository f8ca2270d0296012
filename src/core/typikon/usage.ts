import type { Edition } from '../day/dayEntry';
import { ROMANIAN_MENAION } from './data/romanianMenaion';
import { RUSSIAN_MENAION } from './data/russianMenaion';
import type { Menaion } from './menaion';

/** The books of a local Church, and the points on which it applies the Typikon in its own way. */
export interface Usage {
  menaion: Menaion;
  /** Whether parishes serve the all-night vigil: every Sunday has a litia, and Matins of a vigil follows Vespers. */
  servesVigil: boolean;
  /** Stichera of a weekday polyeleos saint when the Menaion's own count is not known. The Typikon allows 6 or 8. */
  polyeleosSticheronCount: number;
  /** The tones whose Sunday Matins ends with "Today salvation"; the others end with "Having risen from the tomb". */
  todaySalvationTones: number[];
  /** Whether the Synaxarion is read after ode 6. */
  hasSynaxarion: boolean;
}

export const USAGES: Record<Edition, Usage> = {
  ru: {
    menaion: RUSSIAN_MENAION,
    servesVigil: true,
    polyeleosSticheronCount: 8,
    todaySalvationTones: [1, 3, 5, 7],
    hasSynaxarion: false,
  },
  ro: {
    menaion: ROMANIAN_MENAION,
    servesVigil: false,
    polyeleosSticheronCount: 6,
    todaySalvationTones: [1, 2, 3, 4],
    hasSynaxarion: true,
  },
};
