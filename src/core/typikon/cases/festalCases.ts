import { FEAST_SIGN } from '../../day/dayEntry';
import type { TypikonCase } from './typikonCase';

/** Monday to Saturday, with a lesser feast, a leavetaking, a forefeast or an afterfeast. */
// prettier-ignore
export const FESTAL_CASES: TypikonCase[] = [
  {
    id: 'lesserFeastOfTwoCanonsWithRankedSaint', chapter: 48, isAnalogy: true,
    when: { phases: ['lesser'], feastRank: FEAST_SIGN.polyeleos, saintRank: FEAST_SIGN.sixStichera, hasTwoCanons: true },
    stichera: [['feast', 4], ['saint', 4]],
    canons: [['feast', 4], ['feast', 4], ['saint', 6]],
  },
  {
    id: 'lesserFeastOfTwoCanonsWithSaint', chapter: 48, isAnalogy: true,
    when: { phases: ['lesser'], feastRank: FEAST_SIGN.polyeleos, hasTwoCanons: true },
    stichera: [['feast', 5], ['saint', 3]],
    canons: [['feast', 6], ['feast', 4], ['saint', 4]],
  },
  {
    id: 'lesserFeastWithRankedSaint', chapter: 48, isAnalogy: true,
    when: { phases: ['lesser'], feastRank: FEAST_SIGN.polyeleos, saintRank: FEAST_SIGN.sixStichera },
    stichera: [['feast', 4], ['saint', 4]],
    canons: [['feast', 8], ['saint', 6]],
  },
  {
    id: 'lesserFeastWithSaint', chapter: 48, isAnalogy: true,
    when: { phases: ['lesser'], feastRank: FEAST_SIGN.polyeleos },
    stichera: [['feast', 5], ['saint', 3]],
    canons: [['feast', 8], ['saint', 4]],
  },
  {
    id: 'lesserFeastWithPolyeleos', chapter: 47,
    when: { phases: ['lesser'], feastRank: FEAST_SIGN.polyeleos },
    stichera: [['feast', 8]],
    canons: [['feast', 14]],
    usesMenaionCounts: true,
  },
  {
    id: 'leavetakingWithPolyeleosSaint', chapter: 48, isAnalogy: true,
    when: { phases: ['leavetaking'], saintRank: FEAST_SIGN.polyeleos, hasTwoCanons: true },
    stichera: [['feast', 6], ['saint', 4]],
    canons: [['feast', 6], ['saint', 4], ['feast', 4]],
  },
  {
    id: 'leavetakingOfOneCanonWithPolyeleosSaint', chapter: 48, isAnalogy: true,
    when: { phases: ['leavetaking'], saintRank: FEAST_SIGN.polyeleos },
    stichera: [['feast', 6], ['saint', 4]],
    canons: [['feast', 8], ['saint', 6]],
  },
  {
    id: 'leavetaking', chapter: 48,
    when: { phases: ['leavetaking'], hasTwoCanons: true },
    stichera: [['feast', 6]],
    canons: [['feast', 8], ['feast', 6]],
  },
  {
    id: 'leavetakingOfOneCanon', chapter: 48,
    when: { phases: ['leavetaking'] },
    stichera: [['feast', 6]],
    canons: [['feast', 12]],
  },
  {
    id: 'festalPeriodWithPolyeleosAndRankedSaints', chapter: 48, isAnalogy: true,
    when: { saintRank: FEAST_SIGN.polyeleos, secondSaintRank: FEAST_SIGN.sixStichera },
    stichera: [['saint', 4], ['secondSaint', 4]],
    canons: [['feast', 4], ['saint', 6], ['secondSaint', 4]],
  },
  {
    id: 'festalPeriodWithPolyeleosSaint', chapter: 15,
    when: { saintRank: FEAST_SIGN.polyeleos },
    stichera: [['feast', 3], ['saint', 5]],
    canons: [['feast', 6], ['saint', 8]],
  },
  {
    id: 'festalPeriodWithDoxologyAndSecondSaint', chapter: 48, isAnalogy: true,
    when: { saintRank: FEAST_SIGN.doxology },
    stichera: [['saint', 3], ['secondSaint', 3]],
    canons: [['feast', 4], ['saint', 6], ['secondSaint', 4]],
  },
  {
    id: 'festalPeriodWithTwoSaints', chapter: 48,
    when: {},
    stichera: [['saint', 3], ['secondSaint', 3]],
    canons: [['feast', 6], ['saint', 4], ['secondSaint', 4]],
  },
  {
    id: 'festalPeriodWithSixSticheraSaint', chapter: 48,
    when: { saintRank: FEAST_SIGN.sixStichera },
    stichera: [['feast', 3], ['saint', 3]],
    canons: [['feast', 6], ['saint', 6]],
  },
  {
    id: 'festalPeriod', chapter: 48,
    when: {},
    stichera: [['feast', 3], ['saint', 3]],
    canons: [['feast', 8], ['saint', 4]],
  },
  {
    id: 'lesserFeast', chapter: 48,
    when: {},
    stichera: [['feast', 6]],
    canons: [['feast', 12]],
    usesMenaionCounts: true,
  },
];
