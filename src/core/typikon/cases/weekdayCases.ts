import { THURSDAY } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { TypikonCase } from './typikonCase';

/** Monday to Friday, with no feast. A saint with the Great Doxology has the counts of a six-stichera saint. */
// prettier-ignore
export const WEEKDAY_CASES: TypikonCase[] = [
  {
    id: 'weekdayWithPolyeleosAndRankedSaints', chapter: 47, isAnalogy: true,
    when: { saintRank: FEAST_SIGN.polyeleos, secondSaintRank: FEAST_SIGN.sixStichera },
    stichera: [['saint', 4], ['secondSaint', 4]],
    canons: [['theotokos', 4], ['saint', 6], ['secondSaint', 4]],
  },
  {
    id: 'weekdayWithPolyeleosAndSecondSaint', chapter: 47, isAnalogy: true,
    when: { saintRank: FEAST_SIGN.polyeleos },
    stichera: [['saint', 5], ['secondSaint', 3]],
    canons: [['theotokos', 4], ['saint', 6], ['secondSaint', 4]],
  },
  {
    id: 'weekdayWithPolyeleosSaint', chapter: 47,
    when: { saintRank: FEAST_SIGN.polyeleos },
    stichera: [['saint', 8]],
    canons: [['theotokos', 6], ['saint', 8]],
    usesMenaionCounts: true,
  },
  {
    id: 'weekdayWithDoxologyAndSecondSaint', chapter: 47, isAnalogy: true,
    when: { saintRank: FEAST_SIGN.doxology },
    stichera: [['saint', 3], ['secondSaint', 3]],
    canons: [['octoechos', 4], ['saint', 6], ['secondSaint', 4]],
  },
  {
    id: 'weekdayOnSynaxisOfGabriel', chapter: 48,
    when: { menaionDays: ['07-13'], isBelowPolyeleos: true },
    stichera: [['saint', 3], ['secondSaint', 3]],
    canons: [['octoechos', 4], ['saint', 6], ['secondSaint', 4]],
  },
  {
    id: 'weekdayWithTwoSaints', chapter: 47,
    when: {},
    stichera: [['saint', 3], ['secondSaint', 3]],
    canons: [['octoechos', 6], ['saint', 4], ['secondSaint', 4]],
  },
  {
    id: 'thursdayWithSixSticheraSaint', chapter: 47,
    when: { weekday: THURSDAY, saintRank: FEAST_SIGN.sixStichera },
    stichera: [['saint', 6]],
    canons: [['octoechos', 5], ['octoechos', 3], ['saint', 6]],
    usesMenaionCounts: true,
  },
  {
    id: 'weekdayWithSixSticheraSaint', chapter: 47,
    when: { saintRank: FEAST_SIGN.sixStichera },
    stichera: [['saint', 6]],
    canons: [['octoechos', 4], ['octoechos', 4], ['saint', 6]],
    usesMenaionCounts: true,
  },
  {
    id: 'weekday', chapter: 9,
    when: {},
    stichera: [['octoechos', 3], ['saint', 3]],
    canons: [['octoechos', 6], ['octoechos', 4], ['saint', 4]],
    usesMenaionCounts: true,
  },
];
