import { formatMenaionDay } from '../../calendar/calendarStyle';
import type { DayFacts } from '../../calendar/dayFacts';
import { SATURDAY, SUNDAY } from '../../date/dayNumber';
import type { Weekday } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import type { Celebration, Celebrations } from '../celebration';
import { DATED_CASES } from './datedCases';
import { FESTAL_CASES } from './festalCases';
import { GREAT_FEAST_CASES } from './greatFeastCases';
import { SATURDAY_CASES } from './saturdayCases';
import { SPECIAL_SUNDAY_CASES } from './specialSundayCases';
import { SUNDAY_CASES } from './sundayCases';
import type { CaseCondition, Role, TypikonCase } from './typikonCase';
import { WEEKDAY_CASES } from './weekdayCases';

/** In order of precedence: the first case that applies is served. */
function listCases(weekday: Weekday): TypikonCase[] {
  const anyDayCases = [...GREAT_FEAST_CASES, ...SPECIAL_SUNDAY_CASES];
  if (weekday === SUNDAY) return [...anyDayCases, ...SUNDAY_CASES];
  return [
    ...anyDayCases,
    ...DATED_CASES,
    ...FESTAL_CASES,
    ...(weekday === SATURDAY ? SATURDAY_CASES : WEEKDAY_CASES),
  ];
}

export function hasRole({ stichera, canons }: TypikonCase, role: Role): boolean {
  return [...stichera, ...canons].some(([shareRole]) => shareRole === role);
}

export function countSaints(typikonCase: TypikonCase): number {
  if (hasRole(typikonCase, 'secondSaint')) return 2;
  return hasRole(typikonCase, 'saint') || typikonCase.isSaintKontakionOnly ? 1 : 0;
}

function hasRank(celebration: Celebration | null | undefined, lowestRank: number | undefined): boolean {
  return lowestRank === undefined || (celebration?.rank ?? 0) >= lowestRank;
}

function meetsCondition(when: CaseCondition, facts: DayFacts, { feast, saints }: Celebrations): boolean {
  return (
    (when.weekday === undefined || when.weekday === facts.weekday) &&
    (when.specialDays?.some((id) => facts.specialDays.includes(id)) ?? true) &&
    (when.menaionDays?.includes(formatMenaionDay(facts.menaionDate)) ?? true) &&
    (when.phases?.some((phase) => phase === feast?.phase) ?? true) &&
    (when.feastSubject === undefined || when.feastSubject === feast?.subject) &&
    (when.hasTwoCanons === undefined || (feast ?? saints[0])?.book.hasTwoCanons === true) &&
    !(when.isBelowPolyeleos && hasRank(saints[0], FEAST_SIGN.polyeleos)) &&
    hasRank(feast, when.feastRank) &&
    hasRank(saints[0], when.saintRank) &&
    hasRank(saints[1], when.secondSaintRank)
  );
}

export function findCase(facts: DayFacts, celebrations: Celebrations): TypikonCase {
  const typikonCase = listCases(facts.weekday).find(
    (candidate) =>
      meetsCondition(candidate.when, facts, celebrations) &&
      countSaints(candidate) <= celebrations.saints.length &&
      (celebrations.feast !== null || !hasRole(candidate, 'feast')),
  );
  if (!typikonCase) {
    throw new RangeError(`celebrations of ${facts.date} must include a saint or a lesser feast`);
  }
  return typikonCase;
}
