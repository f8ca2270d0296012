import type { Commemoration } from '../calendar/commemoration';
import { listServedCommemorations } from '../calendar/dayFacts';
import type { DayFacts } from '../calendar/dayFacts';
import { FEAST_SIGN } from '../day/dayEntry';
import { hasOwnService } from './celebration';
import { findMenaionService } from './menaion';
import type { ServiceDay } from './serviceDay';

/** The Typikon fixes the service of a great feast, of a named Sunday and of a date with a case of its own. */
function isServiceFixed({ facts, rank, typikonCase }: ServiceDay): boolean {
  const { menaionDays, specialDays } = typikonCase.when;
  const isNamedSunday = listServedCommemorations(facts).some(
    (served) => served.kind === 'sunday' && hasOwnService(served),
  );
  return rank >= FEAST_SIGN.great || isNamedSunday || menaionDays !== undefined || specialDays !== undefined;
}

/** Another ranked saint; or the same saint with a higher rank; or the ordinary saints whom a ranked one displaced. */
function listAlternatives({ facts, usage, rank }: ServiceDay): Commemoration[] {
  const findService = ({ id }: Commemoration) =>
    findMenaionService(usage.menaion, facts.menaionDate.month, id);
  const isServed = ({ id }: Commemoration) => facts.servedIds.includes(id);
  const candidates = facts.commemorations.filter(hasOwnService).map((candidate) => ({
    ...candidate,
    feastSign: findService(candidate)?.optionalRank ?? candidate.feastSign,
  }));
  const unserved = candidates.filter((candidate) => !isServed(candidate));

  const ranked =
    unserved.find(
      (candidate) =>
        candidate.feastSign >= (findService(candidate) ? FEAST_SIGN.sixStichera : FEAST_SIGN.polyeleos),
    ) ?? candidates.find((candidate) => isServed(candidate) && candidate.feastSign > rank);
  if (ranked) return [ranked];
  return rank > FEAST_SIGN.none && rank < FEAST_SIGN.vigil ? unserved.filter(findService).slice(0, 2) : [];
}

/**
 * The Menaion prints several services under many dates, and the Typikon leaves the choice to the rector.
 * Returns the day's facts with the other choice served, or null when the day offers none.
 */
export function findAlternativeFacts(day: ServiceDay): DayFacts | null {
  const alternatives = isServiceFixed(day) ? [] : listAlternatives(day);
  if (alternatives.length === 0) return null;
  const { facts } = day;
  const dayTitles = listServedCommemorations(facts).filter((served) => !hasOwnService(served));
  return {
    ...facts,
    commemorations: facts.commemorations.map(
      (original) => alternatives.find(({ id }) => id === original.id) ?? original,
    ),
    servedIds: [...alternatives, ...dayTitles].map(({ id }) => id),
  };
}
