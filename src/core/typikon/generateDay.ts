import { buildDayEntry } from '../calendar/buildDayEntry';
import { computeDayFacts, describeDay, describeOrder } from '../calendar/computeDay';
import type { DayFacts } from '../calendar/dayFacts';
import { addDays } from '../date/isoDate';
import type { IsoDate } from '../date/isoDate';
import type { DayEntry, Edition, Order, Section } from '../day/dayEntry';
import { buildServicePlan } from './buildServicePlan';
import { hasOwnService } from './celebration';
import { renderServicePlan } from './render/renderServicePlan';
import type { PlannedOrder } from './servicePlan';
import { USAGES } from './usage';

const FIRST_DATE = '0001-01-01';

function createOrder(facts: DayFacts, { servedCommemorations }: PlannedOrder, sections: Section[]): Order {
  const servedSaintIds = servedCommemorations.map(({ id }) => id);
  const { feastTitle, shortTitle, serviceRank, feastSign, colour } = describeOrder(
    facts,
    servedCommemorations,
  );
  const principal = servedCommemorations.find(hasOwnService);
  const label = principal?.shortTitle ?? principal?.title ?? feastTitle;
  return { label, feastTitle, shortTitle, serviceRank, feastSign, colour, servedSaintIds, sections };
}

/** The computed day with generated instructions; null where `hasServicePlan` is false. */
export function generateDay(edition: Edition, date: IsoDate): DayEntry | null {
  const facts = computeDayFacts(edition, date);
  const previousFacts = date === FIRST_DATE ? undefined : computeDayFacts(edition, addDays(date, -1));
  const plan = buildServicePlan(facts, USAGES[edition], previousFacts);
  if (!plan) return null;

  const {
    preambleHtml,
    footnotes,
    orders: [defaultSections = [], alternativeSections = []],
  } = renderServicePlan(plan, edition);
  const [defaultOrder, alternativeOrder] = plan.orders;
  const servedIds = defaultOrder.servedCommemorations.map(({ id }) => id);
  const day = { ...buildDayEntry({ ...facts, servedIds }, describeDay(facts)), preambleHtml, footnotes };
  if (!alternativeOrder) return { ...day, sections: defaultSections };
  return {
    ...day,
    hasOrders: true,
    defaultOrder: 'A',
    orders: {
      A: createOrder(facts, defaultOrder, defaultSections),
      B: createOrder(facts, alternativeOrder, alternativeSections),
    },
  };
}
