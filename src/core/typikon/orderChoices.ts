import type { Commemoration } from '../calendar/commemoration';
import type { DayFacts } from '../calendar/dayFacts';
import { FEAST_SIGN } from '../day/dayEntry';
import { hasOwnService } from './celebration';
import { findMenaionService } from './menaion';
import type { ServiceDay } from './serviceDay';

/** In the order of `facts.servedIds`, which is the order of singing. */
export function listServedCommemorations({ servedIds, commemorations }: DayFacts): Commemoration[] {
  return servedIds.flatMap((servedId) => commemorations.filter(({ id }) => id === servedId));
}

/**
 * The Menaion prints several services under many dates and leaves the choice to the rector. The alternative is
 * another ranked commemoration or else, when a ranked one is served, the ordinary saints that it displaced.
 * Empty when the day offers no choice.
 */
export function listAlternativeCommemorations({
  facts,
  usage,
  rank,
  typikonCase,
}: ServiceDay): Commemoration[] {
  const { menaionDays, specialDays } = typikonCase.when;
  if (rank >= FEAST_SIGN.great || menaionDays || specialDays) return [];

  const candidates = facts.commemorations.filter(
    (commemoration) => hasOwnService(commemoration) && !facts.servedIds.includes(commemoration.id),
  );
  const isInMenaion = ({ id }: Commemoration) =>
    findMenaionService(usage.menaion, facts.menaionDate.month, id) !== undefined;
  const ranked = candidates.find(
    (candidate) =>
      candidate.feastSign >= (isInMenaion(candidate) ? FEAST_SIGN.sixStichera : FEAST_SIGN.polyeleos),
  );
  if (ranked) return [ranked];
  return rank > FEAST_SIGN.none && rank < FEAST_SIGN.vigil ? candidates.filter(isInMenaion).slice(0, 2) : [];
}
