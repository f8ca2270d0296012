import type { Commemoration } from '../../calendar/commemoration';
import type { DayFacts } from '../../calendar/dayFacts';
import { TUESDAY } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import { buildServicePlan } from '../buildServicePlan';
import type { MenaionVolume } from '../menaion';
import { renderServicePlan } from '../render/renderServicePlan';
import type { PlannedOrder, ServicePlan, Step } from '../servicePlan';
import { USAGES } from '../usage';

export interface DayOptions extends Partial<DayFacts> {
  /** The whole Menaion of the test; by default it is empty. */
  menaion?: MenaionVolume;
}

export function createSaint(overrides: Partial<Commemoration> = {}): Commemoration {
  return {
    id: 'saint',
    title: 'Title',
    shortTitle: null,
    kind: 'saint',
    subject: 'martyr',
    feastSign: FEAST_SIGN.none,
    gender: 'male',
    isPlural: false,
    personIds: [],
    ...overrides,
  };
}

/** By default a Tuesday in July, in tone 3, with one martyr without a sign. Every commemoration is served. */
export function createFacts({
  commemorations = [createSaint()],
  ...overrides
}: Partial<DayFacts> = {}): DayFacts {
  return {
    edition: 'ru',
    date: '2025-07-22',
    weekday: TUESDAY,
    menaionDate: { month: 7, day: 9 },
    paschaOffset: 93,
    tone: 3,
    resurrectionGospel: 6,
    festalPeriod: null,
    specialDays: [],
    commemorations,
    servedIds: commemorations.map(({ id }) => id),
    liturgyType: 'chrysostom',
    readings: [],
    ...overrides,
  };
}

export function createPlan({ menaion = {}, ...overrides }: DayOptions = {}): ServicePlan {
  const facts = createFacts(overrides);
  const plan = buildServicePlan(facts, {
    ...USAGES[facts.edition],
    menaion: { monthLoaders: [], loadMovable: () => menaion },
  });
  if (!plan) throw new Error(`paschaOffset ${facts.paschaOffset} has no plan`);
  return plan;
}

export function listSteps<Type extends Step['type']>(
  { services }: PlannedOrder,
  type: Type,
): Extract<Step, { type: Type }>[] {
  return services
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ steps }) => steps))
    .filter((step): step is Extract<Step, { type: Type }> => step.type === type);
}

/** One paragraph a line, without tags or footnote markers. */
export function stripMarkup(fragments: { html: string }[]): string {
  return fragments
    .map(({ html }) =>
      html
        .replace(/<a data-footnote.*?<\/a>/g, '')
        .replace(/<\/p>/g, '\n')
        .replace(/<[^>]*>/g, ''),
    )
    .join('');
}

/** The default order, in the language of `options.edition`. */
export function renderText(options: DayOptions = {}): string {
  return stripMarkup(renderServicePlan(createPlan(options), options.edition ?? 'ru').orders[0] ?? []);
}
