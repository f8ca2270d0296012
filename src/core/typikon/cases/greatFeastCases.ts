import { SUNDAY } from '../../date/dayNumber';
import type { TypikonCase } from './typikonCase';

// prettier-ignore
export const GREAT_FEAST_CASES: TypikonCase[] = [
  {
    id: 'greatFeastOfTheotokosOnSunday', chapter: 48,
    when: { weekday: SUNDAY, phases: ['feast'], feastSubject: 'theotokos', hasTwoCanons: true },
    stichera: [['resurrection', 4], ['feast', 6]],
    canons: [['resurrection', 4], ['octoechosTheotokos', 2], ['feast', 8]],
    principal: 'feast',
  },
  {
    id: 'greatFeastOfTheotokosWithOneCanonOnSunday', chapter: 48,
    when: { weekday: SUNDAY, phases: ['feast'], feastSubject: 'theotokos' },
    stichera: [['resurrection', 4], ['feast', 6]],
    canons: [['resurrection', 4], ['crossAndResurrection', 2], ['octoechosTheotokos', 2], ['feast', 6]],
    principal: 'feast',
  },
  {
    // A feast of the Lord displaces the whole Sunday service.
    id: 'greatFeast', chapter: 48,
    when: { phases: ['feast'] },
    stichera: [['feast', 8]],
    canons: [['feast', 14]],
    usesMenaionCounts: true,
  },
];
