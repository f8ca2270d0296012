import { listDates } from '../../../date/isoDate';
import { FEAST_SIGN } from '../../../day/dayEntry';
import { computeDay, computeDayFacts } from '../../computeDay';

function listCommemorationDates(id: string, year: number): string[] {
  return listDates(`${year}-01-01`, `${year}-12-31`).filter((date) =>
    computeDayFacts('ro', date).commemorations.some((commemoration) => commemoration.id === id),
  );
}

describe('dates', () => {
  it.each([
    ['12-25-nativity', 2026, ['2026-12-25']],
    ['02-29-ioan-casian', 2024, ['2024-02-29']],
    ['02-29-ioan-casian', 2025, ['2025-02-28']],
    ['autumn-memorial-saturday', 2025, ['2025-11-01']],
    ['autumn-memorial-saturday', 2026, ['2026-11-07']],
    ['seventh-council-sunday', 2027, ['2027-10-17']],
    ['romanian-saints-sunday', 2026, ['2026-06-14']],
  ])('lists %s once in %i', (id, year, expectedDates) => {
    expect(listCommemorationDates(id, year)).toEqual(expectedDates);
  });

  it('omits a saint before his first year in the calendar', () => {
    expect(listCommemorationDates('10-04-dumitru-staniloae', 2021)).toEqual([]);
  });
});

describe('whose service is sung', () => {
  it.each([
    ['two saints of the common Menaion', '2026-09-02', ['09-02-mamant', '09-02-ioan-postitorul']],
    ['a Romanian saint instead of unranked ones', '2026-10-14', ['10-14-parascheva']],
    ['the higher of two signs first', '2026-10-28', ['10-28-teofana-basarab', '10-28-iachint']],
    ['an apostle with a Romanian saint', '2026-10-23', ['10-23-constantin-sarbu', '10-23-iacob']],
    ['the common Menaion before a canonization', '2021-10-04', ['10-04-ierotei']],
  ])('serves %s', (_, date, expectedIds) => {
    expect(computeDayFacts('ro', date).servedIds).toEqual(expectedIds);
  });

  it('moves the vigil saints of Great Saturday and Pascha to Bright Monday', () => {
    expect(computeDayFacts('ro', '2026-04-13').servedIds).toEqual([
      'bright-monday',
      '04-11-calinic',
      '04-12-sava',
    ]);
  });
});

describe('signs', () => {
  it.each([
    ['2026-09-08', { symbol: '(†)', colour: 'red' }],
    ['2026-12-03', { symbol: '†)', colour: 'blue' }],
    ['2026-12-04', { symbol: '†', colour: 'black' }],
    ['2026-12-08', null],
  ])('prints on %s the sign %j', (date, expectedSign) => {
    expect(computeDay('ro', date).printedSign).toEqual(expectedSign);
  });

  it('prints a black sign in red on a Sunday', () => {
    expect(computeDay('ro', '2022-12-04').printedSign).toEqual({ symbol: '†', colour: 'red' });
  });

  it('takes the rank from the Sinaxar where the calendar prints no sign', () => {
    expect(computeDay('ro', '2026-10-06')).toMatchObject({
      printedSign: null,
      feastSign: FEAST_SIGN.doxology,
      serviceRank: 'Doxologie mare',
    });
  });
});

describe('heading', () => {
  it('starts with the commemoration that has the highest printed sign', () => {
    expect(computeDay('ro', '2026-09-13').feastTitle).toBe(
      'Sf. Cuv. Ioan de la Prislop; Târnosirea bisericii Învierii din Ierusalim',
    );
  });

  it('names the saint, not the afterfeast', () => {
    expect(computeDay('ro', '2026-09-11').feastTitle).toBe('Sf. Cuv. Teodora din Alexandria');
  });
});

it.each([
  ['Pascha', '2026-04-12', 'white'],
  ['a feast of the Theotokos', '2026-10-01', 'blue'],
  ['a monastic saint', '2026-10-14', 'green'],
  ['a martyr', '2026-10-26', 'red'],
  ['the Indiction', '2026-09-01', 'gold'],
])('recommends a colour for %s', (_, date, expectedColour) => {
  expect(computeDay('ro', date).colour).toBe(expectedColour);
});
