import { addDays } from '../../../date/isoDate';
import { listLiturgyReferences } from '../../__tests__/yearInvariants';
import { computeDay } from '../../computeDay';

function listSundayNumbers(firstSunday: string, sundayCount: number): number[] {
  return Array.from({ length: sundayCount }, (_, index) => {
    const { weekTitle } = computeDay('ro', addDays(firstSunday, 7 * index));
    return Number(/\d+/.exec(weekTitle ?? ''));
  });
}

const listEpistles = (date: string) => listLiturgyReferences(computeDay('ro', date), 'apostle');
const listGospels = (date: string) => listLiturgyReferences(computeDay('ro', date), 'gospel');

describe('Sundays', () => {
  it.each([
    ['2026-09-27', [18, 19, 21, 20, 23, 22, 24, 25, 26, 30, 27, 28]],
    ['2024-09-22', [18, 19, 20, 21, 23, 24, 22, 25, 26, 30, 31, 27, 28]],
  ])('orders the autumn Sundays from %s', (firstSunday, expectedNumbers) => {
    expect(listSundayNumbers(firstSunday, expectedNumbers.length)).toEqual(expectedNumbers);
  });

  it.each([
    ['2026-01-18', [29, 32, 33]],
    ['2025-01-19', [29, 32, 17, 33]],
    ['2022-01-16', [29, 31, 32, 17, 33]],
    ['2027-01-17', [29, 31, 32, 16, 17, 33]],
    ['2024-01-14', [29, 32, 14, 15, 16, 17, 33]],
  ])('orders the Sundays from %s to the Publican', (firstSunday, expectedNumbers) => {
    expect(listSundayNumbers(firstSunday, expectedNumbers.length)).toEqual(expectedNumbers);
  });

  it('takes the tone and the resurrection Gospel from the elapsed weeks, not from the title', () => {
    expect(computeDay('ro', '2026-09-27')).toMatchObject({
      weekTitle: 'Duminica a 18-a după Rusalii',
      tone: 8,
      resurrectionGospel: 6,
    });
  });

  it('moves the Epistle together with the Gospel', () => {
    expect(listEpistles('2026-09-27')).toEqual(['2 Corinteni 9, 6-11']);
  });

  it('reads the Epistle of the 28th Sunday on the 29th', () => {
    expect(listEpistles('2026-01-18')).toEqual(['Coloseni 1, 12-18']);
  });

  it('adds the Gospel of a feast to that of the Sunday', () => {
    expect(listGospels('2026-12-06')).toEqual(['Luca 13, 10-17', 'Luca 6, 17-23']);
  });

  it('reads only the feast when the Transfiguration is a Sunday', () => {
    expect(listGospels('2028-08-06')).toEqual(['Matei 17, 1-9']);
  });

  it('applies a one-year override in that year only', () => {
    expect([listEpistles('2026-11-29'), listEpistles('2020-11-29')]).toEqual([
      ['Coloseni 3, 12-16', '1 Corinteni 4, 9-16'],
      ['Coloseni 3, 12-16'],
    ]);
  });
});

describe('weekdays', () => {
  it.each(['2026-09-28', '2027-10-18'])('starts Luke on %s, the Monday of week 18', (date) => {
    expect(listGospels(date)[0]).toBe('Luca 3, 19-22');
  });

  it('counts the weeks back from the Publican after Theophany', () => {
    expect(computeDay('ro', '2027-01-12').weekTitle).toBe('Săptămâna a 28-a după Rusalii');
  });

  it('uses the Romanian limits of a pericope', () => {
    expect(listEpistles('2026-12-10')).toEqual(['Tit 1, 5-14']);
  });

  it('replaces the ordinary Gospel with the published one of a feast', () => {
    expect(listGospels('2026-10-14')).toEqual(['Marcu 8, 34-38; 9, 1']);
  });

  it('adds a note to a reading that only the Typikon appoints', () => {
    const gospels = computeDay('ro', '2026-11-13').readings.filter(
      ({ service, kind }) => service === 'liturgy' && kind === 'gospel',
    );
    expect(gospels.map(({ note }) => note)).toEqual([null, 'După Tipicul slavon.']);
  });

  it('does not number the pericopes', () => {
    expect(computeDay('ro', '2026-11-01').readings.map(({ pericopeNumber }) => pericopeNumber)).toEqual([
      null,
      null,
      null,
    ]);
  });
});
