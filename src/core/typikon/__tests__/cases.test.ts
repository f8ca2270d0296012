import { SATURDAY, SUNDAY, THURSDAY } from '../../date/dayNumber';
import { FEAST_SIGN } from '../../day/dayEntry';
import { buildServicePlan } from '../buildServicePlan';
import { USAGES } from '../usage';
import { createFacts, createPlan, createSaint, listSteps } from './typikonFixtures';
import type { DayOptions } from './typikonFixtures';

const SIX_STICHERA = { commemorations: [createSaint({ feastSign: FEAST_SIGN.sixStichera })] };
const POLYELEOS = { commemorations: [createSaint({ feastSign: FEAST_SIGN.polyeleos })] };
const VIGIL = { commemorations: [createSaint({ feastSign: FEAST_SIGN.vigil })] };
const TWO_SAINTS = { commemorations: [createSaint(), createSaint({ id: 'second', subject: 'monastic' })] };
const ICON = {
  commemorations: [createSaint({ kind: 'icon', subject: 'theotokos', feastSign: FEAST_SIGN.polyeleos })],
};
const AFTERFEAST: DayOptions = { festalPeriod: { feast: 'dormition', phase: 'afterfeast' } };
const LEAVETAKING: DayOptions = { festalPeriod: { feast: 'dormition', phase: 'leavetaking' } };
const DORMITION: DayOptions = { festalPeriod: { feast: 'dormition', phase: 'feast' } };
const EXALTATION: DayOptions = { festalPeriod: { feast: 'exaltation', phase: 'feast' } };
const ON_SUNDAY: DayOptions = { weekday: SUNDAY };

describe.each<[string, DayOptions, number[], number[]]>([
  ['a weekday', {}, [3, 3], [6, 4, 4]],
  ['a weekday with a six-stichera saint', SIX_STICHERA, [6], [4, 4, 6]],
  ['a Thursday with a six-stichera saint', { ...SIX_STICHERA, weekday: THURSDAY }, [6], [5, 3, 6]],
  ['a weekday with two saints', TWO_SAINTS, [3, 3], [6, 4, 4]],
  ['a Russian weekday with a polyeleos', POLYELEOS, [8], [6, 8]],
  ['a Romanian weekday with a polyeleos', { ...POLYELEOS, edition: 'ro' }, [6], [6, 8]],
  [
    'a saint with counts in the Menaion',
    { ...VIGIL, menaion: { saint: { sticheronCount: 6, canonCounts: [8, 6] } } },
    [6],
    [8, 6],
  ],
  ['a Saturday', { weekday: SATURDAY }, [6], [6, 4, 4]],
  [
    'the memorial Saturday',
    { weekday: SATURDAY, specialDays: ['autumnMemorialSaturday'] },
    [3, 3],
    [6, 4, 4],
  ],
  ['a Sunday', ON_SUNDAY, [7, 3], [4, 3, 3, 4]],
  ['a Sunday with a six-stichera saint', { ...ON_SUNDAY, ...SIX_STICHERA }, [6, 4], [4, 2, 2, 6]],
  ['a Sunday with two saints', { ...ON_SUNDAY, ...TWO_SAINTS }, [4, 3, 3], [4, 2, 4, 4]],
  ['a Sunday with a polyeleos', { ...ON_SUNDAY, ...POLYELEOS }, [4, 6], [4, 2, 2, 6]],
  ['a Sunday with a vigil saint', { ...ON_SUNDAY, ...VIGIL }, [4, 6], [4, 2, 8]],
  ['a Sunday with an icon of the Theotokos', { ...ON_SUNDAY, ...ICON }, [4, 6], [4, 2, 8]],
  ['an afterfeast', AFTERFEAST, [3, 3], [8, 4]],
  ['an afterfeast with a polyeleos', { ...AFTERFEAST, ...POLYELEOS }, [3, 5], [6, 8]],
  ['a Sunday in an afterfeast', { ...ON_SUNDAY, ...AFTERFEAST }, [4, 3, 3], [4, 2, 4, 4]],
  [
    'a polyeleos saint on a date with a case of its own',
    {
      ...POLYELEOS,
      menaionDate: { month: 12, day: 22 },
      festalPeriod: { feast: 'nativity', phase: 'forefeast' },
    },
    [3, 5],
    [6, 8],
  ],
  ['a leavetaking', LEAVETAKING, [6], [8, 6]],
  ['a leavetaking on Sunday', { ...ON_SUNDAY, ...LEAVETAKING }, [4, 6], [4, 2, 8]],
  ['a great feast of the Theotokos', DORMITION, [8], [8, 8]],
  ['a great feast of the Theotokos on Sunday', { ...ON_SUNDAY, ...DORMITION }, [4, 6], [4, 2, 8]],
  ['a great feast of the Lord on Sunday', { ...ON_SUNDAY, ...EXALTATION }, [8], [14]],
  [
    'the Sunday of the Seventh Council',
    { ...ON_SUNDAY, specialDays: ['sundayOfSeventhCouncil'] },
    [4, 6],
    [4, 2, 2, 6],
  ],
  [
    'the Sunday of the Forefathers',
    { ...ON_SUNDAY, specialDays: ['sundayOfForefathers'] },
    [6, 4],
    [4, 4, 6],
  ],
])('%s', (_name, options, expectedStichera, expectedCanons) => {
  it(`has stichera ${expectedStichera.join(' + ')}`, () => {
    const [stichera] = listSteps(createPlan(options).orders[0], 'stichera');
    expect(stichera?.groups.map(({ count }) => count)).toEqual(expectedStichera);
  });

  it(`has canons ${expectedCanons.join(' + ')}`, () => {
    const [canons] = listSteps(createPlan(options).orders[0], 'canons');
    expect(canons?.canons.map(({ count }) => count)).toEqual(expectedCanons);
  });
});

describe('the Triodion and the Pentecostarion', () => {
  it.each([-70, 0, 56])('have no plan at Pascha offset %i', (paschaOffset) => {
    expect(buildServicePlan(createFacts({ paschaOffset }), USAGES.ru)).toBeNull();
  });

  it.each([-71, 57])('do not include Pascha offset %i', (paschaOffset) => {
    expect(createPlan({ paschaOffset }).orders[0].caseId).toBe('weekday');
  });
});

describe('orders', () => {
  const rankedSaint = createSaint({ id: 'ranked', feastSign: FEAST_SIGN.polyeleos });
  const listCaseIds = (options: DayOptions) => createPlan(options).orders.map(({ caseId }) => caseId);

  it('offers an unserved polyeleos saint as order B', () => {
    const options = { commemorations: [createSaint(), rankedSaint], servedIds: ['saint'] };
    expect(listCaseIds(options)).toEqual(['weekday', 'weekdayWithPolyeleosSaint']);
  });

  it('offers the displaced saint of the Menaion as order B', () => {
    const options = {
      commemorations: [rankedSaint, createSaint()],
      servedIds: ['ranked'],
      menaion: { saint: {} },
    };
    expect(listCaseIds(options)).toEqual(['weekdayWithPolyeleosSaint', 'weekday']);
  });

  it('offers the same saint with the optional higher rank', () => {
    const menaion = { saint: { optionalRank: FEAST_SIGN.polyeleos } };
    expect(listCaseIds({ menaion })).toEqual(['weekday', 'weekdayWithPolyeleosSaint']);
  });

  it('does not offer a saint who has no service', () => {
    const options = { commemorations: [rankedSaint, createSaint()], servedIds: ['ranked'] };
    expect(listCaseIds(options)).toEqual(['weekdayWithPolyeleosSaint']);
  });

  it('offers no choice on a great feast', () => {
    expect(listCaseIds({ ...DORMITION, commemorations: [rankedSaint], servedIds: [] })).toEqual([
      'greatFeast',
    ]);
  });
});
