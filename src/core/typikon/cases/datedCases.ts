import { FEAST_SIGN } from '../../day/dayEntry';
import type { TypikonCase } from './typikonCase';

/** Monday to Saturday: the dates for which chapter 48 prints an arrangement of their own. */
// prettier-ignore
export const DATED_CASES: TypikonCase[] = [
  {
    id: 'indiction', chapter: 48,
    when: { menaionDays: ['09-01'] },
    stichera: [['feast', 3], ['saint', 7]],
    canons: [['feast', 6], ['fortyWomenMartyrs', 4], ['saint', 4]],
    rank: FEAST_SIGN.doxology, hasParemias: true,
  },
  {
    id: 'dedicationOfTheAnastasis', chapter: 48,
    when: { menaionDays: ['09-13'] },
    stichera: [['saint', 3], ['secondSaint', 3]],
    canons: [['saint', 6], ['feast', 4], ['secondSaint', 4]],
    rank: FEAST_SIGN.doxology, principal: 'saint', hasParemias: true,
  },
  {
    id: 'demetriusAndTheEarthquake', chapter: 48,
    when: { menaionDays: ['10-26'] },
    stichera: [['saint', 8]],
    canons: [['secondSaint', 6], ['saint', 8]],
  },
  {
    id: 'forefeastOfEntry', chapter: 48,
    when: { menaionDays: ['11-20'], isBelowPolyeleos: true },
    stichera: [['feast', 3], ['saint', 3]],
    canons: [['feast', 6], ['saint', 4], ['secondSaint', 4]],
  },
  {
    id: 'leavetakingOfEntry', chapter: 48,
    when: { menaionDays: ['11-25'], isBelowPolyeleos: true },
    stichera: [['feast', 3], ['saint', 3]],
    canons: [['feast', 6], ['saint', 4], ['secondSaint', 4]],
  },
  {
    id: 'martyrsInForefeastOfNativity', chapter: 48,
    when: { menaionDays: ['12-22', '12-23'], isBelowPolyeleos: true },
    stichera: [['feast', 3], ['saint', 3]],
    canons: [['feast', 8], ['saint', 6]],
  },
  {
    id: 'synaxisOfTheotokos', chapter: 48,
    when: { menaionDays: ['12-26'] },
    stichera: [['feast', 6]],
    canons: [['feast', 8], ['feast', 8]],
    rank: FEAST_SIGN.doxology, principal: 'saint', isSaintKontakionOnly: true,
  },
  {
    id: 'circumcision', chapter: 48,
    when: { menaionDays: ['01-01'] },
    stichera: [['feast', 4], ['saint', 4]],
    canons: [['feast', 6], ['saint', 8]],
    principal: 'saint',
  },
  {
    id: 'synaxisOfForerunner', chapter: 48,
    when: { menaionDays: ['01-07'] },
    stichera: [['feast', 3], ['saint', 3]],
    canons: [['feast', 6], ['feast', 4], ['saint', 4]],
    rank: FEAST_SIGN.doxology, principal: 'saint',
  },
  {
    id: 'theodosiusTheGreat', chapter: 48,
    when: { menaionDays: ['01-11'], saintRank: FEAST_SIGN.polyeleos },
    stichera: [['saint', 6]],
    canons: [['feast', 8], ['saint', 6]],
  },
  {
    id: 'bartholomewAndBarnabas', chapter: 48,
    when: { menaionDays: ['06-11'], saintRank: FEAST_SIGN.polyeleos },
    stichera: [['saint', 5], ['secondSaint', 3]],
    canons: [['theotokos', 6], ['saint', 4], ['secondSaint', 4]],
  },
  {
    id: 'synaxisOfApostles', chapter: 48,
    when: { menaionDays: ['06-30'], secondSaintRank: FEAST_SIGN.doxology },
    stichera: [['saint', 3], ['secondSaint', 3]],
    canons: [['saint', 8], ['secondSaint', 6]],
  },
  {
    id: 'processionOfTheCross', chapter: 48,
    when: { menaionDays: ['08-01'] },
    stichera: [['feast', 3], ['saint', 3]],
    canons: [['octoechos', 4], ['feast', 6], ['saint', 4]],
    rank: FEAST_SIGN.doxology,
  },
];
