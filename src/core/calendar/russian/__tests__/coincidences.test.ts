import type { ServiceKind } from '../../../day/dayEntry';
import { computeDay, computeDayFacts } from '../../computeDay';

function listPericopeNumbers(date: string, service: ServiceKind = 'liturgy'): number[] {
  return computeDay('ru', date)
    .readings.filter((reading) => reading.service === service)
    .flatMap(({ pericopeNumber }) => pericopeNumber ?? []);
}

function listServedIds(date: string): string[] {
  return computeDayFacts('ru', date).servedIds;
}

describe('the Annunciation', () => {
  it('moves the Great Canon to Tuesday when it is the Wednesday of the fifth week', () => {
    const dates = ['2038-04-06', '2038-04-08'];
    expect(dates.filter((date) => listServedIds(date).includes('great-canon'))).toEqual(['2038-04-06']);
  });

  it.each([
    ['the third Saturday of Lent', '2040-04-07'],
    ['the fourth Saturday of Lent', '2035-04-07'],
    ['Akathist Saturday', '2063-04-07'],
  ])('is read alone on %s', (_, date) => {
    expect(listPericopeNumbers(date)).toEqual([306, 3]);
  });

  it('is followed at the Liturgy by the readings of Great Friday', () => {
    expect(listPericopeNumbers('2034-04-07')).toEqual([306, 3, 125, 110]);
  });

  it.each([
    ['instead of that of Great Thursday', '2061-04-07', [4]],
    [
      'after the seventh Passion Gospel',
      '2034-04-07',
      [46, 58, 109, 59, 111, 67, 113, 4, 111, 61, 69, 62, 114],
    ],
    ['before the readings of Great Saturday', '2029-04-07', [4, 133, 114]],
    ['on Pascha', '2075-04-07', [4]],
  ])('has its Matins Gospel %s', (_, date, expectedNumbers) => {
    expect(listPericopeNumbers(date, 'matins')).toEqual(expectedNumbers);
  });

  it('has all five Old Testament readings on the eve of a Sunday', () => {
    expect(
      computeDay('ru', '2030-04-07').readings.filter(({ service }) => service === 'vespers'),
    ).toHaveLength(5);
  });
});

describe('the forefeast of the Annunciation', () => {
  it.each([
    ['Monday when the Great Canon is on Tuesday', '2038-04-05', '2038-04-06'],
    ['Wednesday when the Great Canon is on Thursday', '2079-04-05', '2079-04-06'],
    ['Thursday instead of Lazarus Saturday', '2058-04-04', '2058-04-06'],
  ])('is sung on %s', (_, expectedDate, ownDate) => {
    expect(
      [expectedDate, ownDate].filter((date) => listServedIds(date).includes('annunciation-forefeast')),
    ).toEqual([expectedDate]);
  });

  it('displaces St Mary of Egypt', () => {
    expect(listServedIds('2036-04-06')).toEqual(['annunciation-forefeast']);
  });
});

describe('the leavetaking of the Annunciation', () => {
  it('displaces St John Climacus', () => {
    expect(listServedIds('2035-04-08')).toEqual(['annunciation-leavetaking', '03-26-synaxis-of-gabriel']);
  });

  it.each([
    ['a Saturday', '2051-04-08', [325, 8, 306, 3]],
    ['a Sunday', '2040-04-08', [311, 37, 306, 3]],
  ])('repeats the readings of the feast on %s', (_, date, expectedNumbers) => {
    expect(listPericopeNumbers(date)).toEqual(expectedNumbers);
  });

  it('adds no readings to Akathist Saturday', () => {
    expect(listPericopeNumbers('2079-04-08')).toEqual([322, 35, 320, 54]);
  });
});

describe('the Meeting', () => {
  it.each([
    ['Meatfare Saturday to Friday', '2031-02-15', '2031-02-14', 105],
    ['Cheesefare Monday to Tuesday', '2072-02-15', '2072-02-16', 96],
    ['Cheesefare Tuesday to Monday', '2056-02-15', '2056-02-14', 109],
    ['Cheesefare Thursday to Tuesday', '2029-02-15', '2029-02-13', 110],
  ])('moves the ordinary readings of %s', (_, feastDate, expectedDate, gospelNumber) => {
    expect(
      [feastDate, expectedDate].filter((date) => listPericopeNumbers(date).includes(gospelNumber)),
    ).toEqual([expectedDate]);
  });

  it('is read with the ascetics only on Cheesefare Saturday', () => {
    expect(listPericopeNumbers('2048-02-15')).toEqual([316, 7, 213, 43]);
  });
});

describe('a forefeast or afterfeast', () => {
  it.each([
    ['on Meatfare Saturday', '2026-02-14', 'meeting-forefeast'],
    ['with St George on the Sunday of the Samaritan', '2029-05-06', 'mid-pentecost-afterfeast'],
    ['with St John on the leavetaking of Pascha', '2031-05-21', 'ascension-forefeast'],
    ['with St John on the Sunday of the Fathers', '2034-05-21', 'ascension-afterfeast'],
  ])('is listed but not sung %s', (_, date, id) => {
    expect(computeDay('ru', date).saints.find((saint) => saint.id === id)?.served).toBe(false);
  });
});

describe('the order of readings', () => {
  it.each([
    ['the Finding of the Head first on Cheesefare Saturday', '2030-03-09', [176, 40, 115, 16, 213, 43]],
    ['St Theodore before the Finding of the Head', '2036-03-08', [303, 10, 292, 52, 176, 40]],
    ['the Russian saints before the Nativity of the Forerunner', '2024-07-07', [81, 9, 330, 10, 112, 1]],
    ['the Circumcision before the Saturday before Theophany', '2034-01-14', [254, 6, 284, 5, 318, 24]],
  ])('has %s', (_, date, expectedNumbers) => {
    expect(listPericopeNumbers(date)).toEqual(expectedNumbers);
  });
});

it('reads one Matins Gospel when St George is transferred to the day of St Mark', () => {
  expect(listPericopeNumbers('2051-05-08', 'matins')).toEqual([63]);
});

describe('St Nicholas on Trinity Saturday', () => {
  it('is served on that day', () => {
    expect(listServedIds('2010-05-22')).toEqual(['05-09-nikolay-relics']);
  });

  it('moves the memorial to the Saturday before', () => {
    expect(listServedIds('2010-05-15')).toContain('trinity-saturday');
  });
});
