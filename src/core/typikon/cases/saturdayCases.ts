import { FEAST_SIGN } from '../../day/dayEntry';
import type { TypikonCase } from './typikonCase';

export const MEMORIAL_CASE_ID = 'memorialSaturday';

// prettier-ignore
export const SATURDAY_CASES: TypikonCase[] = [
  {
    id: 'saturdayWithPolyeleosAndRankedSaints', chapter: 15, isAnalogy: true,
    when: { saintRank: FEAST_SIGN.polyeleos, secondSaintRank: FEAST_SIGN.sixStichera },
    stichera: [['saint', 4], ['secondSaint', 4]],
    canons: [['theotokos', 4], ['saint', 6], ['secondSaint', 4]],
    canonsWithDedication: [['dedication', 4], ['saint', 6], ['secondSaint', 4]],
  },
  {
    id: 'saturdayWithPolyeleosAndSecondSaint', chapter: 15, isAnalogy: true,
    when: { saintRank: FEAST_SIGN.polyeleos },
    stichera: [['saint', 5], ['secondSaint', 3]],
    canons: [['theotokos', 4], ['saint', 6], ['secondSaint', 4]],
    canonsWithDedication: [['dedication', 4], ['saint', 6], ['secondSaint', 4]],
  },
  {
    id: 'saturdayWithPolyeleosSaint', chapter: 15,
    when: { saintRank: FEAST_SIGN.polyeleos },
    stichera: [['saint', 8]],
    canons: [['theotokos', 6], ['saint', 8]],
    canonsWithDedication: [['dedication', 6], ['saint', 8]],
    usesMenaionCounts: true,
  },
  {
    id: 'saturdayWithDoxologyAndSecondSaint', chapter: 12, isAnalogy: true,
    when: { saintRank: FEAST_SIGN.doxology },
    stichera: [['saint', 3], ['secondSaint', 3]],
    canons: [['theotokos', 4], ['saint', 6], ['secondSaint', 4]],
    canonsWithDedication: [['dedication', 4], ['saint', 6], ['secondSaint', 4]],
  },
  {
    id: 'saturdayWithDoxologySaint', chapter: 47,
    when: { saintRank: FEAST_SIGN.doxology },
    stichera: [['saint', 6]],
    canons: [['theotokos', 6], ['saint', 8]],
    canonsWithDedication: [['dedication', 6], ['saint', 8]],
    usesMenaionCounts: true,
  },
  {
    id: MEMORIAL_CASE_ID, chapter: 13,
    when: { specialDays: ['autumnMemorialSaturday'] },
    stichera: [['saint', 3], ['octoechosMartyrs', 3]],
    canons: [['saint', 6], ['dedication', 4], ['octoechosMartyrs', 4]],
    canonsWithDedication: [['dedication', 6], ['saint', 4], ['octoechosMartyrs', 4]],
  },
  {
    id: 'saturdayWithTwoSaints', chapter: 12,
    when: {},
    stichera: [['saint', 3], ['secondSaint', 3]],
    canons: [['saint', 6], ['secondSaint', 4], ['octoechosMartyrs', 4]],
  },
  {
    id: 'saturdayWithSixSticheraSaint', chapter: 12,
    when: { saintRank: FEAST_SIGN.sixStichera },
    stichera: [['saint', 6]],
    canons: [['saint', 6], ['dedication', 4], ['octoechosMartyrs', 4]],
    canonsWithDedication: [['dedication', 4], ['saint', 6], ['octoechosMartyrs', 4]],
  },
  {
    id: 'saturday', chapter: 12,
    when: {},
    stichera: [['saint', 6]],
    canons: [['saint', 6], ['dedication', 4], ['octoechosMartyrs', 4]],
    canonsWithDedication: [['dedication', 6], ['saint', 4], ['octoechosMartyrs', 4]],
  },
];
