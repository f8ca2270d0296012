import type { FixedFeastId } from '../calendar/dayFacts';
import type { FixedTextId } from './hymn';

interface GreatFeast {
  /** The Meeting and the Annunciation are served as feasts of the Theotokos. */
  subject: 'lord' | 'theotokos';
  /** Troparia of each canon on the feast itself. */
  canonCounts: number[];
  /** The two canons alternate in the afterfeast; the first is sung on this day of the month. */
  firstCanonDay?: number;
  greatProkeimenon?: FixedTextId;
  trisagionReplacement?: FixedTextId;
}

/** Typikon, chapter 48, under the date of each feast. */
export const GREAT_FEASTS: Record<FixedFeastId, GreatFeast> = {
  nativityOfTheotokos: { subject: 'theotokos', canonCounts: [8, 8], firstCanonDay: 9 },
  exaltation: {
    subject: 'lord',
    canonCounts: [14],
    greatProkeimenon: 'ourGodIsInHeaven',
    trisagionReplacement: 'beforeThyCross',
  },
  entryOfTheotokos: { subject: 'theotokos', canonCounts: [8, 8], firstCanonDay: 22 },
  nativity: {
    subject: 'lord',
    canonCounts: [8, 8],
    firstCanonDay: 27,
    greatProkeimenon: 'whoIsSoGreat',
    trisagionReplacement: 'asManyAsAreBaptized',
  },
  theophany: {
    subject: 'lord',
    canonCounts: [8, 8],
    firstCanonDay: 8,
    greatProkeimenon: 'ourGodIsInHeaven',
    trisagionReplacement: 'asManyAsAreBaptized',
  },
  meeting: { subject: 'theotokos', canonCounts: [14] },
  annunciation: { subject: 'theotokos', canonCounts: [14] },
  transfiguration: {
    subject: 'lord',
    canonCounts: [8, 8],
    firstCanonDay: 7,
    greatProkeimenon: 'ourGodIsInHeaven',
  },
  dormition: { subject: 'theotokos', canonCounts: [8, 8], firstCanonDay: 16 },
};
