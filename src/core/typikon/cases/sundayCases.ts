import { FEAST_SIGN } from '../../day/dayEntry';
import type { TypikonCase } from './typikonCase';

// prettier-ignore
export const SUNDAY_CASES: TypikonCase[] = [
  {
    id: 'sundayOnDedicationOfTheAnastasis', chapter: 48,
    when: { menaionDays: ['09-13'] },
    stichera: [['resurrection', 4], ['saint', 3], ['feast', 3]],
    canons: [['resurrection', 4], ['octoechosTheotokos', 2], ['saint', 4], ['feast', 4]],
    hasParemias: true,
  },
  {
    id: 'sundayWithDemetriusAndTheEarthquake', chapter: 48,
    when: { menaionDays: ['10-26'] },
    stichera: [['resurrection', 3], ['secondSaint', 3], ['saint', 4]],
    canons: [['resurrection', 4], ['secondSaint', 4], ['saint', 6]],
  },
  {
    id: 'sundayOnCircumcision', chapter: 48,
    when: { menaionDays: ['01-01'] },
    stichera: [['resurrection', 3], ['feast', 3], ['saint', 4]],
    canons: [['resurrection', 4], ['feast', 4], ['saint', 6]],
    principal: 'saint',
  },
  {
    id: 'sundayOnSynaxisOfForerunner', chapter: 48,
    when: { menaionDays: ['01-07'] },
    stichera: [['resurrection', 3], ['feast', 4], ['saint', 3]],
    canons: [['resurrection', 4], ['octoechosTheotokos', 2], ['feast', 4], ['saint', 4]],
    rank: FEAST_SIGN.doxology,
  },
  {
    id: 'sundayWithLesserFeastOfLordAndSaint', chapter: 48, printedUnder: '08-01',
    when: { phases: ['lesser'], feastSubject: 'lord' },
    stichera: [['resurrection', 4], ['feast', 3], ['saint', 3]],
    canons: [['resurrection', 4], ['octoechosTheotokos', 2], ['feast', 4], ['saint', 4]],
  },
  {
    id: 'sundayWithLesserFeastAndSaint', chapter: 48, printedUnder: '10-01',
    when: { phases: ['lesser'] },
    stichera: [['resurrection', 4], ['feast', 3], ['saint', 3]],
    canons: [['resurrection', 4], ['feast', 6], ['saint', 4]],
  },
  {
    id: 'sundayWithLesserFeast', chapter: 3, isAnalogy: true,
    when: { phases: ['lesser'] },
    stichera: [['resurrection', 4], ['feast', 6]],
    canons: [['resurrection', 4], ['octoechosTheotokos', 2], ['feast', 8]],
  },
  {
    id: 'sundayInFestalPeriodWithPolyeleosSaint', chapter: 48, printedUnder: '09-08',
    when: { saintRank: FEAST_SIGN.polyeleos },
    stichera: [['resurrection', 3], ['feast', 3], ['saint', 4]],
    canons: [['resurrection', 4], ['feast', 4], ['saint', 6]],
  },
  {
    id: 'sundayOnTranslationOfTheImage', chapter: 48,
    when: { menaionDays: ['08-16'] },
    stichera: [['resurrection', 3], ['feast', 3], ['saint', 4]],
    canons: [['resurrection', 4], ['feast', 4], ['saint', 6]],
  },
  {
    id: 'sundayOnLeavetakingOfEntry', chapter: 48,
    when: { menaionDays: ['11-25'] },
    stichera: [['resurrection', 4], ['feast', 3], ['saint', 3]],
    canons: [['resurrection', 4], ['octoechosTheotokos', 2], ['feast', 4], ['saint', 4]],
  },
  {
    id: 'sundayOnLeavetaking', chapter: 48, printedUnder: '09-12',
    when: { phases: ['leavetaking'] },
    stichera: [['resurrection', 4], ['feast', 6]],
    canons: [['resurrection', 4], ['octoechosTheotokos', 2], ['feast', 8]],
  },
  {
    id: 'sundayInFestalPeriodWithSixSticheraSaint', chapter: 48, printedUnder: '09-15',
    when: { saintRank: FEAST_SIGN.sixStichera },
    stichera: [['resurrection', 3], ['feast', 3], ['saint', 4]],
    canons: [['resurrection', 4], ['octoechosTheotokos', 2], ['feast', 4], ['saint', 4]],
  },
  {
    id: 'sundayInFestalPeriod', chapter: 48, printedUnder: '08-16',
    when: {},
    stichera: [['resurrection', 4], ['feast', 3], ['saint', 3]],
    canons: [['resurrection', 4], ['octoechosTheotokos', 2], ['feast', 4], ['saint', 4]],
  },
  {
    id: 'sundayWithVigilSaint', chapter: 3,
    when: { saintRank: FEAST_SIGN.vigil },
    stichera: [['resurrection', 4], ['saint', 6]],
    canons: [['resurrection', 4], ['octoechosTheotokos', 2], ['saint', 8]],
  },
  {
    id: 'sundayWithTwoPolyeleosSaints', chapter: 4, isAnalogy: true,
    when: { saintRank: FEAST_SIGN.polyeleos, secondSaintRank: FEAST_SIGN.polyeleos },
    stichera: [['resurrection', 4], ['saint', 3], ['secondSaint', 3]],
    canons: [['resurrection', 4], ['octoechosTheotokos', 2], ['saint', 4], ['secondSaint', 4]],
  },
  {
    id: 'sundayWithPolyeleosSaintOfTwoCanons', chapter: 4,
    when: { saintRank: FEAST_SIGN.polyeleos, hasTwoCanons: true },
    stichera: [['resurrection', 4], ['saint', 6]],
    canons: [['resurrection', 4], ['octoechosTheotokos', 2], ['saint', 8]],
  },
  {
    id: 'sundayWithPolyeleosSaint', chapter: 4,
    when: { saintRank: FEAST_SIGN.polyeleos },
    stichera: [['resurrection', 4], ['saint', 6]],
    canons: [['resurrection', 4], ['crossAndResurrection', 2], ['octoechosTheotokos', 2], ['saint', 6]],
  },
  {
    id: 'sundayWithTwoSaints', chapter: 2, isAnalogy: true,
    when: {},
    stichera: [['resurrection', 4], ['saint', 3], ['secondSaint', 3]],
    canons: [['resurrection', 4], ['octoechosTheotokos', 2], ['saint', 4], ['secondSaint', 4]],
  },
  {
    id: 'sundayWithSixSticheraSaint', chapter: 5,
    when: { saintRank: FEAST_SIGN.sixStichera },
    stichera: [['resurrection', 6], ['saint', 4]],
    canons: [['resurrection', 4], ['crossAndResurrection', 2], ['octoechosTheotokos', 2], ['saint', 6]],
  },
  {
    id: 'sunday', chapter: 2,
    when: {},
    stichera: [['resurrection', 7], ['saint', 3]],
    canons: [['resurrection', 4], ['crossAndResurrection', 3], ['octoechosTheotokos', 3], ['saint', 4]],
  },
];
