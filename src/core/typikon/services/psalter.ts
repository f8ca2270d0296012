import { MONDAY, SUNDAY, THURSDAY } from '../../date/dayNumber';
import type { Weekday } from '../../date/dayNumber';
import { hasRole } from '../cases/findCase';
import type { ServiceDay } from '../serviceDay';
import type { Step } from '../servicePlan';

// Typikon, chapter 17. The third kathisma of Monday to Thursday is read at Matins or at the next Vespers.
const MATINS_KATHISMATA: Record<Weekday, [number, number]> = {
  0: [2, 3],
  1: [4, 5],
  2: [7, 8],
  3: [10, 11],
  4: [13, 14],
  5: [19, 20],
  6: [16, 17],
};
const GRADUAL_KATHISMA = 18;

/** The seasons of three kathismata on weekdays and of the polyeleos on Sundays. */
export function isWinterPsalter({ menaionDay, facts }: ServiceDay): boolean {
  return (
    (menaionDay >= '09-22' && menaionDay <= '12-19') ||
    (menaionDay >= '01-15' && menaionDay < '06-01' && facts.paschaOffset < 0)
  );
}

export function listMatinsKathismata(day: ServiceDay): number[] {
  const { weekday } = day.facts;
  const [first, second] = MATINS_KATHISMATA[weekday];
  const hasThird =
    weekday >= MONDAY && weekday <= THURSDAY && isWinterPsalter(day) && hasRole(day.typikonCase, 'octoechos');
  return hasThird ? [first, second, second + 1] : [first, second];
}

function getVespersKathisma(day: ServiceDay, previousDay: ServiceDay | null): number {
  const wasThirdKathismaRead = previousDay
    ? listMatinsKathismata(previousDay).length === 3
    : isWinterPsalter(day);
  if (day.isSaturday || wasThirdKathismaRead) return GRADUAL_KATHISMA;
  return MATINS_KATHISMATA[(day.facts.weekday - 1) as Weekday][1] + 1;
}

export function buildPsalterOnFeastOfLord(weekday: Weekday): Step {
  if (weekday === SUNDAY) return { type: 'rubric', id: 'wholeFirstKathisma' };
  return { type: 'rubric', id: weekday === MONDAY ? 'firstAntiphon' : 'noKathisma' };
}

export function buildVespersPsalter(day: ServiceDay, previousDay: ServiceDay | null): Step {
  const { weekday } = day.facts;
  if (weekday === SUNDAY) return { type: 'rubric', id: 'wholeFirstKathisma' };
  if (day.isGreatFeast && day.feast?.subject === 'lord') return buildPsalterOnFeastOfLord(weekday);
  if (day.hasPolyeleos) return { type: 'rubric', id: 'firstAntiphon' };
  // No kathisma is read on Sunday evening, nor on the evening after a vigil (chapter 5).
  if (weekday === MONDAY || previousDay?.hasVigil) return { type: 'rubric', id: 'noKathisma' };
  return { type: 'kathismata', numbers: [getVespersKathisma(day, previousDay)] };
}
