import { listDates } from '../../date/isoDate';
import { listCommemoratedPersonIds } from '../commemoratedPersons';
import { loadPersons } from '../loadPersons';
import { listNextMemorials } from '../memorialDates';
import { getPerson } from './getPerson';

function listNextDates(personId: string, firstDate: string): string[] {
  return listNextMemorials(getPerson(personId), firstDate).map(({ date }) => date);
}

describe('listNextMemorials', () => {
  it('lists the nearest memorial first', () => {
    expect(listNextDates('nikolay-chudotvorets', '2026-06-01')).toEqual([
      '2026-08-11',
      '2026-12-19',
      '2027-05-22',
    ]);
  });

  it('includes a memorial on firstDate', () => {
    expect(listNextDates('nikolay-chudotvorets', '2026-12-19')[0]).toBe('2026-12-19');
  });

  it('finds a memorial of old-style December in civil January', () => {
    expect(listNextDates('petr-mogila', '2027-01-01')).toEqual(['2027-01-13']);
  });

  it('computes a movable memorial from Pascha', () => {
    expect(listNextDates('mariya-egipetskaya', '2027-01-01')).toEqual(['2027-04-14', '2027-04-18']);
  });

  it.each([
    ['29 February of a leap year', '2024-01-01', '2024-03-13'],
    ['28 February of a common year', '2025-01-01', '2025-03-13'],
  ])('commemorates John Cassian on old-style %s', (_description, firstDate, expectedDate) => {
    expect(listNextDates('ioann-kassian', firstDate)).toEqual([expectedDate]);
  });

  // In 2024 the Nativity is on a Sunday and St George's day is in Bright Week.
  it.each([2024, 2027])('gives for %i only dates on which the calendar lists the person', (year) => {
    const personIdsByDate = new Map(
      listDates(`${year}-01-01`, `${year}-12-31`).map((date) => [date, listCommemoratedPersonIds(date)]),
    );
    const unlistedMemorials = loadPersons()
      .flatMap((person) => listNextMemorials(person, `${year}-01-01`))
      .filter(({ date, person }) => !personIdsByDate.get(date)?.includes(person.id));
    expect(unlistedMemorials.map(({ date, person }) => `${date} ${person.id}`)).toEqual([]);
  });
});
