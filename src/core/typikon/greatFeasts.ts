import type { MenaionDay } from '../calendar/calendarStyle';
import type { FixedFeastId } from '../calendar/dayFacts';
import type { FixedTextId } from './hymn';

interface GreatFeast {
  menaionDay: MenaionDay;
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
  nativityOfTheotokos: { menaionDay: '09-08', subject: 'theotokos', canonCounts: [8, 8], firstCanonDay: 9 },
  exaltation: {
    menaionDay: '09-14',
    subject: 'lord',
    canonCounts: [14],
    greatProkeimenon: 'ourGodIsInHeaven',
    trisagionReplacement: 'beforeThyCross',
  },
  entryOfTheotokos: { menaionDay: '11-21', subject: 'theotokos', canonCounts: [8, 8], firstCanonDay: 22 },
  nativity: {
    menaionDay: '12-25',
    subject: 'lord',
    canonCounts: [8, 8],
    firstCanonDay: 27,
    greatProkeimenon: 'whoIsSoGreat',
    trisagionReplacement: 'asManyAsAreBaptized',
  },
  theophany: {
    menaionDay: '01-06',
    subject: 'lord',
    canonCounts: [8, 8],
    firstCanonDay: 8,
    greatProkeimenon: 'ourGodIsInHeaven',
    trisagionReplacement: 'asManyAsAreBaptized',
  },
  meeting: { menaionDay: '02-02', subject: 'theotokos', canonCounts: [14] },
  annunciation: { menaionDay: '03-25', subject: 'theotokos', canonCounts: [14] },
  transfiguration: {
    menaionDay: '08-06',
    subject: 'lord',
    canonCounts: [8, 8],
    firstCanonDay: 7,
    greatProkeimenon: 'ourGodIsInHeaven',
  },
  dormition: { menaionDay: '08-15', subject: 'theotokos', canonCounts: [8, 8], firstCanonDay: 16 },
};
