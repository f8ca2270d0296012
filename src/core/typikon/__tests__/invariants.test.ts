import fc from 'fast-check';

import { computeDayFacts } from '../../calendar/computeDay';
import { formatIsoDate, listDates, parseIsoDate } from '../../date/isoDate';
import type { IsoDate } from '../../date/isoDate';
import { dayEntrySchema, EDITIONS } from '../../day/dayEntry';
import { buildServicePlan } from '../buildServicePlan';
import { generateDay } from '../generateDay';
import { hasServicePlan } from '../hasServicePlan';
import { renderServicePlan } from '../render/renderServicePlan';
import type { PlannedOrder, ServicePlan } from '../servicePlan';
import { USAGES } from '../usage';
import { listSteps, stripMarkup } from './typikonFixtures';

/** Within these eleven years every date of the Menaion but 29 February falls on every weekday. */
const DATES = listDates('2024-01-01', '2034-12-31');
const ANY_DATE = fc
  .integer({ min: parseIsoDate('0001-01-01'), max: parseIsoDate('9999-12-31') })
  .map(formatIsoDate);
const BROKEN_TEXT = /undefined|null|NaN|\[object| {2}| [.,;:]|\(\)|^[a-zа-я]|[^.]\.\.$|\.{4}|[şţŞŢ]/m;

describe.each(EDITIONS)('edition %s', (edition) => {
  const plans = new Map<IsoDate, ServicePlan>();

  beforeAll(() => {
    for (const date of DATES) {
      const plan = buildServicePlan(computeDayFacts(edition, date), USAGES[edition]);
      if (plan) plans.set(date, plan);
    }
  });

  function listDatesFailing(isValid: (plan: ServicePlan) => boolean): IsoDate[] {
    return [...plans].filter(([, plan]) => !isValid(plan)).map(([date]) => date);
  }

  function listDistinctTotals(listShares: (order: PlannedOrder) => { count?: number }[][]): number[] {
    const totals = [...plans.values()]
      .flatMap(({ orders }) => orders.flatMap(listShares))
      .map((shares) => shares.reduce((sum, { count = 0 }) => sum + count, 0));
    return [...new Set(totals)].sort((first, second) => first - second);
  }

  it('has a plan on exactly the days that hasServicePlan names', () => {
    expect([...plans.keys()]).toEqual(DATES.filter((date) => hasServicePlan(date)));
  });

  it.each([
    ['lordIHaveCried', [6, 8, 10]],
    ['praises', [4, 6, 8]],
  ])('sings %s on %j stichera only', (slot, expected) => {
    const totals = listDistinctTotals((order) =>
      listSteps(order, 'stichera')
        .filter((step) => step.slot === slot)
        .map(({ groups }) => groups),
    );
    expect(totals).toEqual(expected);
  });

  it('sings the canons on 12, 14 or 16 troparia', () => {
    expect(listDistinctTotals((order) => listSteps(order, 'canons').map(({ canons }) => canons))).toEqual([
      12, 14, 16,
    ]);
  });

  it('sings Praises before every Great Doxology', () => {
    const hasPraises = (order: PlannedOrder) =>
      listSteps(order, 'stichera').some(({ slot }) => slot === 'praises');
    const hasDoxology = (order: PlannedOrder) =>
      listSteps(order, 'rubric').some(({ id }) => id === 'greatDoxology');
    expect(listDatesFailing(({ orders }) => orders.filter(hasDoxology).every(hasPraises))).toEqual([]);
  });

  it('renders Vespers, Matins, the Hours and the Liturgy in every order', () => {
    const dates = listDatesFailing((plan) =>
      renderServicePlan(plan, edition).orders.every((sections) =>
        /vespers.*matins.*hours.*liturgy/.test(sections.flatMap(({ kinds }) => kinds).join()),
      ),
    );
    expect(dates).toEqual([]);
  });

  it('renders no missing value, stray punctuation or cedilla', () => {
    const dates = listDatesFailing((plan) => {
      const { preambleHtml, orders, footnotes } = renderServicePlan(plan, edition);
      return !BROKEN_TEXT.test(stripMarkup([{ html: preambleHtml }, ...orders.flat(), ...footnotes]));
    });
    expect(dates).toEqual([]);
  });

  it('generates a valid entry on any date that has a plan', () => {
    fc.assert(
      fc.property(ANY_DATE, (date) => {
        expect(dayEntrySchema.safeParse(generateDay(edition, date)).success).toBe(hasServicePlan(date));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
