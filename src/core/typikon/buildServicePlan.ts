import type { Commemoration } from '../calendar/commemoration';
import { listServedCommemorations } from '../calendar/dayFacts';
import type { DayFacts } from '../calendar/dayFacts';
import { FEAST_SIGN } from '../day/dayEntry';
import { findAlternativeFacts } from './alternativeOrder';
import { MEMORIAL_CASE_ID } from './cases/saturdayCases';
import { hasOwnService } from './celebration';
import { isInTriodionOrPentecostarion } from './hasServicePlan';
import { citeMenaionDay, createServiceDay, listAllCelebrations } from './serviceDay';
import type { ServiceDay } from './serviceDay';
import type { PlannedOrder, PlannedService, ServicePlan } from './servicePlan';
import { buildEveningOfFeast, buildRoyalHours, buildVespersOfFeast, findEve } from './services/eves';
import type { Eve } from './services/eves';
import { buildHours } from './services/hours';
import { buildLiturgy } from './services/liturgy';
import { buildMatins } from './services/matins';
import { buildMemorialServices } from './services/memorialSaturday';
import { createRubrics } from './services/steps';
import { buildVespers } from './services/vespers';
import type { Usage } from './usage';

function listServicesAfterHours(day: ServiceDay, eve: Eve): PlannedService[] {
  const { liturgyType } = day.facts;
  if (liturgyType === 'none') {
    const reason = {
      steps: createRubrics('noLiturgyAfterRoyalHours'),
      citation: citeMenaionDay(eve.menaionDay),
    };
    return [{ id: 'noLiturgy', paragraphs: [reason] }];
  }
  if (day.menaionDay !== eve.menaionDay) return [buildLiturgy(day)];
  return liturgyType === 'basil'
    ? [buildVespersOfFeast(day, eve)]
    : [buildLiturgy(day), buildVespersOfFeast(day, eve)];
}

function listServices(day: ServiceDay, previousDay: ServiceDay | null): PlannedService[] {
  if (day.typikonCase.id === MEMORIAL_CASE_ID) return buildMemorialServices(day, previousDay);
  const eve = findEve(day);
  if (!eve || !day.feast)
    return [buildVespers(day, previousDay), buildMatins(day), buildHours(day), buildLiturgy(day)];
  return [
    ...(day.isGreatFeast ? buildEveningOfFeast(day, day.feast) : [buildVespers(day, previousDay)]),
    buildMatins(day),
    day.facts.specialDays.includes(eve.royalHoursId) ? buildRoyalHours(day, day.feast, eve) : buildHours(day),
    ...listServicesAfterHours(day, eve),
  ];
}

/** The served commemorations, less the saints for whom the day's case has no role. */
function listSungCommemorations(day: ServiceDay): Commemoration[] {
  const sungIds = listAllCelebrations(day).map(({ commemorationId }) => commemorationId);
  return listServedCommemorations(day.facts).filter(
    (served) => !hasOwnService(served) || sungIds.includes(served.id),
  );
}

function listUnsungCommemorations({ commemorations }: DayFacts, orders: PlannedOrder[]): Commemoration[] {
  const sungIds = orders.flatMap(({ servedCommemorations }) => servedCommemorations.map(({ id }) => id));
  return commemorations
    .filter(hasOwnService)
    .filter(({ id, feastSign }) => feastSign >= FEAST_SIGN.polyeleos && !sungIds.includes(id));
}

function buildOrder(day: ServiceDay, previousDay: ServiceDay | null): PlannedOrder {
  return {
    caseId: day.typikonCase.id,
    rank: day.rank,
    hasResurrectionService: day.isSunday,
    servedCommemorations: listSungCommemorations(day),
    services: listServices(day, previousDay).map(({ id, paragraphs }) => ({
      id,
      paragraphs: paragraphs.filter(({ steps }) => steps.length > 0),
    })),
  };
}

/**
 * The services of a day by the Typikon; null in the Triodion and the Pentecostarion. The kathisma at Vespers
 * depends on the day before, which is taken for an ordinary day unless `previousFacts` is given.
 */
export function buildServicePlan(
  facts: DayFacts,
  usage: Usage,
  previousFacts?: DayFacts,
): ServicePlan | null {
  if (isInTriodionOrPentecostarion(facts.paschaOffset)) return null;
  const previousDay =
    previousFacts && !isInTriodionOrPentecostarion(previousFacts.paschaOffset)
      ? createServiceDay(previousFacts, usage)
      : null;
  const day = createServiceDay(facts, usage);
  const defaultOrder = buildOrder(day, previousDay);

  const alternativeFacts = findAlternativeFacts(day);
  const alternativeOrder =
    alternativeFacts && buildOrder(createServiceDay(alternativeFacts, usage), previousDay);
  const orders: ServicePlan['orders'] = alternativeOrder?.servedCommemorations.some(hasOwnService)
    ? [defaultOrder, alternativeOrder]
    : [defaultOrder];
  return { weekday: facts.weekday, unsungCommemorations: listUnsungCommemorations(facts, orders), orders };
}
