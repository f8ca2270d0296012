import { MONDAY } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { TypikonCase } from './typikonCase';

/** Here `saint` is the fathers of the Sunday and `secondSaint` is the saint of the date. */
// prettier-ignore
export const SPECIAL_SUNDAY_CASES: TypikonCase[] = [
  {
    id: 'councilFathersWithFeast', chapter: 48, isAnalogy: true, printedUnder: '10-11',
    when: { specialDays: ['sundayOfSixCouncils', 'sundayOfSeventhCouncil'], feastRank: FEAST_SIGN.polyeleos },
    stichera: [['resurrection', 3], ['feast', 3], ['saint', 4]],
    canons: [['resurrection', 4], ['feast', 4], ['saint', 6]],
    principal: 'saint',
  },
  {
    id: 'councilFathersWithPolyeleosSaint', chapter: 48, isAnalogy: true, printedUnder: '10-11',
    when: { specialDays: ['sundayOfSixCouncils', 'sundayOfSeventhCouncil'], secondSaintRank: FEAST_SIGN.polyeleos },
    stichera: [['resurrection', 3], ['saint', 4], ['secondSaint', 3]],
    canons: [['resurrection', 4], ['secondSaint', 4], ['saint', 6]],
    principal: 'saint',
  },
  {
    id: 'fathersOfSixCouncils', chapter: 48, printedUnder: '07-16',
    when: { specialDays: ['sundayOfSixCouncils'] },
    stichera: [['resurrection', 4], ['saint', 6]],
    canons: [['resurrection', 4], ['octoechosTheotokos', 2], ['saint', 8]],
    principal: 'saint', hasParemias: true,
  },
  {
    id: 'fathersOfSeventhCouncil', chapter: 48, printedUnder: '10-11',
    when: { specialDays: ['sundayOfSeventhCouncil'] },
    stichera: [['resurrection', 4], ['saint', 6]],
    canons: [['resurrection', 4], ['crossAndResurrection', 2], ['octoechosTheotokos', 2], ['saint', 6]],
    principal: 'saint', hasParemias: true,
  },
  {
    id: 'forefathersWithPolyeleosSaint', chapter: 48, isAnalogy: true, printedUnder: '12-17',
    when: { specialDays: ['sundayOfForefathers'], secondSaintRank: FEAST_SIGN.polyeleos },
    stichera: [['resurrection', 3], ['saint', 3], ['secondSaint', 4]],
    canons: [['resurrection', 4], ['secondSaint', 6], ['saint', 4]],
    principal: 'saint',
  },
  {
    id: 'forefathersWithDaniel', chapter: 48, printedUnder: '12-17',
    when: { specialDays: ['sundayOfForefathers'], menaionDays: ['12-17'] },
    stichera: [['resurrection', 3], ['saint', 3], ['secondSaint', 2], ['threeYouths', 2]],
    canons: [['resurrection', 4], ['secondSaint', 3], ['threeYouths', 3], ['saint', 4]],
    principal: 'saint',
  },
  {
    id: 'forefathers', chapter: 48, printedUnder: '12-11',
    when: { specialDays: ['sundayOfForefathers'] },
    stichera: [['resurrection', 6], ['saint', 4]],
    canons: [['resurrection', 4], ['threeYouths', 4], ['saint', 6]],
    principal: 'saint',
  },
  {
    // The canon of the fathers has resurrection troparia of its own, so the Octoechos is not used.
    id: 'fathersOnEveOfNativity', chapter: 48,
    when: { specialDays: ['sundayBeforeNativity'], menaionDays: ['12-24'] },
    stichera: [['saint', 6], ['feast', 4]],
    canons: [['saint', 8], ['feast', 6]],
    principal: 'saint', hasParemias: true,
  },
  {
    id: 'fathersBeforeNativityWithPolyeleosSaint', chapter: 48, printedUnder: '12-21',
    when: { specialDays: ['sundayBeforeNativity'], secondSaintRank: FEAST_SIGN.polyeleos },
    stichera: [['resurrection', 3], ['saint', 3], ['secondSaint', 4]],
    canons: [['resurrection', 4], ['secondSaint', 4], ['saint', 6]],
    principal: 'saint',
  },
  {
    id: 'fathersInForefeastOfNativity', chapter: 48, printedUnder: '12-20',
    when: { specialDays: ['sundayBeforeNativity'] },
    stichera: [['resurrection', 4], ['feast', 3], ['saint', 3]],
    canons: [['resurrection', 4], ['feast', 4], ['saint', 6]],
    principal: 'saint', hasParemias: true,
  },
  {
    id: 'fathersBeforeForefeastOfNativity', chapter: 48, printedUnder: '12-18',
    when: { specialDays: ['sundayBeforeNativity'] },
    stichera: [['resurrection', 6], ['saint', 4]],
    canons: [['resurrection', 4], ['crossAndResurrection', 2], ['octoechosTheotokos', 2], ['saint', 6]],
    principal: 'saint', hasParemias: true,
  },
  {
    id: 'kinsmenOfTheLordOnMonday', chapter: 48, printedUnder: '12-26',
    when: { specialDays: ['sundayAfterNativity'], weekday: MONDAY },
    stichera: [['feast', 3], ['saint', 3]],
    canons: [['feast', 6], ['feast', 4], ['saint', 4]],
    principal: 'saint',
  },
  {
    id: 'sundayAfterNativityOnLeavetaking', chapter: 48,
    when: { specialDays: ['sundayAfterNativity'], phases: ['leavetaking'] },
    stichera: [['resurrection', 3], ['feast', 4], ['saint', 3]],
    canons: [['resurrection', 4], ['saint', 4], ['feast', 6]],
    principal: 'feast',
  },
  {
    // The Romanian calendar gives St Stephen a polyeleos and appoints his readings on this Sunday too.
    id: 'sundayAfterNativityWithStephen', chapter: 48, isAnalogy: true, printedUnder: '12-21',
    when: { specialDays: ['sundayAfterNativity'], menaionDays: ['12-27'], secondSaintRank: FEAST_SIGN.polyeleos },
    stichera: [['resurrection', 3], ['saint', 3], ['secondSaint', 4]],
    canons: [['resurrection', 4], ['secondSaint', 4], ['saint', 6]],
    principal: 'saint',
  },
  {
    id: 'sundayAfterNativity', chapter: 48, printedUnder: '12-26',
    when: { specialDays: ['sundayAfterNativity'] },
    stichera: [['resurrection', 3], ['feast', 4], ['saint', 3]],
    canons: [['resurrection', 4], ['octoechosTheotokos', 2], ['feast', 4], ['saint', 4]],
    principal: 'saint',
  },
];
